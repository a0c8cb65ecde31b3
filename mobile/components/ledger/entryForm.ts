import { entryKinds, NewLedgerEntry } from '@sro/domain/ledger/schemas';
import { z } from 'zod';
import { typedAmount } from '@/utils/typedAmount';

const TypedEntry = z.object({
  kind: z.enum(entryKinds),
  /** An adjustment's sign, since a phone's decimal keypad has no minus. */
  direction: z.enum(['lowers', 'raises']),
  amount: z.string(),
  ref: z.string(),
  postedAt: z.string(),
  dueDate: z.string(),
  invoiceRef: z.string(),
});
export type TypedEntry = z.infer<typeof TypedEntry>;

export const blankEntry: TypedEntry = {
  kind: 'invoice',
  direction: 'lowers',
  amount: '',
  ref: '',
  postedAt: '',
  dueDate: '',
  invoiceRef: '',
};

export const lowersDebt = ({ kind, direction }: Pick<TypedEntry, 'kind' | 'direction'>): boolean =>
  kind === 'adjustment' ? direction === 'lowers' : kind === 'payment';

/** Reads what was typed into what the API takes. A field that the chosen kind hides is left out. */
export function entryForm(linkId: string, currency: string): z.ZodType<NewLedgerEntry, TypedEntry> {
  const amount = typedAmount(currency);
  return TypedEntry.extend({ amount, ref: NewLedgerEntry.shape.ref })
    .transform((typed): z.input<typeof NewLedgerEntry> => ({
      linkId,
      kind: typed.kind,
      amount: typed.kind === 'adjustment' && lowersDebt(typed) ? `-${typed.amount}` : typed.amount,
      ref: typed.ref,
      postedAt: typed.postedAt || null,
      ...(lowersDebt(typed) ? { invoiceRef: typed.invoiceRef || null } : { dueDate: typed.dueDate || null }),
    }))
    .pipe(NewLedgerEntry);
}
