import { NewCountRequest } from '@sro/domain/stock/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useAskForCountMutation } from '@/services/api/stockMonitor';
import { newId } from '@/utils/newId';

export interface AskedOutlet {
  id: string;
  name: string;
}

interface Props {
  outlets: AskedOutlet[];
  onSent: () => void;
  onClose: () => void;
}

const Typed = NewCountRequest.pick({ note: true });

export function AskDialog({ outlets, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useZodForm(Typed, { note: '' });
  const [ask] = useAskForCountMutation();
  const { run, busy } = useAction(ask, { form, success: t('monitor.ask.sent'), onDone: onSent });
  const send = form.handleSubmit(({ note }) => run({ id, outletIds: outlets.map((outlet) => outlet.id), note }));
  return (
    <Dialog
      visible
      title={
        outlets.length === 1
          ? t('monitor.ask.titleFor', { name: outlets[0]?.name })
          : t('monitor.ask.title', { count: outlets.length })
      }
      message={t('monitor.ask.hint')}
      confirmLabel={t('monitor.ask.send')}
      busy={busy}
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <FormField control={form.control} name="note" label={t('monitor.ask.note')} multiline />
    </Dialog>
  );
}
