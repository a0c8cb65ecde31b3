import type { FeedKind } from '@sro/domain/feed/eventTypes';
import type { Context } from '../../platform/context';
import { JsonText } from '../../platform/http/JsonText';
import { readCategories } from '../categories/service';
import { readDeliveries } from '../deliveries/readDeliveries';
import { readEntries } from '../ledger/readEntries';
import { readMessages } from '../issues/messages';
import { readIssues } from '../issues/readIssues';
import { readLinks } from '../links/queries';
import { readOrderTexts } from '../orders/readOrders';
import { readPosts } from '../posts/readPosts';
import { readProducts } from '../products/queries';
import { readPrograms } from '../programs/readPrograms';
import { readRegistrations } from '../programs/registrations';
import { readCountRequests } from '../stock/countRequests';
import { readReports } from '../stock/readReport';
import { readSurveys } from '../surveys/readSurveys';
import { readResponses } from '../surveys/responses';

/** Gives the calling supplier's records as their own GET does, in any order, leaving out those that are gone. */
type Reader<Result> = (ctx: Context, ids: string[]) => Promise<Result[]>;
type Written = [id: string, record: JsonText<object>];

const written =
  (read: Reader<{ id: string }>): Reader<Written> =>
  async (ctx, ids) =>
    (await read(ctx, ids)).map((record) => [record.id, JsonText.of(record)]);

export const readers: Record<FeedKind, Reader<Written>> = {
  product: written((ctx, ids) => readProducts(ctx, ctx.caller.orgId, ids)),
  category: written(readCategories),
  link: written(readLinks),
  order: readOrderTexts,
  program: written(readPrograms),
  registration: written(readRegistrations),
  issue: written(readIssues),
  message: written(readMessages),
  ledger: written(readEntries),
  post: written(readPosts),
  survey: written(readSurveys),
  surveyResponse: written(readResponses),
  stockReport: written(readReports),
  countRequest: written(readCountRequests),
  delivery: written(readDeliveries),
};
