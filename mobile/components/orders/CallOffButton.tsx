import { CallOff, type OrderSummary } from '@sro/domain/orders/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCallOffOrderMutation } from '@/services/api/orders';

export function CallOffButton({ order: { id, number } }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useZodForm(CallOff, { reason: '' });
  const [callOff] = useCallOffOrderMutation();
  const { run, busy } = useAction(callOff, {
    form,
    success: t('orders.callOff.done', { number }),
    onDone: () => setOpen(false),
  });

  return (
    <>
      <Button variant="text" danger label={t('orders.callOff.action')} onPress={() => setOpen(true)} />
      <Dialog
        visible={open}
        title={t('orders.callOff.question', { number })}
        message={t('orders.callOff.effect')}
        confirmLabel={t('orders.callOff.answer')}
        cancelLabel={t('orders.move.notNow')}
        danger
        keepsText
        busy={busy}
        onConfirm={() => void form.handleSubmit((values) => run({ id, ...values }))()}
        onClose={() => setOpen(false)}
      >
        <FormField control={form.control} name="reason" label={t('orders.move.reason')} multiline autoFocus />
      </Dialog>
    </>
  );
}
