import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { paperTheme } from '@/constants/paperTheme';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/utils/format';
import { dayInDigits, readTypedDay } from '@/utils/typedDay';
import { useAccent } from './accent';
import { pickerLocale } from './pickerLocale';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

/** Days are written YYYY-MM-DD, as in the API. */
interface Props {
  title: string;
  value: string | null | undefined;
  min?: string;
  max?: string;
  onChoose: (day: string) => void;
  onClose: () => void;
}

/** The month's heading and six weeks. */
const CALENDAR_HEIGHT = 436;

function toDate(day: string | null | undefined): Date | undefined {
  return day ? parseISO(day) : undefined;
}

/** A tapped or fully typed day is the answer, and needs no second tap. */
export function CalendarSheet({ title, value, min, max, onChoose, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const primary = useAccent();
  const [error, setError] = useState<string>();
  const locale = pickerLocale(i18n.language);
  const example = dayInDigits(endOfYear(new Date()), locale);

  function type(text: string): void {
    const day = readTypedDay(text, locale);
    if (!day) setError(undefined);
    else if (min && day < min) setError(t('common.picker.earliest', { date: formatDate(min) }));
    else if (max && day > max) setError(t('common.picker.latest', { date: formatDate(max) }));
    else onChoose(day);
  }

  return (
    <Sheet visible title={title} padded={false} onClose={onClose}>
      <View style={styles.typed}>
        <TextField
          label={t('common.picker.type')}
          placeholder={example}
          error={error}
          onChangeText={type}
          onSubmitEditing={() => setError(error ?? t('common.picker.format', { format: example }))}
        />
      </View>
      <View style={styles.calendar}>
        <ThemeProvider theme={{ ...paperTheme, colors: { ...paperTheme.colors, primary } }}>
          <Calendar
            mode="single"
            dateMode="start"
            locale={locale}
            date={toDate(value)}
            validRange={{ startDate: toDate(min), endDate: toDate(max) }}
            startWeekOnMonday
            onChange={({ date }) => date && onChoose(formatISO(date, { representation: 'date' }))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  typed: { padding: spacing.lg, paddingBottom: 0 },
  calendar: { height: CALENDAR_HEIGHT },
});
