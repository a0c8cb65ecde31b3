import type { StockReportSummary } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layouts } from '@/components/ui/layouts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDateTime, formatDay } from '@/utils/format';

/** Who sent a report and when, with their note and any flags. */
export function ReportHeading({ report }: { report: StockReportSummary }): ReactElement {
  const { t } = useTranslation();
  const isRepeated = report.repeatedPhotos.length > 0;
  return (
    <>
      <View>
        <Text variant="title" role="heading" aria-level={2}>
          {report.outletName}
        </Text>
        <Text variant="secondary">
          {t('monitor.report.by', { date: formatDateTime(report.countedAt), name: report.byName })}
        </Text>
      </View>
      {(isRepeated || report.late) && (
        <View style={layouts.wrap}>
          {isRepeated && <Pill tone="warning" icon="copy-outline" label={t('review.flags.repeated')} />}
          {report.late && (
            <Pill
              tone="warning"
              icon="time-outline"
              label={t('review.late', { date: formatDay(report.submittedAt) })}
            />
          )}
        </View>
      )}
      {report.note ? <Text>{t('review.note', { note: report.note })}</Text> : null}
    </>
  );
}
