import type { Issue, NewIssue } from '@sro/domain/issues/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context, type Member } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { logChange } from '../../platform/logChange';
import { found, invalidField, Refusal } from '../../platform/Refusal';
import { issues } from '../../schema/issues';
import { links } from '../../schema/links';
import { orders } from '../../schema/orders';
import { isOwnIssue, readIssue } from './readIssues';

interface Pair {
  supplierId: string;
  outletId: string;
}

function pairOf({ side, orgId }: Member, input: NewIssue): Pair {
  const [own, other] =
    side === 'outlet' ? (['outletId', 'supplierId'] as const) : (['supplierId', 'outletId'] as const);
  const otherId = input[other];
  if (!otherId) throw invalidField(`/${other}`, { rule: 'required' });
  if ((input[own] ?? orgId) !== orgId) throw invalidField(`/${own}`, { rule: 'not-allowed' });
  return side === 'outlet' ? { supplierId: otherId, outletId: orgId } : { supplierId: orgId, outletId: otherId };
}

async function assertLinked({ db }: Context, { supplierId, outletId }: Pair): Promise<void> {
  const isPair = and(eq(links.supplierId, supplierId), eq(links.outletId, outletId));
  const { status } = found(await db.select({ status: links.status }).from(links).where(isPair));
  if (status !== 'active') throw new Refusal('link-inactive');
}

async function assertTheirOrder({ db }: Context, { supplierId, outletId }: Pair, orderId: string): Promise<void> {
  const isTheirs = and(eq(orders.id, orderId), eq(orders.supplierId, supplierId), eq(orders.outletId, outletId));
  if ((await db.$count(orders, isTheirs)) === 0) throw invalidField('/orderId', { rule: 'unknown-record' });
}

export function openIssue(outer: Context, input: NewIssue): Promise<Creation<Issue>> {
  return createOnce(outer, {
    scope: `issue ${outer.caller.orgId}`,
    input,
    async create(ctx, id) {
      const { subject, orderId } = input;
      const pair = pairOf(ctx.caller, input);
      await assertLinked(ctx, pair);
      if (orderId) await assertTheirOrder(ctx, pair, orderId);
      const now = ctx.now.toISOString();
      await ctx.db
        .insert(issues)
        .values({ ...pair, id, subject, orderId, status: 'open', activeAt: now, createdAt: now });
      const notice = { from: ctx.caller.organization.name, subject, status: 'open' };
      await logChange(ctx, { ...pair, kind: 'issue', action: 'created', recordId: id, notice });
    },
    read: readIssue,
  });
}

/** Closing an issue that is closed already changes nothing. */
export function closeIssue(outer: Context, id: string): Promise<Issue> {
  return inTransaction(outer, async (ctx) => {
    const [closed] = await ctx.db
      .update(issues)
      .set({ status: 'closed', closedAt: ctx.now.toISOString() })
      .where(and(eq(issues.id, id), isOwnIssue(ctx.caller), eq(issues.status, 'open')))
      .returning();
    if (closed) {
      const { supplierId, outletId, subject, status } = closed;
      const notice = { from: ctx.caller.organization.name, subject, status };
      await logChange(ctx, { kind: 'issue', action: 'updated', recordId: id, supplierId, outletId, notice });
    }
    return readIssue(ctx, id);
  });
}
