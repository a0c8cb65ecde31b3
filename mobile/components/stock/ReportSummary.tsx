import type { StockReport } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format';
import { openReportForm } from './openReportForm';
import { VerdictPill } from './VerdictPill';

/** All of a sent report but its quantities, as the outlet reads it. */
export function ReportSummary({ report }: { report: StockReport }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, programId, programTitle, lineCount, photoUrls, displayStatus, reason, verdicts, note } = report;
  const earlier = verdicts.slice(0, -1).reverse();

  return (
    <>
      <Card title={programTitle ?? t(lineCount > 0 ? 'stock.countTitle' : 'stock.photosTitle')}>
        <Text variant="secondary">{`${formatDateTime(report.countedAt)} · ${report.byName}`}</Text>
        {photoUrls.length > 0 && <VerdictPill status={displayStatus} />}
        {reason ? <Notice tone={displayStatus === 'non_compliant' ? 'danger' : 'success'} message={reason} /> : null}
        <PhotoStrip urls={photoUrls} />
        {note ? <Text>{note}</Text> : null}
        {displayStatus === 'non_compliant' && (
          <Button
            icon="camera-outline"
            label={t('stock.display.sendNewPhoto')}
            onPress={() => openReportForm({ supplierId, form: 'display', programId: programId ?? undefined })}
          />
        )}
      </Card>
      {earlier.length > 0 && (
        <Card rows title={t('stock.report.earlierVerdicts')}>
          {earlier.map((verdict, index) => (
            <Row
              key={index}
              title={t(`stock.verdict.${verdict.displayStatus}`)}
              subtitle={[formatDateTime(verdict.at), verdict.reason].filter(Boolean).join(' · ')}
            />
          ))}
        </Card>
      )}
    </>
  );
}
