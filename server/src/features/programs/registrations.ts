import { dateIn } from '@sro/domain/dates';
import type { Page, PageQuery } from '@sro/domain/fields';
import { isRunning } from '@sro/domain/programs/discounts';
import type { ProgramRegistration, RegistrationPatch, RegistrationQuery } from '@sro/domain/programs/schemas';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { found, Refusal } from '../../platform/Refusal';
import { organizations } from '../../schema/organizations';
import { programs, registrations } from '../../schema/programs';
import { assertMayBrowse } from '../links/assertMayBrowse';
import { readProgram } from './readPrograms';
import { progressQty, viewRegistration } from './registrationViews';

const isOwn = ({ caller }: Context): SQL => isPartyTo(registrations, caller);

function pageOfRegistrations(ctx: Context, page: PageQuery, where?: SQL): Promise<Page<ProgramRegistration>> {
  const select = ctx.db
    .select({ registration: registrations, outletName: organizations.name, progressQty })
    .from(registrations)
    .innerJoin(programs, eq(programs.id, registrations.programId))
    .innerJoin(organizations, eq(organizations.id, registrations.outletId));
  return paginate(select, page, {
    where: and(isOwn(ctx), where),
    by: [registrations.createdAt, registrations.id],
    key: ({ registration }) => [registration.createdAt, registration.id],
    direction: 'desc',
    view: ({ registration, ...details }) => viewRegistration(registration, details),
  });
}

export async function readRegistration(ctx: Context, id: string): Promise<ProgramRegistration> {
  return found((await pageOfRegistrations(ctx, { limit: 1 }, eq(registrations.id, id))).items);
}

export async function listRegistrations(
  ctx: Context,
  programId: string,
  page: PageQuery,
): Promise<Page<ProgramRegistration>> {
  await readProgram(ctx, programId);
  return pageOfRegistrations(ctx, page, eq(registrations.programId, programId));
}

export function listAllRegistrations(ctx: Context, query: RegistrationQuery): Promise<Page<ProgramRegistration>> {
  return pageOfRegistrations(ctx, query, query.status && eq(registrations.status, query.status));
}

export function register(
  outer: Context,
  programId: string,
  input: { id?: string },
): Promise<Creation<ProgramRegistration>> {
  const outletId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `registration ${outletId} ${programId}`,
    input,
    async create(ctx, id) {
      const program = await readProgram(ctx, programId);
      const { supplierId, timeZone } = program;
      await assertMayBrowse(ctx, supplierId);
      if (!isRunning(program, dateIn(timeZone, ctx.now))) throw new Refusal('program-closed');
      await ctx.db
        .insert(registrations)
        .values({ id, supplierId, programId, outletId, status: 'pending', createdAt: ctx.now.toISOString() });
      await logChange(ctx, { kind: 'registration', action: 'created', recordId: id, supplierId, outletId });
    },
    read: readRegistration,
  });
}

export function decideRegistration(outer: Context, id: string, patch: RegistrationPatch): Promise<ProgramRegistration> {
  return inTransaction(outer, async (ctx) => {
    const isWanted = and(eq(registrations.id, id), isOwn(ctx));
    const { supplierId, outletId } = found(await ctx.db.update(registrations).set(patch).where(isWanted).returning());
    await logChange(ctx, { kind: 'registration', action: 'updated', recordId: id, supplierId, outletId });
    return readRegistration(ctx, id);
  });
}

export async function readRegistrations(ctx: Context, ids: string[]): Promise<ProgramRegistration[]> {
  return (await pageOfRegistrations(ctx, { limit: ids.length }, inArray(registrations.id, ids))).items;
}
