import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { DaysSheet } from '@/components/ui/DaysSheet';
import { PickerField } from '@/components/ui/PickerField';
import { formatDate } from '@/utils/format';
import type { DateRange } from './useDateRange';

const usualLengths = [7, 30, 90, 365];

export function RangeChoice({
  range: { from, to, lastDays = 0, setDays, setLastDays },
}: {
  range: DateRange;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('analytics.range');
  return (
    <>
      <PickerField
        label={label}
        text={t('analytics.span', { from: formatDate(from), to: formatDate(to) })}
        placeholder={label}
        icon="calendar-outline"
        onPress={() => setOpen(true)}
      />
      <Chips
        label={label}
        options={usualLengths.map((days) => ({ value: days, label: t('analytics.lastDays', { days }) }))}
        value={lastDays}
        onChange={setLastDays}
      />
      <DaysSheet visible={open} title={label} from={from} to={to} onChange={setDays} onClose={() => setOpen(false)} />
    </>
  );
}
