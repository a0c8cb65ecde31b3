import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

const digitsOnly = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
const numbersIn = (text: string): number[] => (text.match(/\d+/g) ?? []).map(Number);

/** A day in digits, in the locale's order: 31/12/2030 or 12/31/2030. */
export function dayInDigits(date: Date, locale: string): string {
  return new Intl.DateTimeFormat(locale, digitsOnly).format(date);
}

/** Reads a day typed in that order, with any separators, as YYYY-MM-DD. */
export function readTypedDay(text: string, locale: string): string | undefined {
  const order = numbersIn(dayInDigits(new Date(2030, 11, 31), locale));
  const typed = numbersIn(text);
  const [year = 0, month = 0, day = 0] = [2030, 12, 31].map((sample) => typed[order.indexOf(sample)]);
  if (typed.length !== 3 || year < 1900 || year > 2200 || !isExists(year, month - 1, day)) return undefined;
  return formatISO(new Date(year, month - 1, day), { representation: 'date' });
}
