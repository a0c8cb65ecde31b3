import type { Page } from '@sro/domain/fields';
import type { Program, ProgramQuery } from '@sro/domain/programs/schemas';
import { and, eq, inArray, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { programs, registrations } from '../../schema/programs';
import { progressQty, viewRegistration } from './registrationViews';

/** An outlet sees no drafts. Once its link has ended, it keeps only the programs that it registered for. */
function isVisibleTo({ side, orgId }: Member): SQL | undefined {
  if (side === 'supplier') return eq(programs.supplierId, orgId);
  const isOpenOrJoined = or(eq(links.status, 'active'), isNotNull(registrations.id));
  return and(eq(links.outletId, orgId), ne(programs.status, 'draft'), isOpenOrJoined);
}

const registered = alias(organizations, 'registered');

function pageOfPrograms({ db, caller }: Context, page: ProgramQuery, where: SQL | undefined): Promise<Page<Program>> {
  const outletId = (caller.side === 'supplier' && page.outletId) || caller.orgId;
  const select = db
    .select({
      program: programs,
      supplierName: organizations.name,
      timeZone: sql<string>`${organizations.timeZone}`,
      own: registrations,
      outletName: registered.name,
      progress: progressQty,
    })
    .from(programs)
    .innerJoin(organizations, eq(organizations.id, programs.supplierId))
    .leftJoin(links, and(eq(links.outletId, caller.orgId), eq(links.supplierId, programs.supplierId)))
    .leftJoin(registrations, and(eq(registrations.outletId, outletId), eq(registrations.programId, programs.id)))
    .leftJoin(registered, eq(registered.id, registrations.outletId));
  return paginate(select, page, {
    where: and(isVisibleTo(caller), where),
    by: [programs.createdAt, programs.id],
    key: ({ program }) => [program.createdAt, program.id],
    direction: 'desc',
    view: ({ program, own, outletName, progress, ...supplier }) => ({
      ...program,
      ...supplier,
      registration: own && viewRegistration(own, { outletName: outletName ?? '', progressQty: progress }),
    }),
  });
}

export async function readProgram(ctx: Context, id: string): Promise<Program> {
  return found((await pageOfPrograms(ctx, { limit: 1 }, eq(programs.id, id))).items);
}

export function listPrograms(ctx: Context, query: ProgramQuery): Promise<Page<Program>> {
  const { supplierId, status } = query;
  const where = and(
    supplierId ? eq(programs.supplierId, supplierId) : undefined,
    status && eq(programs.status, status),
  );
  return pageOfPrograms(ctx, query, where);
}

export async function readPrograms(ctx: Context, ids: string[]): Promise<Program[]> {
  return (await pageOfPrograms(ctx, { limit: ids.length }, inArray(programs.id, ids))).items;
}
