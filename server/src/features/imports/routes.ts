import type { Area } from '@sro/domain/apiKeys/scopes';
import { IdParams } from '@sro/domain/fields';
import { importKinds, type ImportKind } from '@sro/domain/imports/importFields';
import {
  ImportOptions,
  ImportProgress,
  ImportResult,
  LedgerExportQuery,
  RecordsExportQuery,
} from '@sro/domain/imports/schemas';
import { limits } from '@sro/domain/limits';
import { exportTable } from '../../platform/exportTable';
import { member } from '../../platform/http/access';
import { readSentForm } from '../../platform/http/readSentForm';
import { route, type Route } from '../../platform/http/route';
import { readInput } from '../../platform/Refusal';
import { ledgerTable, outletTable, productTable } from './exportedTables';
import { readProgress } from './progress';
import { runImport } from './runImport';

const areas: Record<ImportKind, Area> = { products: 'products', outlets: 'links', ledger: 'ledger' };

const importRoute = (kind: ImportKind): Route =>
  route({
    method: 'POST',
    url: `/imports/${kind}`,
    summary: `Import ${kind === 'ledger' ? 'ledger entries' : kind} from a CSV or XLSX file, or preview that with dryRun`,
    access: member({ area: areas[kind], side: 'supplier', adminOnly: kind !== 'products', keysToo: true }),
    multipart: ImportOptions,
    response: ImportResult,
    errors: [
      'bad-request',
      'invalid',
      'too-large',
      'unpacks-too-large',
      'too-many-rows',
      'too-many-columns',
      'not-a-spreadsheet',
      'empty-file',
      'broken-quotes',
      'choose-encoding',
      'choose-sheet',
      'choose-columns',
      'choose-decimal-separator',
      'choose-date-order',
    ],
    conflicts: {
      products_sku: 'sku-taken',
      products_external_id: 'external-id-taken',
      links_external_id: 'external-id-taken',
    },
    async handle(ctx, { request }) {
      const { file, fields } = await readSentForm(request, limits.importBytes);
      // An option in the address counts too: a `dryRun` that went unnoticed there would write.
      return runImport(ctx, kind, readInput(ImportOptions, { ...(request.query as object), ...fields }), file);
    },
  });

const exportOf = (
  kind: ImportKind,
): Pick<Route, 'method' | 'url' | 'file' | 'errors'> & { access: ReturnType<typeof member> } => ({
  method: 'GET',
  url: `/exports/${kind}`,
  access: member({ area: areas[kind], side: 'supplier' }),
  file: 'spreadsheet',
  errors: ['export-too-large'],
});

export const importRoutes: Route[] = [
  ...importKinds.map(importRoute),
  route({
    method: 'GET',
    url: '/imports/:id',
    summary: 'See how far the import with this progressId is, once its file has been read',
    access: member({ area: 'any', side: 'supplier' }),
    params: IdParams,
    response: ImportProgress,
    handle: (ctx, { params }) => readProgress(ctx, params.id),
  }),
  route({
    ...exportOf('products'),
    summary: 'Download your products as CSV or XLSX, in a form that imports back',
    query: RecordsExportQuery,
    handle: async (ctx, { query, reply }) => exportTable(reply, query.format, await productTable(ctx)),
  }),
  route({
    ...exportOf('outlets'),
    summary: 'Download your outlets with their invite codes, in a form that imports back',
    query: RecordsExportQuery,
    handle: async (ctx, { query, reply }) => exportTable(reply, query.format, await outletTable(ctx)),
  }),
  route({
    ...exportOf('ledger'),
    summary: 'Download your ledger entries, oldest first, in a form that imports back',
    query: LedgerExportQuery,
    handle: async (ctx, { query, reply }) => exportTable(reply, query.format, await ledgerTable(ctx, query)),
  }),
];
