import { displayStates, type DisplayState } from '@sro/domain/stock/statusSchemas';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLatestReport } from '@/components/stockMonitor/openReport';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ExportButton } from '@/components/ui/ExportButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { itemsOf } from '@/services/api/pagedList';
import { useComplianceInfiniteQuery } from '@/services/api/stockMonitor';
import { RecordCard } from './RecordCard';

type Props = Omit<ComponentProps<typeof Screen>, 'children'> & { programId: string };

export function ProgramCompliance({ programId, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<DisplayState>();
  const [search, setSearch] = useState('');
  const request = { programId, state, q: useDebounced(search).trim() || undefined };
  const query = useComplianceInfiniteQuery(request);
  const counts = query.data?.pages[0]?.counts;
  const states = displayStates.map((value) => {
    const label = t(`review.states.${value}`);
    return { value, label: counts ? t('monitor.counted', { label, total: counts[value] }) : label };
  });

  return (
    <Screen
      {...screen}
      scroll={false}
      moreActions={
        <ExportButton
          title={t('review.compliance.export')}
          hint={t('review.compliance.exportHint')}
          name="compliance"
          url="/exports/compliance"
          params={request}
        />
      }
      toolbar={
        <>
          <SearchBox value={search} onChangeText={setSearch} placeholder={t('monitor.search')} />
          <Chips
            label={t('monitor.show')}
            options={[{ value: undefined, label: t('common.all') }, ...states]}
            value={state}
            onChange={setState}
          />
        </>
      }
      footer={
        counts?.waiting ? (
          <Button
            label={t('review.open')}
            onPress={() => router.push({ pathname: '/stock-review', params: { programId } })}
          />
        ) : null
      }
    >
      <List
        key={JSON.stringify(request)}
        query={query}
        items={itemsOf(query.currentData)}
        keyOf={(row) => row.outletId}
        filtered={Boolean(state ?? request.q)}
        onClearFilters={() => {
          setSearch('');
          setState(undefined);
        }}
        empty={{
          icon: 'people-outline',
          title: t('review.compliance.noOutlets'),
          message: t('review.compliance.noOutletsHint'),
          action: { label: t('review.compliance.toProgram'), onPress: () => router.push(`/program/${programId}`) },
        }}
        renderItem={(row) => (
          <RecordCard title={row.outletName} record={row} onPress={() => openLatestReport(row, 'display')} />
        )}
      />
    </Screen>
  );
}
