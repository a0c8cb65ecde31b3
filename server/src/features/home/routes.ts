import { HomeCounts } from '@sro/domain/home/schemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { registrations } from '../../schema/programs';
import { stockReports } from '../../schema/stock';
import { isOwnReport, isRecent } from '../stock/listReports';

async function countForHome({ db, caller, now }: Context): Promise<HomeCounts> {
  const isPending = and(eq(registrations.supplierId, caller.orgId), eq(registrations.status, 'pending'));
  return {
    pendingRegistrations: await db.$count(registrations, isPending),
    recentStockReports: await db.$count(stockReports, and(isOwnReport(caller), isRecent(now))),
  };
}

export const homeRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/home/counts',
    summary: 'Count pending registrations, and the stock reports of the last 7 days',
    access: member({ side: 'supplier' }),
    response: HomeCounts,
    handle: countForHome,
  }),
];
