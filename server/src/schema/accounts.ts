import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  /** An e-mail address in lower case, or a phone number in E.164. */
  identifier: text().notNull().unique('users_identifier'),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

/** One sign-in on one device. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Names the refresh token that was used last. That one and its direct successors are good. */
    lastNonce: text().notNull(),
    refreshedAt: instant().notNull(),
    /** After a sign-in by code, a password may be set without the current one until this time. */
    mayResetUntil: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  identifier: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});
