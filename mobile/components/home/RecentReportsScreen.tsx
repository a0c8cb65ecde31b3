import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportContents } from '@/components/stock/reportContents';
import { VerdictPill } from '@/components/stock/VerdictPill';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sections } from '@/constants/sections';
import { itemsOf } from '@/services/api/pagedList';
import { useStockReportsInfiniteQuery } from '@/services/api/stockReports';
import { formatDateTime } from '@/utils/format';

export function RecentReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStockReportsInfiniteQuery({ recent: true });
  return (
    <Screen section="stock" title={t('home.reports.title')} subtitle={t('home.reports.period')} back scroll={false}>
      <List
        variant="rows"
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={({ id, outletName, countedAt, lineCount, photoUrls, displayStatus }) => (
          <Row
            title={outletName}
            subtitle={`${formatDateTime(countedAt)}\n${reportContents(lineCount, photoUrls.length)}`}
            right={photoUrls.length > 0 && <VerdictPill status={displayStatus} />}
            onPress={() => router.push(`/monitor-report/${id}`)}
          />
        )}
        empty={{
          icon: sections.stock.icon,
          title: t('home.reports.empty'),
          action: { label: t('home.reports.openStock'), onPress: () => router.dismissTo('/stock') },
        }}
      />
    </Screen>
  );
}
