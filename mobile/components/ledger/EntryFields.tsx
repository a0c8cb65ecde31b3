import { entryKinds, type NewLedgerEntry } from '@sro/domain/ledger/schemas';
import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { lowersDebt, type TypedEntry } from './entryForm';
import { InvoiceField } from './InvoiceField';

interface Props {
  control: Control<TypedEntry, unknown, NewLedgerEntry>;
  linkId: string;
  currency: string;
}

export function EntryFields({ control, linkId, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: direction } = useController({ control, name: 'direction' });
  const dayField = (name: 'postedAt' | 'dueDate', placeholder?: string): ReactElement => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          label={t(`ledger.form.${name}`)}
          placeholder={placeholder}
          value={field.value}
          onChange={(day) => field.onChange(day ?? '')}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <>
      <Chips
        label={t('ledger.form.kind')}
        options={entryKinds.map((value) => ({ value, label: t(`ledger.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Card>
        {kind.value === 'adjustment' && (
          <SelectField
            label={t('ledger.form.direction')}
            options={(['lowers', 'raises'] as const).map((value) => ({ value, label: t(`ledger.form.${value}`) }))}
            value={direction.value}
            onChange={direction.onChange}
          />
        )}
        <FormField control={control} name="amount" label={t('ledger.form.amount', { currency })} inputMode="decimal" />
        <FormField
          control={control}
          name="ref"
          label={t('ledger.form.ref')}
          hint={t('ledger.form.refHint')}
          autoCorrect={false}
        />
        {dayField('postedAt', t('ledger.form.today'))}
        {lowersDebt({ kind: kind.value, direction: direction.value }) ? (
          <Controller
            control={control}
            name="invoiceRef"
            render={({ field: { value, onChange }, fieldState }) => (
              <InvoiceField linkId={linkId} value={value} onChange={onChange} error={fieldState.error?.message} />
            )}
          />
        ) : (
          dayField('dueDate')
        )}
      </Card>
    </>
  );
}
