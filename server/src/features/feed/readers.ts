import type { FeedKind } from '@sro/domain/feed/eventTypes';
import type { Context } from '../../platform/context';
import { readCategories } from '../categories/service';
import { readDeliveries } from '../deliveries/readDeliveries';
import { readEntries } from '../ledger/readEntries';
import { readMessages } from '../issues/messages';
import { readIssues } from '../issues/readIssues';
import { readLinks } from '../links/queries';
import { readOrders } from '../orders/readOrders';
import { readPosts } from '../posts/readPosts';
import { readProducts } from '../products/queries';
import { readPrograms } from '../programs/readPrograms';
import { readRegistrations } from '../programs/registrations';
import { readCountRequests } from '../stock/countRequests';
import { readReports } from '../stock/readReport';
import { readSurveys } from '../surveys/readSurveys';
import { readResponses } from '../surveys/responses';

/** Gives the calling supplier's records as their own GET does, in any order, leaving out those that are gone. */
type Reader = (ctx: Context, ids: string[]) => Promise<{ id: string }[]>;

export const readers: Record<FeedKind, Reader> = {
  product: (ctx, ids) => readProducts(ctx, ctx.caller.orgId, ids),
  category: readCategories,
  link: readLinks,
  order: readOrders,
  program: readPrograms,
  registration: readRegistrations,
  issue: readIssues,
  message: readMessages,
  ledger: readEntries,
  post: readPosts,
  survey: readSurveys,
  surveyResponse: readResponses,
  stockReport: readReports,
  countRequest: readCountRequests,
  delivery: readDeliveries,
};
