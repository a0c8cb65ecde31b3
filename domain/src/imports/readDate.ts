import { date, time } from '../fields';
import type { Readings } from './amountReader';
import type { DateOrder } from './schemas';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TIME_OF_DAY = /[\sT,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const NAMED =
  /^(?:(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,9})\.?|([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?)[-/, ]+(\d{4}|\d\d)$/;
const LONGEST = 50;

function dayOf(year = '', month = '', day = ''): string | undefined {
  // As spreadsheets do for the years that a ledger may hold.
  const century = year.length === 4 ? '' : year < '70' ? '20' : '19';
  return date.safeParse(`${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function readPlainDate(text: string): string | undefined {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return dayOf(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]);
  const [, day, month, monthFirst, dayAfter, year] = NAMED.exec(text.toLowerCase()) ?? [];
  return dayOf(year, String(MONTHS.indexOf((month ?? monthFirst ?? '').slice(0, 3)) + 1), day ?? dayAfter);
}

/** A date as `YYYY-MM-DD`, under each order of day and month that it fits. A time with a zone is kept whole. */
export function readDate(written: string): Readings<DateOrder> {
  if (written.length > LONGEST) return {};
  if (written.includes('T') && time.safeParse(written).success) return { dmy: written, mdy: written };
  const text = written.replace(TIME_OF_DAY, '');
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return { dmy: dayOf(year, second, first), mdy: dayOf(year, first, second) };
  const day = readPlainDate(text);
  return { dmy: day, mdy: day };
}
