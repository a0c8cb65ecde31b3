import type { StockReportSummary } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openReport } from '@/components/stockMonitor/openReport';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { tones } from '@/constants/theme';
import { formatDate } from '@/utils/format';

/** Says where each photo that is not new was first seen. */
export function RepeatedPhotos({
  report: { repeatedPhotos, photoUrls },
}: {
  report: StockReportSummary;
}): ReactElement[] {
  const { t } = useTranslation();
  return repeatedPhotos.map(({ url, reportId, outletName, countedAt }) => (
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
        onPress={() => openReport(reportId, 'display')}
      />
    </Notice>
  ));
}
