import type { ImportKind } from '@sro/domain/imports/importFields';
import type { ImportOptions, ImportResult } from '@sro/domain/imports/schemas';
import { limits } from '@sro/domain/limits';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/Refusal';
import type { UpsertResult } from '../../platform/upsertBatch';
import { findTable } from './findTable';
import { importers } from './importers';
import { startProgress } from './progress';
import { readRecords, type FileRecord } from './readRecords';

type Outcome = [FileRecord, UpsertResult];

const LABEL_FIELDS: Record<ImportKind, string[]> = {
  products: ['sku', 'name'],
  outlets: ['externalId', 'name'],
  ledger: ['ref', 'linkExternalId', 'outlet'],
};

/** Our own ids mean nothing to the person who checks a preview. */
const UNSHOWN = ['linkId', 'entryId', 'reversesId'];

const shorten = (value: unknown): string =>
  Array.from(String(value).slice(0, limits.name * 2))
    .slice(0, limits.name)
    .join('');

function report(kind: ImportKind, outcomes: Outcome[]): Omit<ImportResult, 'layout'> {
  const result: Omit<ImportResult, 'layout'> = {
    created: 0,
    updated: 0,
    unchanged: 0,
    failed: 0,
    errors: [],
    rows: [],
  };
  for (const [{ row, values }, { outcome, error, changes }] of outcomes.sort(([a], [b]) => a.row - b.row)) {
    if (++result[outcome] > limits.importListedRows || outcome === 'unchanged') continue;
    const naming = LABEL_FIELDS[kind];
    const label = shorten(
      naming
        .map((field) => values[field])
        .filter(Boolean)
        .join(' · '),
    );
    if (error) result.errors.push({ row, label, ...error });
    if (outcome === 'failed') continue;
    const read = Object.entries(values).flatMap(([field, to]) =>
      to && ![...naming, ...UNSHOWN].includes(field) ? [{ field, from: '', to }] : [],
    );
    const shown = (changes ?? read).map(({ field, from, to }) => ({
      field,
      from: shorten(from),
      to: shorten(to),
    }));
    result.rows.push({ row, label, outcome, changes: shown });
  }
  return result;
}

async function readFile(
  ctx: Context,
  kind: ImportKind,
  options: ImportOptions,
  bytes: Buffer,
): Promise<{ layout: ImportResult['layout']; records: FileRecord[] }> {
  const table = await findTable(bytes, kind, options);
  return {
    layout: table.layout,
    records: await readRecords(table, kind, ctx.caller.organization.currency ?? '', options),
  };
}

/**
 * Reads the whole file, and asks any question, before it writes. Rows then go in a few hundred to a transaction, so
 * that no lock is held for long. An import that is cut short is finished by sending the file again.
 */
export async function runImport(
  ctx: Context,
  kind: ImportKind,
  options: ImportOptions,
  bytes: Buffer,
): Promise<ImportResult> {
  const { layout, records } = await readFile(ctx, kind, options, bytes);
  const { problem: invalid } = new Refusal('invalid');
  const outcomes = records.flatMap((record): Outcome[] =>
    record.errors ? [[record, { outcome: 'failed', error: { ...invalid, errors: record.errors } }]] : [],
  );
  const { progressId, dryRun } = options;
  const total = records.length;

  const noteProgress = await startProgress(ctx, progressId, total);
  for await (const [part, results] of importers[kind](
    ctx,
    records.filter(({ errors }) => !errors),
    dryRun,
  )) {
    part.forEach((record, index) => outcomes.push([record, results[index] as UpsertResult]));
    await noteProgress(outcomes.length);
  }
  return { ...report(kind, outcomes), layout };
}
