import type { Page, PageQuery } from '@sro/domain/fields';
import type { Survey, SurveyQuery } from '@sro/domain/surveys/schemas';
import { and, eq, gt, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { surveyResponses, surveys } from '../../schema/surveys';
import { viewResponse } from './viewResponse';

const own = alias(surveyResponses, 'own');

/** An outlet sees no drafts. Once its link has ended, it keeps only the surveys that it answered. */
function isVisibleTo({ side, orgId }: Member): SQL | undefined {
  if (side === 'supplier') return eq(surveys.supplierId, orgId);
  return and(eq(links.outletId, orgId), ne(surveys.status, 'draft'), or(eq(links.status, 'active'), isNotNull(own.id)));
}

function pageOfSurveys({ db, caller }: Context, page: PageQuery, where: SQL | undefined): Promise<Page<Survey>> {
  const select = db
    .select({
      survey: surveys,
      supplierName: organizations.name,
      responseCount:
        caller.side === 'supplier'
          ? db.$count(surveyResponses, eq(surveyResponses.surveyId, surveys.id))
          : sql<null>`null`,
      response: own,
    })
    .from(surveys)
    .innerJoin(organizations, eq(organizations.id, surveys.supplierId))
    .leftJoin(links, and(eq(links.outletId, caller.orgId), eq(links.supplierId, surveys.supplierId)))
    .leftJoin(own, and(eq(own.outletId, caller.orgId), eq(own.surveyId, surveys.id)));
  return paginate(select, page, {
    where: and(isVisibleTo(caller), where),
    by: [surveys.createdAt, surveys.id],
    key: ({ survey }) => [survey.createdAt, survey.id],
    direction: 'desc',
    view: ({ survey, response, ...details }) => ({
      ...survey,
      ...details,
      response: response && viewResponse(response, caller.organization.name),
    }),
  });
}

export async function readSurveys(ctx: Context, ids: string[]): Promise<Survey[]> {
  return (await pageOfSurveys(ctx, { limit: ids.length }, inArray(surveys.id, ids))).items;
}

export const readSurvey = async (ctx: Context, id: string): Promise<Survey> => found(await readSurveys(ctx, [id]));

export function listSurveys(ctx: Context, query: SurveyQuery): Promise<Page<Survey>> {
  const { supplierId, status, open } = query;
  const isInTime = or(isNull(surveys.closesAt), gt(surveys.closesAt, ctx.now.toISOString()));
  const where = and(
    supplierId ? eq(surveys.supplierId, supplierId) : undefined,
    status && eq(surveys.status, status),
    open ? and(eq(surveys.status, 'published'), isInTime, isNull(own.id)) : undefined,
  );
  return pageOfSurveys(ctx, query, where);
}
