import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
export const sessions = pgTable('sessions', {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
});
