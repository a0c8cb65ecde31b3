import { addDays, dateIn, daysBetween } from '@sro/domain/dates';
import { date } from '@sro/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useSession } from '@/hooks/useSession';

const USUAL_DAYS = 30;

export interface DateRange {
  from: string;
  to: string;
  /** The range's length, if it ends today. */
  lastDays?: number;
  setDays: (from?: string, to?: string) => void;
  setLastDays: (days: number) => void;
}

const startOf = (days: number, to: string): string => addDays(to, 1 - days);

/** The range in the route. An end that is left out is the supplier's today, or 30 days up to the other. */
export function useDateRange(): DateRange {
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const today = dateIn(useSession().organization?.timeZone ?? 'UTC', new Date());
  const to = date.safeParse(params.to).data ?? today;
  const start = date.safeParse(params.from).data;
  const from = start && start <= to ? start : startOf(USUAL_DAYS, to);
  const setDays = (first?: string, last?: string): void => router.setParams({ from: first, to: last });
  return {
    from,
    to,
    lastDays: to === today ? daysBetween(from, to) + 1 : undefined,
    setDays,
    setLastDays: (days) => setDays(startOf(days, today)),
  };
}
