import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateField';

export interface DayFieldsProps {
  from?: string;
  to?: string;
  onChange: (from?: string, to?: string) => void;
}

/** A range of days, both ends included. */
export function DayFields({ from, to, onChange }: DayFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField label={t('common.from')} value={from} max={to} onChange={(day) => onChange(day, to)} />
      <DateField label={t('common.to')} value={to} min={from} onChange={(day) => onChange(from, day)} />
    </>
  );
}
