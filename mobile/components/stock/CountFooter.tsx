import { readCounts } from '@sro/domain/stock/readCounts';
import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { countedIn, selectDraft } from '@/store/reportDrafts';
import { formatNumber } from '@/utils/format';
import { toast } from '@/utils/toast';
import { DraftExtras } from './DraftExtras';
import { useSendReport } from './useSendReport';

interface Props {
  status: StockStatus;
  /** Brings a product's field into view. */
  onShow: (productId: string) => void;
}

export function CountFooter({ status: { supplierId, supplierName }, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const subject = { supplierId, form: 'count' } as const;
  const draft = useAppSelector((state) => selectDraft(state, subject));
  const [isOpen, setOpen] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const { send, busy } = useSendReport({ ...subject, supplierName }, toast.error);
  const counted = countedIn(draft);
  const photos = draft.photoUrls.length;
  const close = (): void => setOpen(isPicking);

  function sendIfReadable(): void {
    const [invalidId] = readCounts(draft.counts).invalidIds;
    if (!invalidId) return send();
    toast.error(t('stock.sheet.mend'));
    onShow(invalidId);
  }

  return (
    <View style={styles.line}>
      <Button
        variant="outlined"
        icon="camera-outline"
        label={photos > 0 ? t('stock.photos', { count: photos }) : t('stock.sheet.photos')}
        onPress={() => setOpen(true)}
      />
      <Button
        label={counted > 0 ? t('stock.sheet.sendCounted', { counted: formatNumber(counted) }) : t('stock.sheet.send')}
        busy={busy}
        onPress={sendIfReadable}
        style={styles.fill}
      />
      <Sheet
        visible={isOpen}
        title={t('stock.sheet.extras')}
        onClose={close}
        footer={<Button label={t('common.done')} disabled={isPicking} onPress={close} />}
      >
        <DraftExtras subject={subject} label={t('stock.sheet.optionalPhotos')} onBusyChange={setPicking} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.sm }, fill: { flex: 1 } });
