import { daysBetween } from '../dates';
import type { Count, StockSettings } from '../stock/schemas';
import type { Coverage, CoverLine, NoCoverageReason } from './schemas';
import { twoDecimals } from './twoDecimals';

/** The counts must be of two different days. */
export function coverageOf(previousCount: Count | null, latestCount: Count | null, delivered: number): Coverage {
  if (!latestCount || !previousCount) {
    const unknown = { deliveredBetween: null, daysBetween: null, consumption: null, dailyConsumption: null };
    const latestStock = latestCount?.qty ?? null;
    return {
      latestStock,
      latestCount,
      previousCount,
      ...unknown,
      coverageDays: null,
      noCoverageReason: 'too-few-counts',
    };
  }
  const days = daysBetween(previousCount.countedOn, latestCount.countedOn);
  const consumption = previousCount.qty + delivered - latestCount.qty;
  const reason: NoCoverageReason = consumption === 0 ? 'nothing-consumed' : 'unexplained-stock';
  return {
    latestStock: latestCount.qty,
    latestCount,
    previousCount,
    deliveredBetween: delivered,
    daysBetween: days,
    consumption,
    dailyConsumption: twoDecimals(consumption / days),
    coverageDays: consumption > 0 ? twoDecimals((latestCount.qty * days) / consumption) : null,
    noCoverageReason: consumption > 0 ? null : reason,
  };
}

/** Cover is low once less than half of what an order should cover is left. */
export const lowCoverDays = ({ coverDays }: Pick<StockSettings, 'coverDays'>): number => coverDays / 2;

export function coverLevel(
  { latestStock, coverageDays }: Pick<Coverage, 'latestStock' | 'coverageDays'>,
  lowBelow: number,
): CoverLine['level'] {
  if (latestStock === 0) return 'out';
  if (coverageDays === null) return 'unknown';
  return coverageDays < lowBelow ? 'low' : 'ok';
}
