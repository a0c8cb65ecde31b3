import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import type { ListFilters } from './useOrderFilters';

interface Props {
  visible: boolean;
  filters: ListFilters;
  onClose: () => void;
}

export function DaysSheet({ visible, filters: { from, to, setDays }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('orders.days.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <DateField label={t('orders.days.from')} value={from} max={to} onChange={(day) => setDays(day, to)} />
      <DateField label={t('orders.days.to')} value={to} min={from} onChange={(day) => setDays(from, day)} />
    </Sheet>
  );
}
