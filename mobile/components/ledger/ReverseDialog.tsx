import { effectOf } from '@sro/domain/ledger/effectOf';
import { NewLedgerEntry, type LedgerEntry } from '@sro/domain/ledger/schemas';
import { formatAmount } from '@sro/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { usePostEntryMutation } from '@/services/api/ledger';
import { formatMoney } from '@/utils/format';
import { newId } from '@/utils/newId';

export function ReverseDialog({ entry, onClose }: { entry: LedgerEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { ref, currency } = entry;
  const form = useZodForm(NewLedgerEntry, {
    id: newId(),
    linkId: entry.linkId,
    kind: 'adjustment',
    amount: formatAmount(-effectOf(entry), currency),
    ref: t('ledger.reverse.ref', { ref }),
    reversesId: entry.id,
  });
  const [postEntry] = usePostEntryMutation();
  const { run, busy } = useAction(postEntry, { form, success: t('ledger.reverse.done'), onDone: onClose });

  return (
    <Dialog
      visible
      danger
      title={t('ledger.reverse.title', { ref })}
      message={t('ledger.reverse.message', { amount: formatMoney(entry.amount, currency) })}
      confirmLabel={t('ledger.reverse.action')}
      busy={busy}
      onConfirm={() => void form.handleSubmit(run)()}
      onClose={onClose}
    >
      <FormField control={form.control} name="ref" label={t('ledger.form.ref')} />
    </Dialog>
  );
}
