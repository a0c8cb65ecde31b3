import { isFeedKind } from '@sro/domain/feed/eventTypes';
import type { Context } from '../../platform/context';
import type { LoggedChange } from '../changes/followChanges';
import { readers } from './readers';

type Change = Pick<LoggedChange, 'kind' | 'recordId'>;

/** Reads the records that some changes name, with one reading a kind. Gives the way from a change to its record. */
export async function readRecords(ctx: Context, changes: Change[]): Promise<(change: Change) => object | undefined> {
  const records = new Map<string, object>();
  for (const kind of [...new Set(changes.map((change) => change.kind))].filter(isFeedKind)) {
    const ids = new Set(changes.filter((change) => change.kind === kind).map((change) => change.recordId));
    for (const record of await readers[kind](ctx, [...ids])) records.set(`${kind} ${record.id}`, record);
  }
  return ({ kind, recordId }) => records.get(`${kind} ${recordId}`);
}
