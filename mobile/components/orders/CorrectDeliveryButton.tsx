import { OrderPatch, type OrderSummary } from '@sro/domain/orders/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCorrectDeliveryTimeMutation } from '@/services/api/orders';
import { DeliveryTimeField } from './DeliveryTimeField';

const Correction = OrderPatch.pick({ deliveredAt: true }).required();

export function CorrectDeliveryButton({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useZodForm(Correction, {});
  const [correct] = useCorrectDeliveryTimeMutation();
  const { run, busy } = useAction(correct, { form, success: t('common.saved'), onDone: () => setOpen(false) });

  function start(): void {
    form.clearErrors();
    if (order.deliveredAt) form.setValue('deliveredAt', order.deliveredAt);
    setOpen(true);
  }

  return (
    <>
      <Button variant="text" label={t('orders.delivery.correct')} onPress={start} />
      <Dialog
        visible={open}
        title={t('orders.delivery.correct')}
        confirmLabel={t('common.save')}
        busy={busy}
        onConfirm={() => void form.handleSubmit((values) => run({ id: order.id, ...values }))()}
        onClose={() => setOpen(false)}
      >
        <DeliveryTimeField control={form.control} name="deliveredAt" earliest={order.createdAt} />
      </Dialog>
    </>
  );
}
