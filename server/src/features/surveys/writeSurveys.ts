import { isDeepStrictEqual } from 'node:util';
import type { NewSurvey, Survey, SurveyPatch } from '@sro/domain/surveys/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { logChange } from '../../platform/logChange';
import { found, Refusal } from '../../platform/Refusal';
import { surveys } from '../../schema/surveys';
import { readSurvey } from './readSurveys';

/** PostgreSQL takes fewer zone offsets than ISO 8601 allows. */
function inUtc<Fields extends SurveyPatch>(fields: Fields): Fields {
  return fields.closesAt ? { ...fields, closesAt: new Date(fields.closesAt).toISOString() } : fields;
}

export function createSurvey(outer: Context, input: NewSurvey): Promise<Creation<Survey>> {
  const supplierId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `survey ${supplierId}`,
    input,
    async create(ctx, id) {
      await ctx.db.insert(surveys).values({ ...inUtc(input), id, supplierId, createdAt: ctx.now.toISOString() });
      const broadcast = input.status !== 'draft';
      await logChange(ctx, { kind: 'survey', action: 'created', recordId: id, supplierId, broadcast });
    },
    read: readSurvey,
  });
}

/** A field that is sent as it stands is no change, so a back office may send the whole survey to close it. */
export function updateSurvey(outer: Context, id: string, patch: SurveyPatch): Promise<Survey> {
  return inTransaction(outer, async (ctx) => {
    const supplierId = ctx.caller.orgId;
    const isOwn = and(eq(surveys.id, id), eq(surveys.supplierId, supplierId));
    const before = found(await ctx.db.select().from(surveys).where(isOwn).for('no key update'));
    const after = { ...before, ...inUtc(patch) };
    if (isDeepStrictEqual(before, after)) return readSurvey(ctx, id);
    if (before.status === 'closed') throw new Refusal('survey-closed');
    const isRewritten = after.status === 'draft' || !isDeepStrictEqual(before.questions, after.questions);
    if (before.status === 'published' && isRewritten) throw new Refusal('survey-published');

    await ctx.db.update(surveys).set(inUtc(patch)).where(isOwn);
    const broadcast = after.status !== 'draft';
    await logChange(ctx, { kind: 'survey', action: 'updated', recordId: id, supplierId, broadcast });
    return readSurvey(ctx, id);
  });
}
