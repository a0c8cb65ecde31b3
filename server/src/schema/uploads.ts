import { uploadPurposes } from '@sro/domain/uploads/schemas';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
  /** Of the picture as it is stored, so that the same one sent again is known whatever its metadata. */
  digest: text().notNull(),
  /** When it was uploaded, attached or last seen in use. */
  neededAt: instant().notNull(),
});

/** The organisations that may see a private upload, besides its owner. */
export const uploadShares = pgTable(
  'upload_shares',
  {
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    orgId: uuid().notNull(),
  },
  (t) => [primaryKey({ columns: [t.uploadId, t.orgId] })],
);
