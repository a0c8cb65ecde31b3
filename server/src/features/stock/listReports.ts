import type { Page, PageQuery } from '@sro/domain/fields';
import type { ReviewQueue, ReviewQueueQuery, StockReportQuery, StockReportSummary } from '@sro/domain/stock/schemas';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { later } from '../../platform/later';
import { organizations } from '../../schema/organizations';
import { programs } from '../../schema/programs';
import { hasPhotos, isWaiting, stockReports } from '../../schema/stock';

type Names = Pick<StockReportSummary, 'supplierName' | 'outletName' | 'programTitle'>;

const supplier = alias(organizations, 'supplier');
const outlet = alias(organizations, 'outlet');

export const isOwnReport = (caller: Member): SQL => isPartyTo(stockReports, caller);

export const isRecent = (now: Date): SQL => gt(stockReports.submittedAt, later(now, { days: -7 }));

function viewOf(
  { report, ...names }: { report: typeof stockReports.$inferSelect } & Names,
  caller: Member,
): StockReportSummary {
  const { arrival: _arrival, countedOn: _countedOn, photoDigests: _photoDigests, verdicts, ...shown } = report;
  return {
    ...shown,
    ...names,
    late: report.submittedAt > later(report.countedAt, { days: 1 }),
    reason: verdicts.at(-1)?.reason ?? null,
    // The first sender may be another outlet.
    repeatedPhotos: caller.side === 'supplier' ? report.repeatedPhotos : [],
  };
}

/** The latest count first, or as a queue in the order of arrival. */
export function pageOfReports(
  { db, caller }: Context,
  page: PageQuery,
  where: SQL | undefined,
  { asQueue = false } = {},
): Promise<Page<StockReportSummary>> {
  const select = db
    .select({
      report: stockReports,
      supplierName: supplier.name,
      outletName: outlet.name,
      programTitle: programs.title,
    })
    .from(stockReports)
    .innerJoin(supplier, eq(supplier.id, stockReports.supplierId))
    .innerJoin(outlet, eq(outlet.id, stockReports.outletId))
    .leftJoin(programs, eq(programs.id, stockReports.programId));
  return paginate(select, page, {
    where: and(isOwnReport(caller), where),
    by: asQueue ? [stockReports.arrival] : [stockReports.countedAt, stockReports.arrival],
    key: ({ report }) => (asQueue ? [report.arrival] : [report.countedAt, report.arrival]),
    direction: asQueue ? 'asc' : 'desc',
    view: (row) => viewOf(row, caller),
  });
}

export function listReports(ctx: Context, query: StockReportQuery): Promise<Page<StockReportSummary>> {
  const { supplierId, outletId, programId, displayStatus } = query;
  const where = and(
    supplierId ? eq(stockReports.supplierId, supplierId) : undefined,
    outletId ? eq(stockReports.outletId, outletId) : undefined,
    programId ? eq(stockReports.programId, programId) : undefined,
    query.recent ? isRecent(ctx.now) : undefined,
    displayStatus && and(eq(stockReports.displayStatus, displayStatus), hasPhotos),
  );
  return pageOfReports(ctx, query, where);
}

export async function listReviewQueue(ctx: Context, query: ReviewQueueQuery): Promise<ReviewQueue> {
  const where = and(isWaiting, query.programId ? eq(stockReports.programId, query.programId) : undefined);
  const page = await pageOfReports(ctx, query, where, { asQueue: true });
  return { ...page, total: await ctx.db.$count(stockReports, and(isOwnReport(ctx.caller), where)) };
}
