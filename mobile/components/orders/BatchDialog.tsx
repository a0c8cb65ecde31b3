import { StatusChange, type OrderSummary } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangeOrderStatusesMutation } from '@/services/api/orders';
import type { Outcome } from './BatchResults';
import { DeliveryTimeField } from './DeliveryTimeField';

export interface BatchMove {
  status: 'confirmed' | 'shipping' | 'delivered';
  orders: OrderSummary[];
}

interface Props extends BatchMove {
  onDone: (outcomes: Outcome[]) => void;
  onClose: () => void;
}

export function BatchDialog({ status, orders, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(StatusChange, { status });
  const [changeStatuses] = useChangeOrderStatusesMutation();
  const { run, busy } = useAction(changeStatuses, {
    onDone: ({ results }) => onDone(orders.map((order, index) => ({ order, status, error: results[index]?.error }))),
  });
  const send = (): void => void form.handleSubmit((change) => run(orders.map(({ id }) => ({ id, ...change }))))();
  useShortcuts({ Enter: send }, 'dialog');
  const lastPlaced = orders.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), '');

  return (
    <Dialog
      visible
      title={t(`orders.batch.${status}.question`, { count: orders.length })}
      message={t('orders.batch.effect')}
      confirmLabel={t(`orders.batch.${status}.action`, { count: orders.length })}
      cancelLabel={t('orders.move.notNow')}
      busy={busy}
      onConfirm={send}
      onClose={onClose}
    >
      {status === 'delivered' && (
        <DeliveryTimeField
          control={form.control}
          name="at"
          earliest={lastPlaced}
          placeholder={t('orders.delivery.now')}
        />
      )}
    </Dialog>
  );
}
