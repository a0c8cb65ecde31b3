import { isDeliveryTime } from '@sro/domain/orders/isDeliveryTime';
import { StatusChange, type OrderSummary } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverdue } from '@/components/ledger/useOverdue';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangeOrderStatusesMutation } from '@/services/api/orders';
import { formatDateTime } from '@/utils/format';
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
  const lastPlaced = orders.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), '');
  const overdueOf = useOverdue();
  const owing = status === 'delivered' ? 0 : orders.filter(({ outletId }) => overdueOf(outletId)).length;

  const submit = form.handleSubmit(async (change) => {
    // The server would refuse a mistyped time order by order, after the dialog has closed.
    if (change.at && !isDeliveryTime(change.at, lastPlaced, new Date())) {
      form.setError('at', { message: t('orders.batch.timeRange', { time: formatDateTime(lastPlaced) }) });
    } else {
      await run(orders.map(({ id }) => ({ id, ...change })));
    }
  });
  const send = (): void => void submit();
  useShortcuts({ Enter: send }, 'dialog');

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
      {owing > 0 && <Notice tone="warning" message={t('ledger.overdueInBatch', { total: owing })} />}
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
