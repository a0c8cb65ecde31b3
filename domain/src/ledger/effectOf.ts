import { parseAmount } from '../money';
import type { LedgerEntry } from './schemas';

/** What an entry adds to the debt. Above zero it acts as an invoice, and below as a payment. */
export function effectOf({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): bigint {
  return kind === 'payment' ? -parseAmount(amount) : parseAmount(amount);
}
