import { z } from 'zod';
import { id, time } from '../fields';
import { eventTypes } from './eventTypes';

export const FeedEntry = z.object({
  /** The same on every reading, and in the webhook that carries this change. */
  id,
  type: z.enum(eventTypes),
  at: time,
  /** The record as it is now, as its own GET gives it. Once it is deleted, only its `id`. */
  data: z.looseObject({ id }),
});
export type FeedEntry = z.infer<typeof FeedEntry>;

/** An empty page means that the reader has caught up. */
export const FeedPage = z.object({ items: z.array(FeedEntry), nextCursor: z.string() });
export type FeedPage = z.infer<typeof FeedPage>;
