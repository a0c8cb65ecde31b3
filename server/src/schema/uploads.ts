import { uploadPurposes } from '@sro/domain/uploads/schemas';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { organizations } from './organizations';

export const uploads = pgTable('uploads', {
  id: uuid().primaryKey(),
  /** Null for a logo that was sent during onboarding, until its sender's new organisation takes it. */
  orgId: uuid().references(() => organizations.id),
  byUser: uuid().notNull(),
  purpose: text({ enum: uploadPurposes }).notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  /** When it was uploaded, attached or last seen in use. */
  neededAt: instant().notNull(),
});
