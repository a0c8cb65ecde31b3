import { Review } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useZodForm } from '@/hooks/useZodForm';

interface Props {
  busy: boolean;
  onConfirm: (review: Review) => void;
  onClose: () => void;
}

export function ReasonDialog({ busy, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(Review, { displayStatus: 'non_compliant', reason: '' });
  const confirm = (): void => void form.handleSubmit((review) => onConfirm(review))();
  return (
    <Dialog
      visible
      danger
      title={t('review.other')}
      confirmLabel={t('review.states.non_compliant')}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="reason"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        autoFocus
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
