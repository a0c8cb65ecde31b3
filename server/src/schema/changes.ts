import type { FieldChange } from '@sro/domain/audit/schemas';
import type { ChangeAction, ChangeKind, Notice } from '@sro/domain/changes';
import { sql, type SQL } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uniqueIndex, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Who the supplier is told made a change: an outlet as a business, and its own people and keys one by one. */
export const actorIdOf = (t: Record<'byOrgId' | 'byUser' | 'supplierId', PgColumn>): SQL =>
  sql`(case when ${t.byOrgId} <> ${t.supplierId} then ${t.byOrgId} else ${t.byUser} end)`;

export const changes = pgTable(
  'changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Given after the commit, since ids are taken before it and a reader that follows them would skip rows. */
    position: bigint({ mode: 'number' }),
    kind: text().$type<ChangeKind>().notNull(),
    action: text().$type<ChangeAction>().notNull(),
    recordId: uuid().notNull(),
    /** Who may know: these two, and with `broadcast` every outlet that is actively linked to the supplier. */
    supplierId: uuid(),
    outletId: uuid(),
    broadcast: boolean().notNull().default(false),
    byUser: uuid(),
    byOrgId: uuid(),
    notice: jsonb().$type<Notice>(),
    /** For the supplier's audit trail alone. */
    edits: jsonb().$type<FieldChange[]>(),
    at: instant().notNull(),
  },
  (t) => [
    index('changes_unnumbered')
      .on(t.id)
      .where(sql`${t.position} is null`),
    index('changes_by_kind')
      .on(t.supplierId, t.kind, t.position)
      .where(sql`${t.position} is not null`),
    index('changes_by_record')
      .on(t.recordId)
      .where(sql`${t.position} is not null`),
    index('changes_by_actor')
      .on(actorIdOf(t), t.position)
      .where(sql`${t.position} is not null`),
    index('changes_by_supplier')
      .on(t.supplierId, t.position)
      .where(sql`${t.position} is not null`),
    // The news that badges count. A row enters these when it is numbered, so writing it costs no more.
    ...[t.supplierId, t.outletId].map((orgId, side) =>
      index(side === 0 ? 'changes_news_for_supplier' : 'changes_news_for_outlet')
        .on(orgId, t.kind, t.position)
        .where(sql`${t.position} is not null and ${t.notice} is not null and ${t.byOrgId} <> ${orgId}`),
    ),
    uniqueIndex('changes_position')
      .on(t.position)
      .where(sql`${t.position} is not null`),
  ],
);
