import type { StockReport } from '@sro/domain/stock/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayEvidence } from '@/components/stockReview/DisplayEvidence';
import { ReportHeading } from '@/components/stockReview/ReportHeading';
import { VerdictBar } from '@/components/stockReview/VerdictBar';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sections } from '@/constants/sections';
import { useStockReportQuery } from '@/services/api/stockReports';
import { formatDate } from '@/utils/format';
import { CountedLine } from './CountedLine';
import { openReport, type ReportView } from './openReport';
import { OutletReportsRow } from './OutletReportsRow';
import { useLastCount } from './useLastCount';

function viewsOf({ lineCount, photoUrls }: StockReport): ReportView[] {
  if (lineCount === 0) return ['display'];
  return photoUrls.length > 0 ? ['quantities', 'display'] : ['quantities'];
}

/** One report as its supplier sees it. */
export function MonitorReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, view: wanted } = useLocalSearchParams<{ id: string; view?: string }>();
  const query = useStockReportQuery(id);
  const report = query.currentData;
  const lastCount = useLastCount(report?.lineCount === 0 ? report.outletId : undefined);
  const page = { section: 'stock', title: t('monitor.report.title'), back: true } as const;
  if (!report)
    return (
      <Screen {...page}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );

  const views = viewsOf(report);
  const view = views.find((known) => known === wanted) ?? views[0];
  const labels = {
    quantities: t('monitor.report.quantities'),
    display: t('monitor.report.display', { verdict: t(`stock.verdict.${report.displayStatus}`) }),
  };
  const heading = (
    <>
      <ReportHeading report={report} />
      {views.length > 1 && (
        <Chips
          label={t('monitor.show')}
          options={views.map((value) => ({ value, label: labels[value] }))}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      )}
    </>
  );
  const outletLinks = (
    <Card rows>
      <Row
        icon={sections.analytics.icon}
        title={t('monitor.status.title')}
        onPress={() => router.push(`/outlet-status/${report.outletId}`)}
      />
      <OutletReportsRow outletId={report.outletId} onOpen={(other) => router.setParams({ id: other })} />
    </Card>
  );

  if (view === 'display') {
    return (
      <Screen key={id} {...page} onRefresh={query.refetch} footer={<VerdictBar report={report} />}>
        {heading}
        {lastCount && (
          <Card rows>
            <Row
              icon={sections.stock.icon}
              title={t('monitor.lastCount', { date: formatDate(lastCount.countedAt) })}
              onPress={() => openReport(lastCount.id, 'quantities')}
            />
          </Card>
        )}
        <DisplayEvidence report={report} />
        {outletLinks}
      </Screen>
    );
  }
  return (
    <Screen key={id} {...page} scroll={false}>
      <List
        variant="rows"
        query={query}
        items={report.lines}
        keyOf={(line) => line.productId}
        renderItem={(line) => <CountedLine line={line} />}
        empty={{ icon: sections.stock.icon, title: t('monitor.status.noCover') }}
        header={
          <>
            {heading}
            {outletLinks}
          </>
        }
      />
    </Screen>
  );
}
