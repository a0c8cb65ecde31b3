import { StatusChange } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangeOrderStatusMutation } from '@/services/api/orders';
import { formatMoney } from '@/utils/format';
import type { Move } from './MoveButtons';
import { otherPartyName } from './otherPartyName';
import { isSetback } from './statusLooks';

interface Props extends Move {
  visible: boolean;
  onClose: () => void;
}

/** Asks before every change of status, since none can be undone and a live list shifts under the thumb. */
export function MoveDialog({ order, status, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, number } = order;
  const needsReason = status === 'rejected';
  const form = useZodForm(StatusChange, needsReason ? { status, reason: '' } : { status });
  const [changeStatus] = useChangeOrderStatusMutation();
  const { run, busy } = useAction(changeStatus, {
    form,
    success: t(`orders.move.${status}.done`, { number }),
    onDone: onClose,
    onRefused: (problem) => {
      if (problem.code === 'status-conflict') onClose();
    },
  });
  const summary = t('orders.move.summary', {
    name: otherPartyName(order, useSession().side),
    total: formatMoney(order.total, order.currency),
  });

  return (
    <Dialog
      visible={visible}
      title={t(`orders.move.${status}.question`, { number })}
      message={`${summary} ${t(`orders.move.${status}.effect`)}`}
      confirmLabel={t(`orders.move.${status}.answer`)}
      cancelLabel={t('orders.move.notNow')}
      danger={isSetback(status)}
      busy={busy}
      onConfirm={() => void form.handleSubmit((change) => run({ id, ...change }))()}
      onClose={onClose}
    >
      {needsReason && (
        <FormField control={form.control} name="reason" label={t('orders.move.reason')} multiline autoFocus />
      )}
    </Dialog>
  );
}
