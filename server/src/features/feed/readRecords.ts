import { isFeedKind } from '@sro/domain/feed/eventTypes';
import type { Context } from '../../platform/context';
import type { JsonText } from '../../platform/http/JsonText';
import type { LoggedChange } from '../changes/followChanges';
import { readers } from './readers';

type Change = Pick<LoggedChange, 'kind' | 'recordId'>;

/** Reads the records that some changes name, with one reading a kind. Gives the way from a change to its record. */
export async function readRecords(
  ctx: Context,
  changes: Change[],
): Promise<(change: Change) => JsonText<object> | undefined> {
  const records = new Map<string, JsonText<object>>();
  for (const kind of [...new Set(changes.map((change) => change.kind))].filter(isFeedKind)) {
    const ids = new Set(changes.filter((change) => change.kind === kind).map((change) => change.recordId));
    for (const [id, record] of await readers[kind](ctx, [...ids])) records.set(`${kind} ${id}`, record);
  }
  return ({ kind, recordId }) => records.get(`${kind} ${recordId}`);
}
