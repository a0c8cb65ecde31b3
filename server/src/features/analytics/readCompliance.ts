import type { Compliance, ComplianceQuery, DisplayState } from '@sro/domain/stock/statusSchemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { programs, registrations } from '../../schema/programs';
import { matchesOutlet } from '../links/matchesOutlet';
import { displayRecord, displayState } from '../stock/displays';
import { fillPage, pageOfOutlets } from './pageOfOutlets';

const named = { outletId: organizations.id, outletName: organizations.name };

async function readApproved<Row>(
  { db }: Context,
  programId: string,
  row: SQL<Row>,
  where: SQL | undefined,
): Promise<Row[]> {
  const rows = await db
    .select({ row })
    .from(registrations)
    .innerJoin(organizations, eq(organizations.id, registrations.outletId))
    .leftJoin(links, and(eq(links.outletId, registrations.outletId), eq(links.supplierId, registrations.supplierId)))
    .where(and(eq(registrations.programId, programId), eq(registrations.status, 'approved'), where));
  return rows.map((one) => one.row as Row);
}

/** An outlet whose link has ended stays listed, as it may still be owed its reward. */
export async function readCompliance(ctx: Context, programId: string, query: ComplianceQuery): Promise<Compliance> {
  const { db, caller } = ctx;
  const isOwn = and(eq(programs.id, programId), eq(programs.supplierId, caller.orgId), eq(programs.type, 'display'));
  found(await db.select({ id: programs.id }).from(programs).where(isOwn));
  const rows = await readApproved(
    ctx,
    programId,
    asJson({ ...named, state: displayState }),
    await matchesOutlet(ctx, query.q),
  );
  const counts: Record<DisplayState, number> = { compliant: 0, non_compliant: 0, waiting: 0, silent: 0 };
  for (const { state } of rows) counts[state] += 1;
  const wanted = rows.filter(({ state }) => !query.state || state === query.state);
  const page = await fillPage(pageOfOutlets(wanted, query, { direction: 'asc' }), async (outletIds) => {
    const full = asJson({ ...named, externalId: links.externalId, record: displayRecord });
    const shown = await readApproved(ctx, programId, full, isAnyOf(registrations.outletId, outletIds));
    return shown.map(({ record, ...outlet }) => ({ ...outlet, ...record }));
  });
  return { ...page, counts };
}
