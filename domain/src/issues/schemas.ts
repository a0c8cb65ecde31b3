import { z } from 'zod';
import { id, longText, name, PageQuery, time, uploadUrl, version } from '../fields';

export const issueStatuses = ['open', 'closed'] as const;
export type IssueStatus = (typeof issueStatuses)[number];

export const channelOf = (issueId: string): string => `issue:${issueId}`;

export const Issue = z.object({
  id,
  supplierId: id,
  supplierName: z.string(),
  outletId: id,
  outletName: z.string(),
  subject: z.string(),
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  status: z.enum(issueStatuses),
  channel: z.string(),
  /** False once the link between the two has ended, which stops messages. */
  isLinked: z.boolean(),
  messageCount: z.number(),
  /** The other side's messages after the caller's read marker. */
  unreadCount: z.number(),
  /** The start of the latest message: empty for a photo alone, and null before the first. */
  preview: z.string().nullable(),
  /** When the latest message was sent, or else the issue opened. */
  activeAt: time,
  createdAt: time,
  closedAt: time.nullable(),
  version,
});
export type Issue = z.infer<typeof Issue>;

/** An outlet names the supplier, and a supplier the outlet. */
export const NewIssue = z.strictObject({
  id: id.optional(),
  subject: name,
  supplierId: id.optional(),
  outletId: id.optional(),
  orderId: id.nullish(),
});
export type NewIssue = z.infer<typeof NewIssue>;

export const IssuePatch = z.strictObject({ status: z.literal('closed') });

export const IssueQuery = PageQuery.extend({
  status: z.enum(issueStatuses).optional(),
  supplierId: id.optional(),
  outletId: id.optional(),
  orderId: id.optional(),
  /** `activity` puts the latest message first, so an issue can move while its list is being paged. */
  sort: z.enum(['created', 'activity']).default('created'),
});
export type IssueQuery = z.infer<typeof IssueQuery>;

export const IssueCounts = z.object({ open: z.number() });
export type IssueCounts = z.infer<typeof IssueCounts>;

export const Message = z.object({
  id,
  issueId: id,
  channel: z.string(),
  /** The id of the person, or of the API key. */
  sender: id,
  senderName: z.string(),
  senderSide: z.enum(['supplier', 'outlet']),
  text: z.string(),
  imageUrl: z.string().nullable(),
  /** Its place in the thread: 1, 2, 3 and so on, with no gap. */
  timetoken: z.number(),
  createdAt: time,
});
export type Message = z.infer<typeof Message>;

export const NewMessage = z
  .strictObject({ id: id.optional(), text: longText.default(''), imageUrl: uploadUrl.nullish() })
  .refine(({ text, imageUrl }) => text || imageUrl, { path: ['text'], error: 'required' });
export type NewMessage = z.infer<typeof NewMessage>;

export const MessageSend = NewMessage.safeExtend({ issueId: id });
export type MessageSend = z.infer<typeof MessageSend>;

export const ReadMarker = z.strictObject({ timetoken: z.int32().min(0) });
