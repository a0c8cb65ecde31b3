import type { Display, StockStatus } from '@sro/domain/stock/statusSchemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/reportDrafts';
import { toast } from '@/utils/toast';
import { DraftExtras } from './DraftExtras';
import { useSendReport } from './useSendReport';
import { WithStockStatus } from './WithStockStatus';

export function DisplayReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId?: string }>();
  const title = t('stock.display.title');

  function form(status: StockStatus): ReactElement {
    const display = status.displays.find((candidate) => candidate.programId === programId);
    if (display || !programId) return <DisplayForm status={status} display={display} />;
    return (
      <Screen section="stock" title={title} back>
        <EmptyState icon="camera-outline" title={t('stock.display.closed')} message={t('stock.display.closedHint')} />
      </Screen>
    );
  }

  return <WithStockStatus title={title}>{form}</WithStockStatus>;
}

/** With no display, it answers a verdict on photos that came with a count. */
function DisplayForm({ status, display }: { status: StockStatus; display?: Display }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, supplierName } = status;
  const subject = { supplierId, form: 'display', programId: display?.programId } as const;
  const hasPhoto = useAppSelector((state) => selectDraft(state, subject).photoUrls.length > 0);
  const [isMissed, setMissed] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const { send, busy } = useSendReport({ ...subject, supplierName, programTitle: display?.title }, (message) => {
    setMissed(true);
    // Long rules can push the field's own error out of view.
    toast.error(hasPhoto ? message : t('stock.display.addPhoto'));
  });

  return (
    <Screen
      section="stock"
      title={t('stock.display.title')}
      subtitle={supplierName}
      back
      footer={<Button label={t('stock.display.send')} busy={busy} disabled={isPicking} onPress={send} />}
    >
      {display?.state === 'non_compliant' && (
        <Notice tone="danger" message={t('stock.display.refusedBecause', { reason: display.reason })} />
      )}
      {display && <DisplayRules display={display} />}
      <Card>
        <DraftExtras
          subject={subject}
          label={t('stock.photosTitle')}
          hint={t('stock.display.photoHint')}
          error={isMissed && !hasPhoto ? t('fieldRules.needs-photo') : undefined}
          onBusyChange={setPicking}
        />
      </Card>
    </Screen>
  );
}

function DisplayRules({ display: { title, rules, imageUrl, rewardText } }: { display: Display }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {rules ? <Text>{rules}</Text> : null}
      {imageUrl ? (
        <Picture url={imageUrl} label={t('stock.display.example')} fit="contain" style={{ aspectRatio: 16 / 9 }} />
      ) : null}
      {rewardText ? <Text variant="secondary">{t('stock.display.reward', { reward: rewardText })}</Text> : null}
    </Card>
  );
}
