import { NewProgram, type Program, type ProgramPatch } from '@sro/domain/programs/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { logChange } from '../../platform/logChange';
import { found, invalidField, readInput } from '../../platform/Refusal';
import { products } from '../../schema/products';
import { programs } from '../../schema/programs';
import { attachUploads } from '../uploads/attachUploads';
import { readProgram } from './readPrograms';

async function checkReferences(ctx: Context, { productIds = [], imageUrl }: ProgramPatch): Promise<void> {
  const { orgId } = ctx.caller;
  const rows = await ctx.db
    .select({ id: products.id })
    .from(products)
    .where(and(inArray(products.id, productIds), eq(products.supplierId, orgId)));
  const own = new Set(rows.map(({ id }) => id));
  const foreign = productIds.findIndex((id) => !own.has(id));
  if (foreign >= 0) throw invalidField(`/productIds/${foreign}`, { rule: 'unknown-record' });
  if (imageUrl) await attachUploads(ctx, { urls: [imageUrl], purpose: 'program', orgId, pointer: () => '/imageUrl' });
}

const columnsOf = (input: NewProgram): NewProgram => ({ ...input, productIds: [...new Set(input.productIds)] });

export function createProgram(outer: Context, input: NewProgram): Promise<Creation<Program>> {
  const supplierId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `program ${supplierId}`,
    input,
    async create(ctx, id) {
      await checkReferences(ctx, input);
      await ctx.db.insert(programs).values({ ...columnsOf(input), id, supplierId, createdAt: ctx.now.toISOString() });
      const broadcast = input.status !== 'draft';
      await logChange(ctx, { kind: 'program', action: 'created', recordId: id, supplierId, broadcast });
    },
    read: readProgram,
  });
}

/** The rules across fields hold for the program as it will be, whichever of them the patch sends. */
export function updateProgram(outer: Context, id: string, patch: ProgramPatch): Promise<Program> {
  return inTransaction(outer, async (ctx) => {
    const isOwn = and(eq(programs.id, id), eq(programs.supplierId, ctx.caller.orgId));
    const row = found(await ctx.db.select().from(programs).where(isOwn).for('no key update'));
    const { supplierId, createdAt: _createdAt, version: _version, ...before } = row;
    const after = readInput(NewProgram, { ...before, ...patch });
    await checkReferences(ctx, patch);
    await ctx.db.update(programs).set(columnsOf(after)).where(isOwn);
    const broadcast = before.status !== 'draft' || after.status !== 'draft';
    await logChange(ctx, { kind: 'program', action: 'updated', recordId: id, supplierId, broadcast });
    return readProgram(ctx, id);
  });
}
