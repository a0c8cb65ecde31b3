import { addDays, daysBetween } from '../dates';
import type { SeriesPoint, Turnover } from './schemas';
import { twoDecimals } from './twoDecimals';

/** Both days count. */
export interface DateRange {
  from: string;
  to: string;
}

export type Delivered = Pick<Turnover, 'orders' | 'sellIn'>;

const daysIn = ({ from, to }: DateRange): number => daysBetween(from, to) + 1;

export function turnoverOf(delivered: Delivered[], range: DateRange): Turnover {
  const orders = delivered.reduce((sum, part) => sum + part.orders, 0);
  const sellIn = delivered.reduce((sum, part) => sum + part.sellIn, 0);
  const days = daysIn(range);
  return {
    orders,
    sellIn,
    ordersPer30Days: twoDecimals((orders * 30) / days),
    unitsPer30Days: twoDecimals((sellIn * 30) / days),
  };
}

const DAILY_UP_TO = 14;
const FEWEST_POINTS = 4;
const MOST_POINTS = 26;

/** A point for each day of a short range, else for about a week. The stretches are even, as a short last one would spike. */
export function seriesOf(days: (Delivered & { day: string })[], range: DateRange): SeriesPoint[] {
  const length = daysIn(range);
  const weeks = Math.min(Math.max(Math.round(length / 7), FEWEST_POINTS), MOST_POINTS);
  const points = length <= DAILY_UP_TO ? length : weeks;
  const offsetOf = (point: number): number => Math.floor((point * length) / points);
  return Array.from({ length: points }, (_, point) => {
    const stretch = { from: addDays(range.from, offsetOf(point)), to: addDays(range.from, offsetOf(point + 1) - 1) };
    const inside = days.filter(({ day }) => stretch.from <= day && day <= stretch.to);
    return { ...stretch, ...turnoverOf(inside, stretch) };
  });
}
