import { countStatusOf } from '@sro/domain/stock/countStatus';
import type { StockStatus, StockStatuses } from '@sro/domain/stock/statusSchemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { countFacts } from './countFacts';
import { listDisplays } from './displays';
import { readSchedule } from './settings';

/** For each supplier that the calling outlet is actively linked to, by name. */
export async function listStatuses(ctx: Context): Promise<StockStatuses> {
  const outletId = ctx.caller.orgId;
  const rows = await ctx.db
    .select({
      supplierId: links.supplierId,
      supplierName: organizations.name,
      logoUrl: organizations.logoUrl,
      ...countFacts,
    })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, links.supplierId))
    .where(and(eq(links.outletId, outletId), eq(links.status, 'active')))
    .orderBy(organizations.searchText, organizations.id);
  const items: StockStatus[] = [];
  for (const row of rows) {
    const schedule = await readSchedule(ctx, row.supplierId);
    const { today: _today, ...settings } = schedule;
    const displays = await listDisplays(ctx, { supplierId: row.supplierId, outletId }, schedule);
    items.push({
      ...row,
      ...settings,
      ...countStatusOf(row, schedule),
      displays: displays.filter(({ running }) => running),
    });
  }
  return { items };
}
