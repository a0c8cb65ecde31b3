import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayEvidence } from '@/components/stockReview/DisplayEvidence';
import { ReportHeading } from '@/components/stockReview/ReportHeading';
import { VerdictBar } from '@/components/stockReview/VerdictBar';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { useStockReportQuery } from '@/services/api/stockReports';
import { CountedLine } from './CountedLine';
import { OutletReportsRow } from './OutletReportsRow';

/** One report as its supplier sees it. */
export function MonitorReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockReportQuery(id);
  const loaded = query.currentData;
  const footer = loaded && loaded.photoUrls.length > 0 && <VerdictBar key={id} report={loaded} />;

  return (
    <Screen section="stock" title={t('monitor.report.title')} back scroll={false} footer={footer}>
      <QueryState query={query}>
        {(report) => (
          <List
            key={id}
            variant="rows"
            items={report.lines}
            keyOf={(line) => line.productId}
            renderItem={(line) => <CountedLine line={line} />}
            empty={{ icon: 'camera-outline', title: t('monitor.report.noLines') }}
            header={
              <>
                <ReportHeading report={report} />
                <Card rows>
                  <Row
                    icon={sections.analytics.icon}
                    title={t('monitor.status.title')}
                    onPress={() => router.push(`/outlet-status/${report.outletId}`)}
                  />
                  <OutletReportsRow outletId={report.outletId} onOpen={(other) => router.setParams({ id: other })} />
                </Card>
                {report.photoUrls.length > 0 && <DisplayEvidence report={report} />}
                {report.lines.length > 0 && (
                  <Text variant="title" role="heading" aria-level={2}>
                    {t('monitor.report.quantities')}
                  </Text>
                )}
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
