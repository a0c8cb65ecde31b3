import type { Compliance, ComplianceQuery, DisplayState } from '@sro/domain/stock/statusSchemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { programs, registrations } from '../../schema/programs';
import { matchesOutlet } from '../links/matchesOutlet';
import { displayRecord } from '../stock/displays';
import { pageOfOutlets } from './pageOfOutlets';

/** An outlet whose link has ended stays listed, as it may still be owed its reward. */
export async function readCompliance(ctx: Context, programId: string, query: ComplianceQuery): Promise<Compliance> {
  const { db, caller } = ctx;
  const isOwn = and(eq(programs.id, programId), eq(programs.supplierId, caller.orgId), eq(programs.type, 'display'));
  found(await db.select({ id: programs.id }).from(programs).where(isOwn));
  const approved = await db
    .select({
      outletId: organizations.id,
      outletName: organizations.name,
      externalId: links.externalId,
      record: displayRecord,
    })
    .from(registrations)
    .innerJoin(organizations, eq(organizations.id, registrations.outletId))
    .leftJoin(links, and(eq(links.outletId, registrations.outletId), eq(links.supplierId, registrations.supplierId)))
    .where(
      and(
        eq(registrations.programId, programId),
        eq(registrations.status, 'approved'),
        await matchesOutlet(ctx, query.q),
      ),
    );

  const rows = approved.map(({ record, ...outlet }) => ({ ...outlet, ...record }));
  const counts: Record<DisplayState, number> = { compliant: 0, non_compliant: 0, waiting: 0, silent: 0 };
  for (const { state } of rows) counts[state] += 1;
  const wanted = rows.filter(({ state }) => !query.state || state === query.state);
  return { ...pageOfOutlets(wanted, query, { direction: 'asc' }), counts };
}
