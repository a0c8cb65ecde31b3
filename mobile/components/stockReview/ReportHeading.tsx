import type { StockReportSummary } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerdictPill } from '@/components/stock/VerdictPill';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format';
import { ReportFlags } from './ReportFlags';

/** Who sent a report and when, with their note and any flags. */
export function ReportHeading({ report }: { report: StockReportSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <View style={layouts.line}>
          <Text variant="title" role="heading" aria-level={2} style={layouts.fill}>
            {report.outletName}
          </Text>
          {report.photoUrls.length > 0 && <VerdictPill status={report.displayStatus} />}
        </View>
        <Text variant="secondary">
          {t('monitor.report.by', { date: formatDateTime(report.countedAt), name: report.byName })}
        </Text>
      </View>
      {report.note ? <Text>{t('review.note', { note: report.note })}</Text> : null}
      <ReportFlags report={report} />
    </>
  );
}
