import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { formatDate } from '@/utils/format';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { pickerLocale } from './pickerLocale';

/** Days are written YYYY-MM-DD, as in the API. */
interface Props extends FieldProps {
  value: string | null | undefined;
  onChange: (day: string | undefined) => void;
  min?: string;
  max?: string;
  placeholder?: string;
}

function toDate(day: string | null | undefined): Date | undefined {
  return day ? parseISO(day) : undefined;
}

export function DateField({ value, onChange, min, max, placeholder, ...field }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose({ date }: { date: Date | undefined }): void {
    setOpen(false);
    onChange(date && formatISO(date, { representation: 'date' }));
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
        <DatePickerModal
          visible
          mode="single"
          locale={pickerLocale(i18n.language)}
          label={field.label}
          // The library gives its typed input no accessible name but this.
          placeholder={field.label}
          date={toDate(value)}
          validRange={{ startDate: toDate(min), endDate: toDate(max) }}
          startWeekOnMonday
          // A tapped or fully typed day is the answer, and needs no second tap on Save.
          onChange={choose}
          onConfirm={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
