import { dateIn } from '@sro/domain/dates';
import { defaultStockSettings, type Schedule } from '@sro/domain/stock/countStatus';
import type { StockSettings, StockSettingsPatch } from '@sro/domain/stock/schemas';
import { eq, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { found } from '../../platform/Refusal';
import { organizations } from '../../schema/organizations';
import { stockSettings } from '../../schema/stock';

/** A supplier's settings, with its zone and its today. */
export async function readSchedule({ db, now }: Context, supplierId: string): Promise<Schedule & StockSettings> {
  const { countIntervalDays, coverDays } = stockSettings;
  const { timeZone, own } = found(
    await db
      .select({ timeZone: sql<string>`${organizations.timeZone}`, own: { countIntervalDays, coverDays } })
      .from(organizations)
      .leftJoin(stockSettings, eq(stockSettings.supplierId, organizations.id))
      .where(eq(organizations.id, supplierId)),
  );
  return { ...(own ?? defaultStockSettings), timeZone, today: dateIn(timeZone, now) };
}

export async function readSettings(ctx: Context): Promise<StockSettings> {
  const { countIntervalDays, coverDays } = await readSchedule(ctx, ctx.caller.orgId);
  return { countIntervalDays, coverDays };
}

export function updateSettings(outer: Context, patch: StockSettingsPatch): Promise<StockSettings> {
  const supplierId = outer.caller.orgId;
  return inTransaction(outer, async (ctx) => {
    await ctx.db
      .insert(stockSettings)
      .values({ ...defaultStockSettings, ...patch, supplierId })
      .onConflictDoUpdate({ target: stockSettings.supplierId, set: { ...patch, supplierId } });
    await logChange(ctx, {
      kind: 'stockSettings',
      action: 'updated',
      recordId: supplierId,
      supplierId,
      broadcast: true,
    });
    return readSettings(ctx);
  });
}
