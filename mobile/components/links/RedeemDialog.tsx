import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useRedemption } from './useRedemption';

export function RedeemDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { field, submit, busy } = useRedemption(onClose);
  return (
    <Dialog
      visible
      title={t('links.redeem.title')}
      message={t('links.redeem.message')}
      confirmLabel={t('links.redeem.confirm')}
      busy={busy}
      onConfirm={submit}
      onClose={onClose}
    >
      {field}
    </Dialog>
  );
}
