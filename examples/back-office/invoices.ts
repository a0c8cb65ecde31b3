import { api, inBatches } from './api';
import { saveBooks, type Books, type Invoice } from './books';

const TERMS_MS = 30 * 24 * 60 * 60 * 1000;

/** Invoices each delivered order once. The invoice is saved before it is sent, so a repeat has the same content. */
export function raiseInvoices(books: Books): void {
  const linkIds = new Map(Object.values(books.copy.links).map(({ outletId, id }) => [outletId, id]));
  const raised = Object.values(books.copy.orders).flatMap(({ id, number, outletId, total, deliveredAt }): Invoice[] => {
    const externalId = `invoice-${id}`;
    const linkId = linkIds.get(outletId);
    if (!deliveredAt || !linkId || Number(total) === 0 || externalId in books.invoices) return [];
    const dueDate = new Date(Date.parse(deliveredAt) + TERMS_MS).toISOString().slice(0, 10);
    return [
      { externalId, linkId, kind: 'invoice', ref: `INV-${number}`, amount: total, postedAt: deliveredAt, dueDate },
    ];
  });
  for (const invoice of raised) books.invoices[invoice.externalId] = invoice;
  if (raised.length > 0) saveBooks(books);
}

/** An invoice counts as posted once the feed shows it, which covers a lost answer and a restored server alike. */
export async function postInvoices({ copy, invoices }: Books): Promise<void> {
  const posted = new Set(Object.values(copy.entries).map(({ externalId }) => externalId));
  const waiting = Object.values(invoices).filter(({ externalId }) => !posted.has(externalId));
  await inBatches('Invoices', waiting, (body) => api.POST('/ledger/batch', { body }));
}
