import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogPanel } from './DialogPanel';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({ visible, onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogPanel
      visible={visible}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      danger
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
