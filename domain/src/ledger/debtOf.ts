import { isPastDue } from './allocate';
import type { Standing } from './standings';

export type Remainder = Pick<Standing, 'remaining' | 'dueDate'>;

/** `today` is the supplier's. The balance is negative for a credit. */
export function debtOf(remainders: readonly Remainder[], today: string): { balance: bigint; overdue: bigint } {
  let balance = 0n;
  let overdue = 0n;
  for (const remainder of remainders) {
    balance += remainder.remaining;
    if (isPastDue(remainder, today)) overdue += remainder.remaining;
  }
  return { balance, overdue };
}
