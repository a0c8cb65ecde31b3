import type { ImportKind } from '@sro/domain/imports/importFields';
import { NewLink } from '@sro/domain/links/schemas';
import type { Context } from '../../platform/context';
import { inParts } from '../../platform/inParts';
import type { UpsertResult } from '../../platform/upsertBatch';
import { linkWriter } from '../links/linkWriter';
import { productWriter } from '../products/productWriter';
import { importEntries } from './importEntries';
import type { FileRecord } from './readRecords';

/** Writes records through the code of their batch call, and gives the results a part at a time. */
export type Importer = (
  ctx: Context,
  records: FileRecord[],
  dryRun?: boolean,
) => AsyncIterable<[FileRecord[], UpsertResult[]]>;

export const importers: Record<ImportKind, Importer> = {
  async *products(ctx, records, dryRun) {
    const write = productWriter(ctx, dryRun);
    for await (const part of inParts(records)) yield [part, await write(part.map(({ values }) => values))];
  },
  async *outlets(ctx, records, dryRun) {
    const write = linkWriter(ctx, NewLink, dryRun);
    for await (const part of inParts(records)) {
      yield [part, await write(part.map(({ values: { linkId, ...values } }) => ({ ...values, id: linkId })))];
    }
  },
  ledger: importEntries,
};
