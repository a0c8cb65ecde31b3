import { daysBetween } from '../dates';
import { fitQuantity } from '../orders/fitQuantity';
import type { Coverage, Suggestion } from './schemas';
import { twoDecimals } from './twoDecimals';

interface Outlook {
  today: string;
  coverDays: number;
  orderMultiple: number;
  onOrder: number;
  /** After the latest count, oldest first. */
  deliveriesSince: { deliveredOn: string; qty: number }[];
}

/** No coverage, no suggestion. */
export function suggestOrder(coverage: Coverage, outlook: Outlook): Suggestion | null {
  const { latestCount, consumption, daysBetween: scale } = coverage;
  if (!latestCount || !scale || consumption === null || consumption <= 0) return null;
  const { today, coverDays, orderMultiple, onOrder, deliveriesSince } = outlook;

  // Units are multiplied by the days between the counts, so that a day's use is whole and no float rounds a case up.
  let stock = latestCount.qty * scale;
  let day = latestCount.countedOn;
  for (const { deliveredOn, qty } of [...deliveriesSince, { deliveredOn: today, qty: 0 }]) {
    const used = consumption * Math.max(0, daysBetween(day, deliveredOn));
    stock = Math.max(0, Math.max(0, stock - used) + qty * scale);
    day = deliveredOn;
  }
  const needed = consumption * coverDays;
  const missing = Math.max(0, needed - stock - onOrder * scale);
  return {
    qty: fitQuantity(Math.ceil(missing / scale), orderMultiple),
    needed: twoDecimals(needed / scale),
    estimatedStock: twoDecimals(stock / scale),
    daysLeft: twoDecimals(stock / consumption),
    onOrder,
  };
}
