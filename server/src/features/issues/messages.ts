import type { Page, PageQuery } from '@sro/domain/fields';
import { channelOf, type Message, type NewMessage } from '@sro/domain/issues/schemas';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { found, Refusal } from '../../platform/Refusal';
import { issues, messages, readMarkers } from '../../schema/issues';
import { attachUploads } from '../uploads/attachUploads';
import { isOwnIssue, readIssue } from './readIssues';

type MessageRow = typeof messages.$inferSelect;

export function viewMessage({ supplierId: _supplierId, outletId: _outletId, ...message }: MessageRow): Message {
  return { ...message, channel: channelOf(message.issueId) };
}

export async function listMessages(ctx: Context, issueId: string, page: PageQuery): Promise<Page<Message>> {
  await readIssue(ctx, issueId);
  return paginate(ctx.db.select().from(messages), page, {
    where: eq(messages.issueId, issueId),
    by: [messages.timetoken],
    key: ({ timetoken }) => [timetoken],
    direction: 'desc',
    view: viewMessage,
  });
}

export async function readMessages({ db, caller }: Context, ids: string[]): Promise<Message[]> {
  const isOwn = isPartyTo(messages, caller);
  const rows = await db
    .select()
    .from(messages)
    .where(and(inArray(messages.id, ids), isOwn));
  return rows.map(viewMessage);
}

export const readMessage = async (ctx: Context, id: string): Promise<Message> => found(await readMessages(ctx, [id]));

export function sendMessage(outer: Context, issueId: string, input: NewMessage): Promise<Creation<Message>> {
  const { caller } = outer;
  return createOnce(outer, {
    scope: `message ${caller.orgId} ${issueId}`,
    input,
    async create(ctx, id) {
      const createdAt = ctx.now.toISOString();
      // This locks the issue, so that its messages commit in the order of their timetokens, and none after the closing.
      await ctx.db
        .update(issues)
        .set({ messageCount: sql`${issues.messageCount} + 1`, activeAt: createdAt })
        .where(and(eq(issues.id, issueId), isOwnIssue(caller)));
      const {
        supplierId,
        outletId,
        subject,
        status,
        isLinked,
        messageCount: timetoken,
      } = await readIssue(ctx, issueId);
      if (status === 'closed') throw new Refusal('issue-closed');
      if (!isLinked) throw new Refusal('link-inactive');

      const { text, imageUrl } = input;
      const urls = imageUrl ? [imageUrl] : [];
      const sharedWith = caller.side === 'supplier' ? outletId : supplierId;
      await attachUploads(ctx, { urls, purpose: 'chat', orgId: caller.orgId, sharedWith, pointer: () => '/imageUrl' });
      const sender = { sender: caller.userId, senderName: caller.name, senderSide: caller.side };
      await ctx.db
        .insert(messages)
        .values({ ...sender, id, supplierId, outletId, issueId, timetoken, text, imageUrl, createdAt });
      const notice = { from: caller.organization.name, subject, issueId };
      await logChange(ctx, { kind: 'message', action: 'created', recordId: id, supplierId, outletId, notice });
    },
    read: readMessage,
  });
}

/** A marker only moves forward, and never past the last message. */
export function markRead(outer: Context, issueId: string, upTo: number): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const { userId } = ctx.caller;
    const timetoken = Math.min(upTo, (await readIssue(ctx, issueId)).messageCount);
    const moved = await ctx.db
      .insert(readMarkers)
      .values({ userId, issueId, timetoken })
      .onConflictDoUpdate({
        target: [readMarkers.userId, readMarkers.issueId],
        set: { timetoken },
        setWhere: lt(readMarkers.timetoken, timetoken),
      })
      .returning();
    if (moved.length === 0) return;
    await logChange(ctx, { kind: 'badge', action: 'updated', recordId: userId });
  });
}
