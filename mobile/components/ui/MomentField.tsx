import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '@/utils/format';
import { DateField } from './DateField';
import { Field, type FieldProps } from './Field';
import { layouts } from './layouts';
import { Stepper } from './Stepper';
import { Text } from './Text';

/** Moments are ISO 8601, as in the API, and are picked in the device's zone. */
interface Props extends FieldProps {
  value: string | undefined;
  onChange: (moment: string | undefined) => void;
  earliest: string;
  timeLabel: string;
  placeholder?: string;
}

const clockParts = [
  { unit: 'hours', word: 'hour', max: 23, read: (moment: Date) => moment.getHours() },
  { unit: 'minutes', word: 'minute', max: 59, read: (moment: Date) => moment.getMinutes() },
] as const;

const dayOf = (moment: Date): string => formatISO(moment, { representation: 'date' });

/** A past moment: a day, and once that is chosen its time. */
export function MomentField({ value, onChange, earliest, timeLabel, ...field }: Props): ReactElement {
  const { t } = useTranslation();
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
        <Field label={timeLabel} hint={formatTime(moment.toISOString())}>
          {clockParts.map(({ unit, word, max, read }) => (
            <View key={unit} style={layouts.line}>
              <Text style={layouts.fill}>{t(`common.picker.${word}`)}</Text>
              <Stepper
                label={t(`common.picker.${word}`)}
                value={read(moment)}
                max={max}
                onChange={(amount) => onChange(set(moment, { [unit]: amount }).toISOString())}
              />
            </View>
          ))}
        </Field>
      )}
    </>
  );
}
