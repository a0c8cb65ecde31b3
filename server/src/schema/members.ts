import { roles } from '@sro/domain/members/schemas';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, isOneOf } from './columns';
import { organizationId } from './organizations';

export const members = pgTable(
  'members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    orgId: organizationId(),
    role: text({ enum: roles }).notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index('members_by_org').on(t.orgId, t.createdAt, t.userId), check('members_role', isOneOf(t.role, roles))],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    orgId: organizationId(),
    identifier: text().notNull(),
    role: text({ enum: roles }).notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
    /** When it was accepted, withdrawn or replaced. */
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index('invites_by_org').on(t.orgId, t.createdAt, t.id), check('invites_role', isOneOf(t.role, roles))],
);
