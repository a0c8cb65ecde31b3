import { checkDecimals } from '@sro/domain/money';
import type {
  NewOrganization,
  Organization,
  OrganizationKind,
  OrganizationPatch,
} from '@sro/domain/organizations/schemas';
import { searchText } from '@sro/domain/search';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { found, invalidField, Refusal } from '../../platform/Refusal';
import { ledgerEntries } from '../../schema/ledger';
import { links } from '../../schema/links';
import { orderSequenceOf } from '../../schema/orders';
import { organizationColumns, organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { addMember } from '../members/members';
import { attachUploads } from '../uploads/attachUploads';

async function selectOrganization({ db }: Context<unknown>, id: string): Promise<Organization> {
  return found(await db.select(organizationColumns).from(organizations).where(eq(organizations.id, id)));
}

function assertFieldsApply(kind: OrganizationKind, input: OrganizationPatch, currency = input.currency): void {
  const stray =
    kind !== 'supplier' && (['currency', 'timeZone', 'minOrderTotal'] as const).find((field) => input[field]);
  if (stray) throw invalidField(`/${stray}`, { rule: 'not-allowed' });
  const breach = input.minOrderTotal && currency && checkDecimals(input.minOrderTotal, currency);
  if (breach) throw invalidField('/minOrderTotal', breach);
}

function attachLogo(ctx: Context<Person>, orgId: string, { logoUrl }: OrganizationPatch): Promise<void> {
  return attachUploads(ctx, { urls: logoUrl ? [logoUrl] : [], purpose: 'logo', orgId, pointer: () => '/logoUrl' });
}

/** The caller's own organisation, or one that it has or had a link with. */
export async function readOrganization(ctx: Context, id: string): Promise<Organization> {
  const { orgId, side, organization } = ctx.caller;
  if (id === orgId) return organization;
  const [supplierId, outletId] = side === 'supplier' ? [orgId, id] : [id, orgId];
  const linked = await ctx.db.$count(links, and(eq(links.supplierId, supplierId), eq(links.outletId, outletId)));
  if (linked === 0) throw new Refusal('not-found');
  return selectOrganization(ctx, id);
}

export function createOrganization(outer: Context<Person>, input: NewOrganization): Promise<Creation<Organization>> {
  const { userId } = outer.caller;
  return createOnce(outer, {
    scope: `organization ${userId}`,
    input,
    async create(ctx, id) {
      const { kind, name } = input;
      if (kind === 'supplier' && ctx.services.config.SUPPLIER_SIGN_UP === 'closed')
        throw new Refusal('supplier-sign-up-closed');
      assertFieldsApply(kind, input);
      await ctx.db
        .insert(organizations)
        .values({ ...input, id, searchText: searchText(name), createdAt: ctx.now.toISOString() });
      await logChange(ctx, { kind: 'organization', action: 'created', recordId: id, ...ownAudience({ id, kind }) });
      await addMember(ctx, { id, kind }, { userId, role: 'owner' });
      await attachLogo(ctx, id, input);
      if (kind === 'supplier')
        await ctx.db.execute(sql`create sequence ${sql.identifier(orderSequenceOf(id))} start 1001`);
    },
    read: selectOrganization,
  });
}

async function assertCurrencyFree({ db, caller }: Context): Promise<void> {
  // This lock waits for a product or an entry that is being added.
  await lockOrganization(db, caller.orgId);
  for (const table of [products, ledgerEntries]) {
    const [priced] = await db.select({ id: table.id }).from(table).where(eq(table.supplierId, caller.orgId)).limit(1);
    if (priced) throw new Refusal('currency-fixed');
  }
}

/** An outlet's change is logged once for each of its suppliers, so that none learns of the others. */
async function logUpdate(ctx: Context): Promise<void> {
  const { orgId, side, organization } = ctx.caller;
  const change = { kind: 'organization', action: 'updated', recordId: orgId } as const;
  await logChange(ctx, { ...change, ...ownAudience(organization), broadcast: side === 'supplier' });
  const suppliers = await ctx.db
    .select({ supplierId: links.supplierId })
    .from(links)
    .where(and(eq(links.outletId, orgId), eq(links.status, 'active')));
  for (const { supplierId } of suppliers) await logChange(ctx, { ...change, supplierId });
}

export function updateOrganization(outer: Context, id: string, patch: OrganizationPatch): Promise<Organization> {
  const { organization } = outer.caller;
  if (id !== organization.id) throw new Refusal('not-found');
  assertFieldsApply(organization.kind, patch, patch.currency ?? organization.currency ?? undefined);
  return inTransaction(outer, async (ctx) => {
    if (Object.keys(patch).length === 0) return organization;
    if (patch.currency && patch.currency !== organization.currency) await assertCurrencyFree(ctx);
    await ctx.db
      .update(organizations)
      .set({ ...patch, searchText: patch.name && searchText(patch.name) })
      .where(eq(organizations.id, id));
    await attachLogo(ctx, id, patch);
    await logUpdate(ctx);
    return selectOrganization(ctx, id);
  });
}
