import type { Review, StockReport } from '@sro/domain/stock/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { found, Refusal } from '../../platform/Refusal';
import { stockReports } from '../../schema/stock';
import { isOwnReport } from './listReports';
import { readReport } from './readReport';

/** A verdict joins the report's history. The one that already stands, sent again, changes nothing. */
export function reviewReport(outer: Context, id: string, review: Review): Promise<StockReport> {
  const { displayStatus } = review;
  const reason = review.reason?.length ? review.reason : null;
  return inTransaction(outer, async (ctx) => {
    const { db, caller, now } = ctx;
    const isWanted = and(eq(stockReports.id, id), isOwnReport(caller));
    const report = found(await db.select().from(stockReports).where(isWanted).for('no key update'));
    if (report.photoUrls.length === 0) throw new Refusal('nothing-to-review');

    const standing = report.verdicts.at(-1);
    if (standing?.displayStatus !== displayStatus || standing.reason !== reason) {
      const verdicts = [...report.verdicts, { displayStatus, reason, byName: caller.name, at: now.toISOString() }];
      await db.update(stockReports).set({ displayStatus, verdicts }).where(isWanted);
      const { supplierId, outletId } = report;
      const notice = { displayStatus, supplierName: caller.organization.name, ...(reason && { reason }) };
      await logChange(ctx, { kind: 'stockReport', action: 'updated', recordId: id, supplierId, outletId, notice });
    }
    return readReport(ctx, id);
  });
}
