import { z } from 'zod';
import { date, id, name, PageQuery, shortText, time } from '../fields';

export const entryKinds = ['invoice', 'payment', 'adjustment'] as const;
export type EntryKind = (typeof entryKinds)[number];

const signedAmount = z.string().regex(/^-?\d{1,15}(\.\d{1,20})?$/, 'entry-amount');
const sum = z.string().regex(/^-?\d+(\.\d+)?$/);
const dayOrTime = z.string().refine((value) => {
  const isReadable = (value.length > 10 ? time : date).safeParse(value).success;
  return isReadable && value >= '1900' && value < '9999';
}, 'date-or-time');

export const LedgerEntry = z.object({
  id,
  supplierId: id,
  linkId: id,
  /** Null while no outlet has claimed the link. */
  outletId: id.nullable(),
  kind: z.enum(entryKinds),
  /** Only an adjustment can be negative, which lowers the debt. */
  amount: sum,
  currency: z.string(),
  ref: z.string(),
  dueDate: date.nullable(),
  postedAt: time,
  /** The date of `postedAt` in the supplier's zone. */
  postedOn: date,
  invoiceRef: z.string().nullable(),
  reversesId: id.nullable(),
  /** Null for the outlet. */
  externalId: z.string().nullable(),
  createdAt: time,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

/** An entry with what follows from the rest of its ledger. */
export const LedgerLine = LedgerEntry.extend({
  /** What an invoice still owes. Null for other entries, and once reversed. */
  owed: sum.nullable(),
  isOverdue: z.boolean(),
  /** The invoices that a payment went to. */
  allocations: z.array(z.object({ invoiceId: id, ref: z.string(), amount: sum })),
  /** What is left of a payment for later invoices. Null for other entries, and once reversed. */
  credit: sum.nullable(),
  reversedById: id.nullable(),
});
export type LedgerLine = z.infer<typeof LedgerLine>;

export const LedgerPage = z.object({
  items: z.array(LedgerLine),
  nextCursor: z.string().nullable(),
  /** Negative for a credit. This and `overdue` are null where a supplier names no link. */
  balance: sum.nullable(),
  overdue: sum.nullable(),
  currency: z.string(),
});
export type LedgerPage = z.infer<typeof LedgerPage>;

export const NewLedgerEntry = z
  .strictObject({
    id: id.optional(),
    linkId: id.nullish(),
    linkExternalId: name.nullish(),
    kind: z.enum(entryKinds),
    amount: signedAmount,
    ref: name,
    dueDate: date.nullish(),
    postedAt: dayOrTime.nullish(),
    invoiceRef: name.nullish(),
    reversesId: id.nullish(),
    externalId: name.nullish(),
  })
  .superRefine(({ linkId, linkExternalId, kind, amount, invoiceRef, reversesId }, issues) => {
    const refuse = (field: string, message: string): void =>
      issues.addIssue({ code: 'custom', path: [field], message });
    const isNegative = amount.startsWith('-');
    if (!linkId && !linkExternalId) refuse('linkId', 'needs-link');
    if (!/[1-9]/.test(amount)) refuse('amount', 'not-zero');
    else if (isNegative && kind !== 'adjustment') refuse('amount', 'positive');
    if (invoiceRef && (reversesId || (kind !== 'payment' && !isNegative))) refuse('invoiceRef', 'not-allowed');
    if (reversesId && kind !== 'adjustment') refuse('reversesId', 'not-allowed');
  });
export type NewLedgerEntry = z.infer<typeof NewLedgerEntry>;

export const LedgerQuery = PageQuery.extend({
  /** An outlet names the supplier or the link. A supplier that names no link or outlet gets all its entries. */
  supplierId: id.optional(),
  linkId: id.optional(),
  outletId: id.optional(),
  externalId: name.optional(),
  /** Only the invoices that still owe something. Needs one link. */
  open: z.stringbool().optional(),
});
export type LedgerQuery = z.infer<typeof LedgerQuery>;

export const Balance = z.object({
  linkId: id,
  supplierId: id,
  outletId: id.nullable(),
  /** The other side: the supplier's name for its customer, or for an outlet the supplier. */
  name: z.string(),
  currency: z.string(),
  /** Negative for a credit. */
  balance: sum,
  overdue: sum,
});
export type Balance = z.infer<typeof Balance>;

export const BalanceQuery = PageQuery.extend({
  outletId: id.optional(),
  q: shortText.optional(),
  overdue: z.stringbool().optional().describe('`true` keeps the links that have something overdue.'),
});
export type BalanceQuery = z.infer<typeof BalanceQuery>;
