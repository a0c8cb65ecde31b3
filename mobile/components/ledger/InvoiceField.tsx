import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useOpenInvoicesQuery } from '@/services/api/ledger';
import { errorText } from '@/utils/errorText';
import { formatDate, formatMoney } from '@/utils/format';

interface Props {
  linkId: string;
  /** The invoice's ref, or empty for none. */
  value: string;
  onChange: (ref: string) => void;
  error?: string;
}

export function InvoiceField({ linkId, error, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useOpenInvoicesQuery(linkId);
  const invoices = (query.currentData ?? []).map(({ ref, owed, dueDate, currency }) => ({
    value: ref,
    label: ref,
    subtitle: [
      t('ledger.owes', { amount: formatMoney(owed ?? '0', currency) }),
      dueDate ? t('ledger.due', { date: formatDate(dueDate) }) : t('ledger.noDueDate'),
    ].join(' · '),
  }));
  // Oldest first, and one choice for invoices that share a ref.
  const options = [...new Map(invoices.map((option) => [option.value, option])).values()].reverse();
  return (
    <SearchSelectField
      label={t('ledger.form.invoice')}
      error={error ?? (query.error ? errorText(query.error) : undefined)}
      options={[{ value: '', label: t('ledger.form.anyInvoice') }, ...options]}
      {...choice}
    />
  );
}
