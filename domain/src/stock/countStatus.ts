import { addDays, dateIn } from '../dates';
import type { StockSettings } from './schemas';
import type { CountStatus, DisplayRecord } from './statusSchemas';

export const defaultStockSettings: StockSettings = { countIntervalDays: 7, coverDays: 14 };

/** `today` is the date in `timeZone`, the supplier's. */
export interface Schedule {
  timeZone: string;
  today: string;
  countIntervalDays: number;
}

const dueAfter = (time: string, { timeZone, countIntervalDays }: Schedule): string =>
  addDays(dateIn(timeZone, new Date(time)), countIntervalDays);

/** `request` is the latest one made, answered or not. A count made before it does not answer it, however late it arrives. */
export function countStatusOf(
  { lastCountedAt, request }: Pick<CountStatus, 'lastCountedAt' | 'request'>,
  schedule: Schedule,
): CountStatus {
  if (!lastCountedAt) return { countState: 'never', lastCountedAt, dueOn: null, request };
  const dueOn = dueAfter(lastCountedAt, schedule);
  const onTime = dueOn === schedule.today ? 'due' : 'current';
  const isOpen = request && Date.parse(request.createdAt) > Date.parse(lastCountedAt);
  return {
    countState: dueOn < schedule.today ? 'overdue' : onTime,
    lastCountedAt,
    dueOn,
    request: isOpen ? request : null,
  };
}

/** For a display program that is running. */
export function needsPhoto(
  { state, lastReportAt }: Pick<DisplayRecord, 'state' | 'lastReportAt'>,
  schedule: Schedule,
): boolean {
  if (!lastReportAt || state === 'non_compliant') return true;
  return state === 'compliant' && dueAfter(lastReportAt, schedule) <= schedule.today;
}
