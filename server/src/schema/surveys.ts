import { surveyStatuses, type Answers, type Question } from '@sro/domain/surveys/schemas';
import { check, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, version } from './columns';
import { organizationId } from './organizations';

export const surveys = pgTable(
  'surveys',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    title: text().notNull(),
    status: text({ enum: surveyStatuses }).notNull(),
    questions: jsonb().$type<Question[]>().notNull(),
    closesAt: instant(),
    createdAt: instant().notNull(),
    version: version(),
  },
  (t) => [
    index('surveys_by_supplier').on(t.supplierId, t.createdAt, t.id),
    check('surveys_status', isOneOf(t.status, surveyStatuses)),
  ],
);

export const surveyResponses = pgTable(
  'survey_responses',
  {
    id: uuid().primaryKey(),
    supplierId: uuid().notNull(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id),
    outletId: organizationId(),
    answers: jsonb().$type<Answers>().notNull(),
    /** Those among the answers, so that the sweep of unused uploads can find them. */
    photoUrls: text().array().notNull(),
    submittedAt: instant().notNull(),
  },
  (t) => [
    unique('survey_responses_once').on(t.outletId, t.surveyId),
    index('survey_responses_by_survey').on(t.surveyId, t.submittedAt, t.id),
    index('survey_responses_by_supplier').on(t.supplierId, t.submittedAt, t.id),
  ],
);
