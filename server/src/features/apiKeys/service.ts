import type { ApiKey, IssuedApiKey, NewApiKey } from '@sro/domain/apiKeys/schemas';
import type { Page, PageQuery } from '@sro/domain/fields';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { found } from '../../platform/Refusal';
import { apiKeys } from '../../schema/apiKeys';
import { hashOfKey, newKey } from './keyText';

const isOwn = ({ caller }: Context): SQL => eq(apiKeys.supplierId, caller.orgId);
const isLive = isNull(apiKeys.revokedAt);

function pageOfKeys(ctx: Context, page: PageQuery, where: SQL | undefined): Promise<Page<ApiKey>> {
  const { id, name, scopes, ending, lastUsedAt, createdAt } = apiKeys;
  return paginate(ctx.db.select({ id, name, scopes, ending, lastUsedAt, createdAt }).from(apiKeys), page, {
    where: and(isOwn(ctx), where),
    by: [createdAt, id],
    key: (row) => [row.createdAt, row.id],
    direction: 'desc',
    view: (row) => row,
  });
}

export const listApiKeys = (ctx: Context, page: PageQuery): Promise<Page<ApiKey>> => pageOfKeys(ctx, page, isLive);

export async function readApiKey(ctx: Context, id: string, { revokedToo = false } = {}): Promise<ApiKey> {
  const where = and(eq(apiKeys.id, id), revokedToo ? undefined : isLive);
  return found((await pageOfKeys(ctx, { limit: 1 }, where)).items);
}

export async function createApiKey(outer: Context, input: NewApiKey): Promise<Creation<IssuedApiKey>> {
  const supplierId = outer.caller.orgId;
  const key = newKey();
  const { created, record } = await createOnce(outer, {
    scope: `apiKey ${supplierId}`,
    input,
    async create(ctx, id) {
      await ctx.db.insert(apiKeys).values({
        id,
        supplierId,
        name: input.name,
        scopes: [...new Set(input.scopes)],
        keyHash: hashOfKey(key),
        ending: key.slice(-4),
        createdAt: ctx.now.toISOString(),
      });
      await logChange(ctx, { kind: 'apiKey', action: 'created', recordId: id, supplierId });
    },
    read: (ctx, id) => readApiKey(ctx, id, { revokedToo: true }),
  });
  return { created, record: { ...record, key: created ? key : null } };
}

export function revokeApiKey(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const revoke = ctx.db.update(apiKeys).set({ revokedAt: ctx.now.toISOString() });
    const { supplierId } = found(await revoke.where(and(eq(apiKeys.id, id), isOwn(ctx), isLive)).returning());
    await logChange(ctx, { kind: 'apiKey', action: 'deleted', recordId: id, supplierId });
  });
}
