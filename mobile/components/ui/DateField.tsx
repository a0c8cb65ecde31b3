import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/utils/format';
import { CalendarSheet } from './CalendarSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Days are written YYYY-MM-DD, as in the API. */
interface Props extends FieldProps {
  value: string | null | undefined;
  onChange: (day: string | undefined) => void;
  min?: string;
  max?: string;
  placeholder?: string;
}

export function DateField({ value, onChange, min, max, placeholder, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose(day: string): void {
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        {...field}
        text={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('common.chooseDate')}
        icon="calendar-outline"
        onPress={() => setOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {open && (
        <CalendarSheet
          title={field.label}
          value={value}
          min={min}
          max={max}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
