import type { Page, PageQuery } from '@sro/domain/fields';
import { answerPointer, checkAnswers, photoAnswers } from '@sro/domain/surveys/checkAnswers';
import type { NewSurveyResponse, SurveyResponse, SurveyResponseQuery } from '@sro/domain/surveys/schemas';
import { surveyPhase } from '@sro/domain/surveys/surveyPhase';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { accepted, found, Refusal } from '../../platform/Refusal';
import { organizations } from '../../schema/organizations';
import { surveyResponses as responses, surveys } from '../../schema/surveys';
import { assertMayBrowse } from '../links/assertMayBrowse';
import { attachUploads } from '../uploads/attachUploads';
import { viewResponse } from './viewResponse';

function pageOfResponses({ db, caller }: Context, page: PageQuery, where?: SQL): Promise<Page<SurveyResponse>> {
  const select = db
    .select({ row: responses, outletName: organizations.name })
    .from(responses)
    .innerJoin(organizations, eq(organizations.id, responses.outletId));
  return paginate(select, page, {
    where: and(isPartyTo(responses, caller), where),
    by: [responses.submittedAt, responses.id],
    key: ({ row }) => [row.submittedAt, row.id],
    direction: 'desc',
    view: ({ row, outletName }) => viewResponse(row, outletName),
  });
}

export async function readResponses(ctx: Context, ids: string[]): Promise<SurveyResponse[]> {
  return (await pageOfResponses(ctx, { limit: ids.length }, inArray(responses.id, ids))).items;
}

export async function readResponse(ctx: Context, id: string): Promise<SurveyResponse> {
  return found(await readResponses(ctx, [id]));
}

export function listResponses(ctx: Context, query: SurveyResponseQuery): Promise<Page<SurveyResponse>> {
  return pageOfResponses(ctx, query, query.surveyId ? eq(responses.surveyId, query.surveyId) : undefined);
}

export function respond(outer: Context, input: NewSurveyResponse): Promise<Creation<SurveyResponse>> {
  const outletId = outer.caller.orgId;
  const { surveyId } = input;
  return createOnce(outer, {
    scope: `surveyResponse ${outletId}`,
    input,
    async create(ctx, id) {
      // The lock makes a closing wait for this answer, or this answer see the closing.
      const isOut = and(eq(surveys.id, surveyId), ne(surveys.status, 'draft'));
      const survey = found(await ctx.db.select().from(surveys).where(isOut).for('share'));
      const { supplierId, questions } = survey;
      await assertMayBrowse(ctx, supplierId);
      if (surveyPhase(survey, ctx.now) === 'closed') throw new Refusal('survey-closed');

      const answers = accepted(checkAnswers(questions, input.answers));
      const photos = photoAnswers(questions, answers);
      const photoUrls = photos.map(({ url }) => url);
      const submittedAt = ctx.now.toISOString();
      await ctx.db.insert(responses).values({ id, supplierId, surveyId, outletId, answers, photoUrls, submittedAt });
      await attachUploads(ctx, {
        urls: photoUrls,
        purpose: 'survey',
        orgId: outletId,
        sharedWith: supplierId,
        pointer: (index) => answerPointer(photos[index]?.questionId ?? ''),
      });
      await logChange(ctx, { kind: 'surveyResponse', action: 'created', recordId: id, supplierId, outletId });
    },
    read: readResponse,
  });
}
