import { effectOf } from './effectOf';
import { OwedTree } from './OwedTree';
import type { LedgerEntry } from './schemas';

export type Posting = Pick<
  LedgerEntry,
  'id' | 'kind' | 'amount' | 'ref' | 'dueDate' | 'postedOn' | 'invoiceRef' | 'reversesId'
>;

interface Invoice {
  entry: Posting;
  owed: bigint;
  /** In the order of due dates. */
  place: number;
  isPosted: boolean;
}

interface Payment {
  entry: Posting;
  credit: bigint;
  allocations: { invoice: Posting; amount: bigint }[];
}

/** Reversed entries and their reversals are in neither `invoices` nor `payments`. All are keyed by entry id. */
export interface Account {
  invoices: Map<string, Invoice>;
  payments: Map<string, Payment>;
  reversedBy: Map<string, string>;
}

const NEVER = '9999-99-99';
const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
const byDueDate = (a: Posting, b: Posting): number =>
  compare(a.dueDate ?? NEVER, b.dueDate ?? NEVER) || compare(a.postedOn, b.postedOn);

export const isPastDue = ({ dueDate }: Pick<Posting, 'dueDate'>, today: string): boolean =>
  dueDate !== null && dueDate < today;

class Allocator {
  private readonly open: OwedTree;
  /** Those that still owe, earliest due last. A ref can repeat. */
  private readonly byRef = new Map<string | null, Invoice[]>();
  private readonly credits: Payment[] = [];
  private oldestCredit = 0;

  constructor(private readonly invoices: Invoice[]) {
    this.open = new OwedTree(invoices.length);
    for (const invoice of [...invoices].reverse()) {
      const named = this.byRef.get(invoice.entry.ref) ?? [];
      named.push(invoice);
      this.byRef.set(invoice.entry.ref, named);
    }
  }

  postInvoice(invoice: Invoice): void {
    invoice.isPosted = true;
    this.open.set(invoice.place, invoice.owed);
    for (let payment; invoice.owed > 0n && (payment = this.credits[this.oldestCredit]);) {
      this.pay(payment, invoice);
      if (payment.credit === 0n) this.oldestCredit++;
    }
  }

  postPayment(payment: Payment): void {
    const named = this.byRef.get(payment.entry.invoiceRef) ?? [];
    for (let invoice; payment.credit > 0n && (invoice = named.at(-1));) {
      if (invoice.owed > 0n) this.pay(payment, invoice);
      else named.pop();
    }
    const instalmentOf = payment.allocations.length === 0 && this.invoiceForInstalment(payment);
    if (instalmentOf) this.pay(payment, instalmentOf);
    for (let invoice; payment.credit > 0n && (invoice = this.invoices[this.open.firstOwing(1n)]);) {
      this.pay(payment, invoice);
    }
    if (payment.credit > 0n) this.credits.push(payment);
  }

  /**
   * A payment that would clear all that is overdue, leave another invoice part-paid, and yet fit whole in one invoice
   * is read as an instalment on that one.
   */
  private invoiceForInstalment({ entry, credit }: Payment): Invoice | undefined {
    const partPaid = this.invoices[this.open.leftPartPaid(credit)];
    if (!partPaid || isPastDue(partPaid.entry, entry.postedOn)) return undefined;
    return this.invoices[this.open.firstOwing(credit)];
  }

  private pay(payment: Payment, invoice: Invoice): void {
    const amount = payment.credit < invoice.owed ? payment.credit : invoice.owed;
    payment.credit -= amount;
    invoice.owed -= amount;
    payment.allocations.push({ invoice: invoice.entry, amount });
    if (invoice.isPosted) this.open.set(invoice.place, invoice.owed);
  }
}

/** Works out where each payment of one link's ledger went. Payments of one day count in the order given. */
export function allocate(entries: readonly Posting[]): Account {
  const reversedBy = new Map(entries.flatMap(({ id, reversesId }) => (reversesId ? [[reversesId, id] as const] : [])));
  const standing = entries.filter(({ id, reversesId }) => !reversesId && !reversedBy.has(id));
  const invoices = standing
    .filter((entry) => effectOf(entry) > 0n)
    .sort(byDueDate)
    .map((entry, place): Invoice => ({ entry, owed: effectOf(entry), place, isPosted: false }));
  const payments = standing
    .filter((entry) => effectOf(entry) < 0n)
    .map((entry): Payment => ({ entry, credit: -effectOf(entry), allocations: [] }));

  const allocator = new Allocator(invoices);
  // The sort is stable, so a day's invoices stay before its payments.
  for (const step of [...invoices, ...payments].sort((a, b) => compare(a.entry.postedOn, b.entry.postedOn))) {
    if ('owed' in step) allocator.postInvoice(step);
    else allocator.postPayment(step);
  }
  return {
    invoices: new Map(invoices.map((invoice) => [invoice.entry.id, invoice])),
    payments: new Map(payments.map((payment) => [payment.entry.id, payment])),
    reversedBy,
  };
}
