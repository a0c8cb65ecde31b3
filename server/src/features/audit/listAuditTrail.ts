import { auditedKinds, type AuditEntry, type AuditQuery } from '@sro/domain/audit/schemas';
import type { Page } from '@sro/domain/fields';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { users } from '../../schema/accounts';
import { apiKeys } from '../../schema/apiKeys';
import { actorIdOf, changes } from '../../schema/changes';
import { organizations } from '../../schema/organizations';
import type { LoggedChange } from '../changes/followChanges';
import { changeId } from '../feed/changeId';
import { numberOwnChanges } from '../feed/readEntries';
import { readLabels } from './readLabels';

type Row = { change: LoggedChange } & Record<'personName' | 'keyName' | 'orgName', string | null>;

/** The other side's work is put down to its business, since its people are not the supplier's to list. */
function actorOf({ change: { byUser, byOrgId, supplierId }, personName, keyName, orgName }: Row): AuditEntry['by'] {
  if (byOrgId && byOrgId !== supplierId) return { kind: 'outlet', id: byOrgId, name: orgName };
  if (!byUser) return null;
  return keyName ? { kind: 'key', id: byUser, name: keyName } : { kind: 'person', id: byUser, name: personName };
}

export async function listAuditTrail(ctx: Context, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { kind, recordId, byId } = query;
  const supplierId = ctx.caller.orgId;
  await numberOwnChanges(ctx);
  const select = ctx.db
    .select({ change: changes, personName: users.name, keyName: apiKeys.name, orgName: organizations.name })
    .from(changes)
    .leftJoin(users, eq(users.id, changes.byUser))
    .leftJoin(apiKeys, eq(apiKeys.id, changes.byUser))
    .leftJoin(organizations, eq(organizations.id, changes.byOrgId));
  const { items, nextCursor } = await paginate(select, query, {
    where: and(
      eq(changes.supplierId, supplierId),
      isNotNull(changes.position),
      inArray(changes.kind, kind ? [kind] : auditedKinds),
      recordId ? eq(changes.recordId, recordId) : undefined,
      byId ? eq(actorIdOf(changes), byId) : undefined,
    ),
    by: [changes.position],
    key: ({ change }) => [change.position ?? 0],
    direction: 'desc',
    view: (row) => ({ ...row.change, by: actorOf(row) }),
  });
  const labelOf = await readLabels(ctx, items);
  return {
    items: items.map((row) => ({
      id: changeId(row),
      at: row.at,
      kind: row.kind as AuditEntry['kind'],
      action: row.action,
      recordId: row.recordId,
      label: labelOf(row),
      status: row.kind === 'order' ? ((row.notice?.status ?? null) as AuditEntry['status']) : null,
      changes: row.edits ?? [],
      by: row.by,
    })),
    nextCursor,
  };
}
