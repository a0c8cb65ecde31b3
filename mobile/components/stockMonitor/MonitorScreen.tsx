import { monitorSorts, type MonitorRow } from '@sro/domain/stock/statusSchemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SortControl } from '@/components/ui/SortControl';
import { sections } from '@/constants/sections';
import { useSelection } from '@/hooks/useSelection';
import { useSession } from '@/hooks/useSession';
import { itemsOf } from '@/services/api/pagedList';
import { useMonitorInfiniteQuery } from '@/services/api/stockMonitor';
import { AskBar } from './AskBar';
import type { AskedOutlet } from './AskDialog';
import { MonitorCard } from './MonitorCard';
import { MonitorToolbar } from './MonitorToolbar';
import { openLatestReport } from './openReport';
import { ReviewLinks } from './ReviewLinks';
import { SettingsSheet } from './SettingsSheet';
import { useMonitorFilters } from './useMonitorFilters';

export function MonitorScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const choices = useMonitorFilters();
  const { request } = choices;
  const query = useMonitorInfiniteQuery(request);
  const scope = JSON.stringify([request.q, request.filter]);
  const selection = useSelection<AskedOutlet>(scope);
  const [isSetting, setSetting] = useState(false);
  const rows = itemsOf(query.currentData);
  const summary = query.data?.pages[0];
  const filtered = Boolean(request.q ?? request.filter);

  const settings = {
    icon: 'options-outline',
    label: t('monitor.settings.title'),
    onPress: () => setSetting(true),
  } as const;
  const select = selection.isOn
    ? ({ icon: 'close', label: t('monitor.ask.end'), onPress: selection.end } as const)
    : ({ icon: 'megaphone-outline', label: t('monitor.ask.start'), onPress: () => selection.set([]) } as const);

  function press(row: MonitorRow): void {
    if (selection.isOn) selection.toggle({ id: row.outletId, name: row.outletName });
    else openLatestReport(row);
  }

  return (
    <Screen
      section="stock"
      title={t('monitor.title')}
      scroll={false}
      actions={isAdmin ? [select, settings] : [select]}
      toolbar={<MonitorToolbar choices={choices} counts={summary?.counts} />}
      footer={selection.isOn && <AskBar selection={selection} request={request} />}
    >
      <List
        key={scope}
        query={query}
        items={rows}
        keyOf={(row) => row.outletId}
        filtered={filtered}
        onClearFilters={() => {
          choices.setSearch('');
          choices.setFilter();
        }}
        empty={{
          icon: sections.stock.icon,
          title: t('monitor.empty'),
          message: t('monitor.emptyHint'),
          action: { label: t('monitor.toOutlets'), onPress: () => router.push(sections.outlets.route) },
        }}
        header={
          <>
            {!filtered && !selection.isOn && <ReviewLinks />}
            {summary?.counts.all !== 0 && (
              <SortControl
                options={monitorSorts.map((value) => ({ value, label: t(`monitor.sorts.${value}`) }))}
                value={request}
                onChange={choices.setSorting}
              />
            )}
          </>
        }
        renderItem={(row) => (
          <MonitorCard
            row={row}
            lowCoverDays={summary?.lowCoverDays ?? 0}
            ticked={selection.isOn ? selection.has(row.outletId) : undefined}
            onPress={() => press(row)}
          />
        )}
      />
      {isSetting && <SettingsSheet onClose={() => setSetting(false)} />}
    </Screen>
  );
}
