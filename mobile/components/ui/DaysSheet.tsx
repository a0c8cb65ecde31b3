import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DayFields, type DayFieldsProps } from './DayFields';
import { Sheet } from './Sheet';

interface Props extends DayFieldsProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function DaysSheet({ from, to, onChange, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} footer={<Button label={t('common.done')} onPress={sheet.onClose} />}>
      <DayFields from={from} to={to} onChange={onChange} />
    </Sheet>
  );
}
