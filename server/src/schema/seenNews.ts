import type { Seen } from '@sro/domain/notifications/schemas';
import { bigint, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** How far along the change log a person has looked: at one record, or with no `recordId` at a whole topic. */
export const seenNews = pgTable(
  'seen_news',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: text().$type<Seen['topic']>().notNull(),
    recordId: uuid(),
    upTo: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [unique('seen_news_once').on(t.userId, t.topic, t.recordId).nullsNotDistinct()],
);
