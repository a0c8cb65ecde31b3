import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  from?: string;
  to?: string;
  onChange: (from?: string, to?: string) => void;
  onClose: () => void;
}

/** A range of days, both ends included. */
export function DaysSheet({ from, to, onChange, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} footer={<Button label={t('common.done')} onPress={sheet.onClose} />}>
      <DateField label={t('common.from')} value={from} max={to} onChange={(day) => onChange(day, to)} />
      <DateField label={t('common.to')} value={to} min={from} onChange={(day) => onChange(from, day)} />
    </Sheet>
  );
}
