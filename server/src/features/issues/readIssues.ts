import type { Page } from '@sro/domain/fields';
import { channelOf, type Issue, type IssueCounts, type IssueQuery } from '@sro/domain/issues/schemas';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { issues, messages, readMarkers } from '../../schema/issues';
import { links } from '../../schema/links';
import { members } from '../../schema/members';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';

const PREVIEW_LENGTH = 120;
/** Keeps the badge quick for someone who leaves most threads to colleagues. */
const LATEST_THREADS = 500;

const suppliers = alias(organizations, 'suppliers');
const outlets = alias(organizations, 'outlets');

export const isOwnIssue = (caller: Member): SQL => isPartyTo(issues, caller);

const isMarkerOf = ({ userId }: Member): SQL | undefined =>
  and(eq(readMarkers.issueId, issues.id), eq(readMarkers.userId, userId));

/** For a select that joins issues with the caller's markers. A newcomer's marker starts at the day they joined. */
const unreadCount = ({ userId, side }: Member): SQL => sql`
  case when ${readMarkers.timetoken} = ${issues.messageCount} then 0 else (
    select count(*) from ${messages}
    where ${messages.issueId} = ${issues.id} and ${messages.timetoken} > coalesce(${readMarkers.timetoken}, 0)
      and ${messages.senderSide} <> ${side}
      and ${messages.createdAt} >= (select ${members.createdAt} from ${members} where ${members.userId} = ${userId})
  ) end`;

const preview = sql<string | null>`(
  select left(${messages.text}, ${PREVIEW_LENGTH}) from ${messages}
  where ${messages.issueId} = ${issues.id} and ${messages.timetoken} = ${issues.messageCount}
)`;

export function listIssues({ db, caller }: Context, query: IssueQuery, only?: SQL): Promise<Page<Issue>> {
  const select = db
    .select({
      issue: issues,
      supplierName: suppliers.name,
      outletName: outlets.name,
      orderNumber: sql<string | null>`${orders.number}::text`,
      isLinked: sql<boolean>`${links.status} is not distinct from 'active'`,
      unreadCount: unreadCount(caller).mapWith(Number),
      preview,
    })
    .from(issues)
    .innerJoin(suppliers, eq(suppliers.id, issues.supplierId))
    .innerJoin(outlets, eq(outlets.id, issues.outletId))
    .leftJoin(orders, eq(orders.id, issues.orderId))
    .leftJoin(links, and(eq(links.supplierId, issues.supplierId), eq(links.outletId, issues.outletId)))
    .leftJoin(readMarkers, isMarkerOf(caller));
  const filters = (['status', 'supplierId', 'outletId', 'orderId'] as const).map((name) => {
    const value = query[name];
    return value === undefined ? undefined : eq(issues[name], value);
  });
  const time = query.sort === 'activity' ? 'activeAt' : 'createdAt';
  return paginate(select, query, {
    where: and(isOwnIssue(caller), only, ...filters),
    by: [issues[time], issues.id],
    key: ({ issue }) => [issue[time], issue.id],
    direction: 'desc',
    view: ({ issue, ...details }) => ({ ...issue, ...details, channel: channelOf(issue.id) }),
  });
}

export async function readIssues(ctx: Context, ids: string[]): Promise<Issue[]> {
  return (await listIssues(ctx, { limit: ids.length, sort: 'created' }, inArray(issues.id, ids))).items;
}

export const readIssue = async (ctx: Context, id: string): Promise<Issue> => found(await readIssues(ctx, [id]));

export async function countIssues({ db, caller }: Context): Promise<IssueCounts> {
  return { open: await db.$count(issues, and(isOwnIssue(caller), eq(issues.status, 'open'))) };
}

export async function countUnread({ db, caller }: Context): Promise<number> {
  const latest = db
    .select({ unread: unreadCount(caller).as('unread') })
    .from(issues)
    .leftJoin(readMarkers, isMarkerOf(caller))
    .where(isOwnIssue(caller))
    .orderBy(desc(issues.activeAt))
    .limit(LATEST_THREADS)
    .as('latest');
  return found(await db.select({ total: sql`coalesce(sum(${latest.unread}), 0)`.mapWith(Number) }).from(latest)).total;
}
