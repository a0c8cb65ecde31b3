import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { formatTime } from '@/utils/format';
import { DateField } from './DateField';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { pickerLocale } from './pickerLocale';

/** Moments are ISO 8601, as in the API, and are picked in the device's zone. */
interface Props extends FieldProps {
  value: string | undefined;
  onChange: (moment: string | undefined) => void;
  earliest: string;
  timeLabel: string;
  placeholder?: string;
}

const dayOf = (moment: Date): string => formatISO(moment, { representation: 'date' });

/** A past moment: a day, and once that is chosen its time. */
export function MomentField({ value, onChange, earliest, timeLabel, ...field }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const moment = value ? parseISO(value) : undefined;

  function setDay(day: string | undefined): void {
    const clock = moment ?? new Date();
    const time = { hours: clock.getHours(), minutes: clock.getMinutes(), seconds: clock.getSeconds() };
    onChange(day && set(parseISO(day), time).toISOString());
  }

  return (
    <>
      <DateField
        {...field}
        value={moment && dayOf(moment)}
        onChange={setDay}
        min={dayOf(parseISO(earliest))}
        max={dayOf(new Date())}
      />
      {moment && (
        <PickerField
          label={timeLabel}
          text={formatTime(moment.toISOString())}
          placeholder={t('common.choose')}
          icon="time-outline"
          onPress={() => setOpen(true)}
        />
      )}
      {moment && open && (
        <TimePickerModal
          visible
          locale={pickerLocale(i18n.language)}
          label={timeLabel}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={moment.getHours()}
          minutes={moment.getMinutes()}
          onDismiss={() => setOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setOpen(false);
            onChange(set(moment, { hours, minutes }).toISOString());
          }}
        />
      )}
    </>
  );
}
