import { inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { users } from '../../schema/accounts';
import { apiKeys } from '../../schema/apiKeys';
import { invites } from '../../schema/members';
import { organizations } from '../../schema/organizations';
import { webhooks } from '../../schema/webhooks';
import type { LoggedChange } from '../changes/followChanges';
import { readRecords } from '../feed/readRecords';

/** The fields that name a record of the feed, the most telling first. */
const NAMING_FIELDS = ['number', 'name', 'title', 'subject', 'ref', 'outletName', 'externalId'];

/** What names the records that the feed does not carry. */
const namedElsewhere: Partial<Record<LoggedChange['kind'], [PgTable & { id: PgColumn }, PgColumn]>> = {
  organization: [organizations, organizations.name],
  member: [users, users.name],
  invite: [invites, invites.identifier],
  apiKey: [apiKeys, apiKeys.name],
  webhook: [webhooks, webhooks.url],
};

/** Gives the way from each of these changes to what its record is called now. */
export async function readLabels(ctx: Context, rows: LoggedChange[]): Promise<(row: LoggedChange) => string | null> {
  const recordOf = await readRecords(ctx, rows);
  const names = new Map<string, unknown>();
  for (const [kind, [table, name]] of Object.entries(namedElsewhere)) {
    const ids = rows.filter((row) => row.kind === kind).map((row) => row.recordId);
    if (ids.length === 0) continue;
    const named = await ctx.db.select({ id: table.id, name }).from(table).where(inArray(table.id, ids));
    for (const row of named) names.set(`${kind} ${String(row.id)}`, row.name);
  }
  return (row) => {
    const record = recordOf(row)?.parse() as Record<string, unknown> | undefined;
    const label =
      NAMING_FIELDS.map((field) => record?.[field]).find(Boolean) ?? names.get(`${row.kind} ${row.recordId}`);
    return label ? String(label) : null;
  };
}
