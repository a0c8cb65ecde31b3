import type { StockLine } from '@sro/domain/stock/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStockReportQuery } from '@/services/api/stockReports';
import { formatDate, formatNumber } from '@/utils/format';
import { ReportSummary } from './ReportSummary';

export function SentReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockReportQuery(id);
  const report = query.currentData;
  const frame = {
    section: 'stock',
    title: t('stock.report.title'),
    subtitle: report?.supplierName,
    back: true,
  } as const;

  if (!report?.lines.length) {
    return (
      <Screen {...frame} onRefresh={query.refetch}>
        <QueryState query={query}>{(loaded) => <ReportSummary report={loaded} />}</QueryState>
      </Screen>
    );
  }
  return (
    <Screen {...frame} scroll={false}>
      <List
        variant="rows"
        items={report.lines}
        keyOf={({ productId }) => productId}
        query={query}
        header={<ReportSummary report={report} />}
        empty={{ icon: 'clipboard-outline', title: t('stock.cover.empty') }}
        renderItem={(line) => <CountedRow line={line} />}
      />
    </Screen>
  );
}

function CountedRow({ line: { name, qtyOnHand, previous } }: { line: StockLine }): ReactElement {
  const { t } = useTranslation();
  const before =
    previous && t('stock.report.before', { qty: formatNumber(previous.qty), date: formatDate(previous.countedAt) });
  return (
    <Row
      title={name}
      subtitle={before ?? t('stock.sheet.neverCounted')}
      right={
        <Text variant="figure" tabular>
          {formatNumber(qtyOnHand)}
        </Text>
      }
    />
  );
}
