import { dateIn } from '@sro/domain/dates';
import { limits } from '@sro/domain/limits';
import type { NewStockReport, StockReport } from '@sro/domain/stock/schemas';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { invalidField } from '../../platform/Refusal';
import { products } from '../../schema/products';
import { programs, registrations } from '../../schema/programs';
import { stockReports } from '../../schema/stock';
import { refreshLevels } from '../stockLevels/refreshLevels';
import { attachUploads } from '../uploads/attachUploads';
import { findRepeatedPhotos } from './findRepeatedPhotos';
import { readPair } from './readPair';
import { readReport } from './readReport';
import { readSchedule } from './settings';

/** A phone's clock may be ahead, so a future time becomes the time of receipt. */
function timeOfCount(now: Date, sent: string | undefined): Date {
  const time = sent ? Math.min(Date.parse(sent), now.getTime()) : now.getTime();
  if (time < Date.parse(later(now, { days: -limits.countAgeDays }))) {
    throw invalidField('/countedAt', { rule: 'count-too-old', params: { days: limits.countAgeDays } });
  }
  return new Date(time);
}

/** An archived product passes: it is still on the shelf, and the count may have waited offline. */
async function checkProducts({ db }: Context, supplierId: string, productIds: string[]): Promise<void> {
  const isWanted = and(inArray(products.id, productIds), eq(products.supplierId, supplierId));
  const known = new Set((await db.select({ id: products.id }).from(products).where(isWanted)).map(({ id }) => id));
  const foreign = productIds.findIndex((id) => !known.has(id));
  if (foreign >= 0) throw invalidField(`/lines/${foreign}/productId`, { rule: 'unknown-record' });
}

async function checkProgram(ctx: Context, supplierId: string, programId: string, countedOn: string): Promise<void> {
  const [dates] = await ctx.db
    .select({ start: programs.start, end: programs.end })
    .from(programs)
    .innerJoin(registrations, eq(registrations.programId, programs.id))
    .where(
      and(
        eq(programs.id, programId),
        eq(programs.supplierId, supplierId),
        eq(programs.type, 'display'),
        ne(programs.status, 'draft'),
        eq(registrations.outletId, ctx.caller.orgId),
        eq(registrations.status, 'approved'),
      ),
    );
  if (!dates) throw invalidField('/programId', { rule: 'not-approved' });
  if (countedOn < dates.start || countedOn > dates.end) {
    throw invalidField('/countedAt', { rule: 'outside-program', params: dates });
  }
}

async function storeReport(ctx: Context, id: string, input: NewStockReport): Promise<void> {
  const { db, caller, now } = ctx;
  const { supplierId, programId, photoUrls, lines, note } = input;
  const pair = await readPair(ctx, { supplierId }, { lock: true });
  const { outletId } = pair;
  const countedAt = timeOfCount(now, input.countedAt);
  const countedOn = dateIn((await readSchedule(ctx, supplierId)).timeZone, countedAt);
  const productIds = lines.map(({ productId }) => productId);
  await checkProducts(ctx, supplierId, productIds);
  if (programId) await checkProgram(ctx, supplierId, programId, countedOn);
  const pointer = (index: number): string => `/photoUrls/${index}`;
  await attachUploads(ctx, { urls: photoUrls, purpose: 'shelf', orgId: outletId, sharedWith: supplierId, pointer });

  const distinctUrls = [...new Set(photoUrls)];
  await db.insert(stockReports).values({
    id,
    supplierId,
    outletId,
    programId,
    note,
    countedOn,
    countedAt: countedAt.toISOString(),
    submittedAt: now.toISOString(),
    byName: caller.name,
    lineCount: lines.length,
    photoUrls: distinctUrls,
    ...(await findRepeatedPhotos(db, supplierId, distinctUrls)),
  });
  await db.execute(sql`
    insert into stock_lines (report_id, supplier_id, outlet_id, counted_at, counted_on, arrival, product_id, qty)
    select r.id, r.supplier_id, r.outlet_id, r.counted_at, r.counted_on, r.arrival, line.*
    from stock_reports r, json_to_recordset(${JSON.stringify(lines)}) as line ("productId" uuid, "qtyOnHand" int)
    where r.id = ${id}`);
  await refreshLevels(db, pair, productIds);
  const notice = { outletName: caller.organization.name };
  await logChange(ctx, { kind: 'stockReport', action: 'created', recordId: id, supplierId, outletId, notice });
}

export function createReport(outer: Context, input: NewStockReport): Promise<Creation<StockReport>> {
  return createOnce(outer, {
    scope: `stock report ${outer.caller.orgId}`,
    input,
    create: (ctx, id) => storeReport(ctx, id, input),
    read: readReport,
  });
}
