import { isPastDue, type Account } from './allocate';

/** `today` is the supplier's. The balance is negative for a credit. */
export function debtOf({ invoices, payments }: Account, today: string): { balance: bigint; overdue: bigint } {
  let balance = 0n;
  let overdue = 0n;
  for (const { entry, owed } of invoices.values()) {
    balance += owed;
    if (isPastDue(entry, today)) overdue += owed;
  }
  for (const { credit } of payments.values()) balance -= credit;
  return { balance, overdue };
}
