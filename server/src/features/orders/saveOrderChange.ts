import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { statement, type Marks } from '../../platform/database/statement';
import type { changes } from '../../schema/changes';
import type { OrderRow } from './orderViews';

const save = statement('save_order_change', (db, { change }: Marks<{ change: string }>) => {
  const saved = db.$with('saved', { id: sql`id`.as('id') }).as(sql`
    update orders set version = next.version, status = next.status, external_id = next."externalId",
      subtotal = next.subtotal, discount = next.discount, total = next.total, lines = next.lines, events = next.events,
      delivered_at = next."deliveredAt", updated_at = next."updatedAt"
    from json_to_record(${change}) as next (id uuid, version integer, status text, "externalId" text, subtotal numeric,
      discount numeric, total numeric, lines json, events jsonb, "deliveredAt" timestamptz, "updatedAt" timestamptz,
      "byUser" uuid, "byOrgId" uuid, notice jsonb, edits jsonb)
    where orders.id = next.id and orders.version = next.version - 1
    returning orders.id, supplier_id, outlet_id, "byUser", "byOrgId", notice, edits, updated_at`);
  const logged = db.$with('logged', {}).as(sql`
    insert into changes (kind, action, record_id, supplier_id, outlet_id, by_user, by_org_id, notice, edits, at)
    select 'order', 'updated', * from saved`);
  return { query: db.with(saved, logged).select().from(saved) };
});

/** Writes an order's next version and logs it, in one statement. False where another writer made that version first. */
export async function saveOrderChange(
  { db, caller }: Context,
  next: OrderRow,
  entry: Pick<typeof changes.$inferSelect, 'notice' | 'edits'>,
): Promise<boolean> {
  const change = JSON.stringify({ ...next, ...entry, byUser: caller.userId, byOrgId: caller.orgId });
  return (await save(db, { change })).length > 0;
}
