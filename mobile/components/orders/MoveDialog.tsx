import { StatusChange } from '@sro/domain/orders/schemas';
import { moves } from '@sro/domain/orders/statuses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangeOrderStatusMutation } from '@/services/api/orders';
import { formatMoney } from '@/utils/format';
import { DeliveryTimeField } from './DeliveryTimeField';
import { LowerQuantitiesSheet } from './LowerQuantitiesSheet';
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
  const [isLowering, setLowering] = useState(false);
  const [wasLowered, setWasLowered] = useState(false);
  const form = useZodForm(StatusChange, { status });
  const [changeStatus] = useChangeOrderStatusMutation();
  const { run, busy } = useAction(changeStatus, {
    form,
    success: t(`orders.move.${status}.done`, { number }),
    onDone: onClose,
    onRefused: (problem) => {
      if (problem.code === 'status-conflict') onClose();
      if (problem.errors?.some(({ pointer }) => pointer === '/at')) setLowering(false);
    },
  });
  const send = (shorts?: Pick<StatusChange, 'lines' | 'reason'>): void =>
    void form.handleSubmit((change) => run({ id, ...change, ...shorts }))();
  // Quantities that were lowered are shown again, never dropped in silence.
  const confirm = (): void => (wasLowered ? setLowering(true) : send());
  useShortcuts(visible && !isLowering ? { Enter: confirm } : {}, 'dialog');

  const confirmLabel = t(`orders.move.${status}.answer`);
  const summary = t('orders.move.summary', {
    name: otherPartyName(order, useSession().side),
    total: formatMoney(order.total, order.currency),
  });

  return (
    <>
      <Dialog
        visible={visible && !isLowering}
        title={t(`orders.move.${status}.question`, { number })}
        message={`${summary} ${t(`orders.move.${status}.effect`)}`}
        confirmLabel={confirmLabel}
        cancelLabel={t('orders.move.notNow')}
        keepsText
        danger={isSetback(status)}
        busy={busy}
        onConfirm={confirm}
        onClose={onClose}
      >
        {needsReason && (
          <FormField control={form.control} name="reason" label={t('orders.move.reason')} multiline autoFocus />
        )}
        {status === 'delivered' && (
          <DeliveryTimeField
            control={form.control}
            name="at"
            earliest={order.createdAt}
            placeholder={t('orders.delivery.now')}
          />
        )}
        {moves[status]?.setsQuantities && (
          <Button
            variant="text"
            icon="remove-circle-outline"
            label={t('orders.short.lower')}
            onPress={() => setLowering(true)}
          />
        )}
      </Dialog>
      <LowerQuantitiesSheet
        visible={visible && isLowering}
        orderId={id}
        status={status}
        confirmLabel={confirmLabel}
        busy={busy}
        onConfirm={send}
        onEdit={() => setWasLowered(true)}
        onClose={() => setLowering(false)}
      />
    </>
  );
}
