import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { tones } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/utils/format';

/** Reasons to look twice. Neither decides anything. */
export function ReportFlags({
  report: { late, submittedAt, repeatedPhotos, photoUrls },
}: {
  report: StockReportSummary;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {repeatedPhotos.map(({ url, reportId, outletName, countedAt }) => (
        <Notice
          key={url}
          tone="warning"
          message={t('review.repeated', {
            number: photoUrls.indexOf(url) + 1,
            name: outletName,
            date: formatDate(countedAt),
          })}
        >
          <Button
            variant="outlined"
            color={tones.warning.text}
            label={t('review.seeOriginal')}
            onPress={() => router.push(`/monitor-report/${reportId}`)}
          />
        </Notice>
      ))}
      {late && <Notice tone="warning" message={t('review.late', { date: formatDateTime(submittedAt) })} />}
    </>
  );
}
