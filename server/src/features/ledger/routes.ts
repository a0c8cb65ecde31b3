import { Batch, BatchResult } from '@sro/domain/batches';
import { IdParams, pageOf } from '@sro/domain/fields';
import {
  Balance,
  BalanceQuery,
  LedgerEntry,
  LedgerPage,
  LedgerQuery,
  NewLedgerEntry,
} from '@sro/domain/ledger/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { listBalances } from './listBalances';
import { postEntries, postEntry } from './postEntries';
import { readEntry } from './readEntries';
import { readLedger } from './readLedger';

const reader = member({ area: 'ledger' });
const bookkeeper = member({ area: 'ledger', side: 'supplier', adminOnly: true, keysToo: true });

export const ledgerRoutes: Route[] = [
  creationRoute({
    url: '/ledger',
    summary: 'Post an invoice, a payment or an adjustment, or reverse an entry',
    access: bookkeeper,
    body: NewLedgerEntry,
    response: LedgerEntry,
    errors: ['entry-differs', 'already-reversed'],
    handle: (ctx, { body }) => postEntry(ctx, body),
  }),
  route({
    method: 'POST',
    url: '/ledger/batch',
    summary: 'Post many entries. One sent before is known by its id, else its externalId, else its link, kind and ref',
    access: bookkeeper,
    body: Batch,
    batchItem: NewLedgerEntry,
    response: BatchResult,
    handle: (ctx, { body }) => postEntries(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/ledger',
    summary: 'List a ledger, newest first, with its balance, what is overdue and what each invoice still owes',
    access: reader,
    query: LedgerQuery,
    response: LedgerPage,
    errors: ['not-found'],
    handle: (ctx, { query }) => readLedger(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/ledger/balances',
    summary: 'List the balance and the overdue amount of each link, by name',
    access: reader,
    query: BalanceQuery,
    response: pageOf(Balance),
    handle: (ctx, { query }) => listBalances(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/ledger/:id',
    summary: 'Get a ledger entry',
    access: reader,
    params: IdParams,
    response: LedgerEntry,
    handle: (ctx, { params }) => readEntry(ctx, params.id),
  }),
];
