import { perServer } from '../../platform/context';
import { isOutage } from '../../platform/database/failures';
import type { Pool } from '../../platform/database/openDatabase';
import { together } from '../../platform/database/together';
import { orderSequenceOf } from '../../schema/orders';
import type { OrderRow } from './orderViews';

export type OrderDraft = Omit<OrderRow, 'number'> & {
  byUser: string;
  byOrgId: string;
  fingerprint: string | undefined;
};

const WRITE = `
  with draft as materialized (
    select *, nextval(sequence::regclass) as number from json_to_recordset($1) as draft (
      id uuid, "supplierId" uuid, "outletId" uuid, status text, subtotal numeric, discount numeric, total numeric,
      "orderedTotal" numeric, "lineCount" integer, "orderDate" date, "requestedDate" date, "createdAt" timestamptz,
      note text, lines json, events jsonb, "enteredBySupplier" boolean,
      "byUser" uuid, "byOrgId" uuid, fingerprint text, sequence text)
  ), placed as (
    insert into orders (id, supplier_id, outlet_id, number, status, subtotal, discount, total, ordered_total,
      line_count, order_date, requested_date, created_at, updated_at, note, lines, events, entered_by_supplier)
    select id, "supplierId", "outletId", number, status, subtotal, discount, total, "orderedTotal",
      "lineCount", "orderDate", "requestedDate", "createdAt", "createdAt", note, lines, events, "enteredBySupplier"
    from draft
  ), received as (
    insert into receipts (id, fingerprint) select id, fingerprint from draft where fingerprint is not null
  ), logged as (
    insert into changes (kind, action, record_id, supplier_id, outlet_id, by_user, by_org_id, notice, at)
    select 'order', 'created', id, "supplierId", "outletId", "byUser", "byOrgId",
      jsonb_build_object('number', number::text, 'status', status), "createdAt" from draft
  )
  select number from draft`;

async function write(pool: Pool, drafts: readonly OrderDraft[]): Promise<(number | Error)[]> {
  const values = [JSON.stringify(drafts.map((draft) => ({ ...draft, sequence: orderSequenceOf(draft.supplierId) })))];
  try {
    const { rows } = await pool.query<{ number: string }>({ name: 'write_orders', text: WRITE, values });
    return rows.map(({ number }) => Number(number));
  } catch (error) {
    // A statement whose connection was lost may have committed, and a second try would then be refused as a twin.
    if (drafts.length === 1 || isOutage(error)) return drafts.map(() => error as Error);
    // One order's fault must not fail those that only shared its statement.
    return (await Promise.all(drafts.map((draft) => write(pool, [draft])))).flat();
  }
}

/** The one write of placing an order: its row, its receipt and its change. Gives its number, after the commit. */
export const orderWriter = perServer(({ pool }) => together((drafts: readonly OrderDraft[]) => write(pool, drafts)));
