import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate } from './allocate';
import { debtOf } from './debtOf';
import { effectOf } from './effectOf';
import { firstDayOf, standingsAfter, standingsOf } from './standings';

const day = (number) => `2026-03-${String(number).padStart(2, '0')}`;
const entry = (kind, id, amount, posted, fields = {}) => ({
  ...{ id, kind, amount: String(amount), ref: id, postedOn: day(posted) },
  ...{ dueDate: null, invoiceRef: null, reversesId: null, ...fields },
});
const invoice = (id, amount, posted, due) => entry('invoice', id, amount, posted, { dueDate: due ? day(due) : null });
const payment = (amount, posted, invoiceRef = null) => entry('payment', `P${posted}`, amount, posted, { invoiceRef });
const owedAfter = (...entries) =>
  Object.fromEntries([...allocate(entries).invoices].map(([id, { owed }]) => [id, Number(owed) / 100]));

const small = invoice('small', 200, 1, 5);
const large = invoice('large', 500, 1, 25);

test.each([
  ['no more than is overdue goes to the earliest due', payment(150, 10), { small: 50, large: 500 }],
  ['that clears invoices exactly does so', payment(200, 2), { small: 0, large: 500 }],
  ['that fits whole in a later invoice is an instalment on it', payment(300, 10), { small: 200, large: 200 }],
  ['that fits in no invoice goes to the earliest due', payment(600, 10), { small: 0, large: 100 }],
  ['that names an invoice settles that one first', payment(550, 10, 'large'), { small: 150, large: 0 }],
  ['that names an invoice is no instalment on another', payment(300, 10, 'small'), { small: 0, large: 400 }],
])('a payment %s', (_, paid, owed) => {
  expect(owedAfter(small, large, paid)).toEqual(owed);
  expect(owedAfter(paid, large, small)).toEqual(owed);
});

test('a payment is no instalment while it is within what was overdue on its date', () => {
  expect(owedAfter(small, large, payment(300, 26))).toEqual({ small: 0, large: 400 });
});

test('credit goes to later invoices, and an invoice with no due date is paid last and never overdue', () => {
  const entries = [payment(100, 1), invoice('open', 70, 2, null), invoice('dated', 60, 2, 9)];
  expect(owedAfter(...entries)).toEqual({ dated: 0, open: 30 });
  expect(debtOf(standingsOf(entries, 'USD'), day(31))).toEqual({ balance: 3000n, overdue: 0n });
});

test('a payment made ahead of the invoice that it names waits for it', () => {
  expect(owedAfter(small, payment(100, 2, 'later'), invoice('later', 100, 9, 20))).toEqual({ small: 200, later: 0 });
});

test('an adjustment acts as an invoice or a payment, and a reversal takes both entries out', () => {
  const reversal = entry('adjustment', 'undo', -200, 20, { reversesId: 'small' });
  const entries = [small, entry('adjustment', 'fee', 40, 2), entry('adjustment', 'refund', -15, 3), reversal];
  expect(owedAfter(...entries)).toEqual({ fee: 25 });
});

const days = fc.integer({ min: 1, max: 9 });
const refs = fc.constantFrom('A', 'B', 'C', 'D');
const drafts = fc.record({
  kind: fc.constantFrom('invoice', 'payment', 'adjustment', 'credit note'),
  amount: fc.oneof(
    fc.integer({ min: 1, max: 6 }),
    fc.integer({ min: 1, max: 999 }).map((cents) => (cents / 100).toFixed(2)),
  ),
  posted: days,
  dueDate: fc.option(days.map(day)),
  ref: refs,
  invoiceRef: fc.option(refs, { freq: 2 }),
  isReversed: fc.integer({ min: 0, max: 7 }).map((roll) => roll === 0),
});
const ledgers = fc.array(drafts, { maxLength: 40, size: 'max' }).map((list) =>
  list.flatMap(({ kind, amount, posted, isReversed, ...fields }, index) => {
    const [realKind, signed] = kind === 'credit note' ? ['adjustment', -amount] : [kind, amount];
    const undone = kind === 'payment' ? amount : -signed;
    const made = entry(realKind, `E${index}`, signed, posted, fields);
    return isReversed ? [made, entry('adjustment', `R${index}`, undone, 9, { reversesId: made.id })] : [made];
  }),
);
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0n);

test('whatever the ledger, the allocation adds up', () => {
  const property = fc.property(ledgers, days, (entries, today) => {
    const account = allocate(entries);
    const [invoices, payments] = [[...account.invoices.values()], [...account.payments.values()]];
    const allocations = payments.flatMap((paid) => paid.allocations);
    for (const { entry: billed, owed } of invoices) {
      const received = allocations.filter((part) => part.invoice === billed).map((part) => part.amount);
      expect(owed + total(received)).toBe(effectOf(billed));
    }
    for (const paid of payments) {
      expect(paid.credit + total(paid.allocations.map((part) => part.amount))).toBe(-effectOf(paid.entry));
    }
    const [owed, credit] = [invoices.map((each) => each.owed), payments.map((each) => each.credit)];
    expect([...owed, ...credit].every((amount) => amount >= 0n)).toBe(true);
    expect(allocations.every(({ amount }) => amount > 0n)).toBe(true);
    expect(total(owed) * total(credit), 'credit lies idle beside an open invoice').toBe(0n);

    const { balance, overdue } = debtOf(standingsOf(entries, 'USD'), day(today));
    expect(balance).toBe(total(entries.map(effectOf)));
    expect(overdue).toBeLessThanOrEqual(total(owed));
  });
  fc.assert(property, { seed: 9, numRuns: 300 });
});

test('entries that are settled without the history end where the whole ledger would put them', () => {
  const byId = (standings) => new Map(standings.map((standing) => [standing.entryId, standing]));
  let spared = 0;
  const property = fc.property(ledgers, ledgers, fc.integer({ min: 1, max: 3 }), (old, more, count) => {
    const added = more.slice(0, count).map((each) => ({
      ...each,
      id: `new ${each.id}`,
      reversesId: each.reversesId && `new ${each.reversesId}`,
      postedOn: day(Number(each.postedOn.slice(-2)) + 6),
    }));
    const before = byId(standingsOf(old, 'USD'));
    const near = old
      .flatMap((each) => (before.has(each.id) ? [{ ...before.get(each.id), ...each }] : []))
      .filter(
        ({ remaining, postedOn, invoiceRef }) =>
          remaining || postedOn >= firstDayOf(added) || added.some(({ ref }) => ref === invoiceRef),
      );
    const changed = standingsAfter(near, added, 'USD');
    if (!changed) return;
    spared++;
    expect(new Map([...before, ...byId(changed)])).toEqual(byId(standingsOf([...old, ...added], 'USD')));
  });
  fc.assert(property, { seed: 9, numRuns: 1000 });
  expect(spared).toBeGreaterThan(200);
});
