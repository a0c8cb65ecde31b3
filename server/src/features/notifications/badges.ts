import { topicKinds, type Badges, type Seen } from '@sro/domain/notifications/schemas';
import { and, countDistinct, desc, eq, gt, gte, isNotNull, isNull, lt, lte, max, ne, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { found } from '../../platform/Refusal';
import { changes } from '../../schema/changes';
import { members } from '../../schema/members';
import { seenNews } from '../../schema/seenNews';
import { countUnread } from '../issues/readIssues';

/** Keeps the count quick for someone who never looks. */
const LATEST_NEWS = 1000;

/** News is a change with a notice that the other side made since the person joined. A record counts once. */
async function countNews({ db, caller }: Context, topic: Seen['topic']): Promise<{ records: number; upTo: number }> {
  const ownId = caller.side === 'supplier' ? changes.supplierId : changes.outletId;
  const isOwnMarker = and(eq(seenNews.userId, caller.userId), eq(seenNews.topic, topic));
  const topicSeen = db
    .select({ upTo: seenNews.upTo })
    .from(seenNews)
    .where(and(isOwnMarker, isNull(seenNews.recordId)));
  const joined = db.select({ at: members.createdAt }).from(members).where(eq(members.userId, caller.userId));
  const news = db
    .select({ recordId: changes.recordId, position: changes.position, at: changes.at })
    .from(changes)
    .where(
      and(
        eq(ownId, caller.orgId),
        eq(changes.kind, topicKinds[topic]),
        isNotNull(changes.notice),
        ne(changes.byOrgId, ownId),
        gt(changes.position, sql`coalesce(${topicSeen}, 0)`),
      ),
    )
    .orderBy(desc(changes.position))
    .limit(LATEST_NEWS)
    .as('news');
  const { records, upTo } = found(
    await db
      .select({ records: countDistinct(news.recordId), upTo: max(news.position) })
      .from(news)
      .leftJoin(seenNews, and(isOwnMarker, eq(seenNews.recordId, news.recordId), gte(seenNews.upTo, news.position)))
      .where(and(isNull(seenNews.userId), gte(news.at, joined))),
  );
  return { records, upTo: Number(upTo) };
}

export async function readBadges(ctx: Context): Promise<Badges> {
  // News that is numbered between the two counts must not fall under `upTo` uncounted, so they share a snapshot.
  const [orders, reviews] = await ctx.db.transaction(
    async (db) => [await countNews({ ...ctx, db }, 'orders'), await countNews({ ...ctx, db }, 'reviews')] as const,
    { isolationLevel: 'repeatable read' },
  );
  const chat = await countUnread(ctx);
  return { orders: orders.records, reviews: reviews.records, chat, upTo: Math.max(orders.upTo, reviews.upTo) };
}

export function markSeen(outer: Context, seen: Seen): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const { db, caller } = ctx;
    const { userId } = caller;
    // A marker past the end of the log would hide news that is still to come.
    const { last } = found(await db.select({ last: max(changes.position) }).from(changes));
    const upTo = Math.min(seen.upTo, last ?? 0);
    const moved = await db
      .insert(seenNews)
      .values({ ...seen, userId, upTo })
      .onConflictDoUpdate({
        target: [seenNews.userId, seenNews.topic, seenNews.recordId],
        set: { upTo },
        setWhere: lt(seenNews.upTo, upTo),
      })
      .returning();
    if (moved.length === 0) return;
    if (!seen.recordId) {
      const isCovered = and(isNotNull(seenNews.recordId), lte(seenNews.upTo, upTo));
      await db.delete(seenNews).where(and(eq(seenNews.userId, userId), eq(seenNews.topic, seen.topic), isCovered));
    }
    await logChange(ctx, { kind: 'badge', action: 'updated', recordId: userId });
  });
}
