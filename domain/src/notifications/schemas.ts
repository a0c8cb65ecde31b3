import { z } from 'zod';
import type { ChangeKind } from '../changes';
import { id } from '../fields';

export const topics = ['orders', 'reviews', 'chat'] as const;
export type Topic = (typeof topics)[number];

/** The kind of change that is each topic's news. */
export const topicKinds: Record<Topic, ChangeKind> = { orders: 'order', reviews: 'stockReport', chat: 'message' };

/** What the other side has done that the caller has not yet looked at. */
export const Badges = z.object({
  /** Orders placed or moved to another status. */
  orders: z.number(),
  /** Stock reports that an outlet has sent, or a supplier has reviewed. */
  reviews: z.number(),
  /** Unread messages. */
  chat: z.number(),
  /** Stands for the latest news of an order or a review that is counted here. */
  upTo: z.number(),
});
export type Badges = z.infer<typeof Badges>;

/** Clears one record's news, or without `recordId` the whole topic's. Chat is cleared by each issue's read marker. */
export const Seen = z.strictObject({
  topic: z.enum(topics).exclude(['chat']),
  recordId: id.optional(),
  upTo: z.int().min(0),
});
export type Seen = z.infer<typeof Seen>;
