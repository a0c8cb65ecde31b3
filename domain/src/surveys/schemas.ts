import { z } from 'zod';
import { id, name, PageQuery, time, version } from '../fields';
import { limits } from '../limits';

export const questionKinds = ['single', 'multiple', 'number', 'text', 'photo'] as const;
export type QuestionKind = (typeof questionKinds)[number];
export const surveyStatuses = ['draft', 'published', 'closed'] as const;

export const hasOptions = (kind: QuestionKind): boolean => kind === 'single' || kind === 'multiple';
const hasRepeats = (values: string[]): boolean => new Set(values).size < values.length;

export const Question = z
  .strictObject({
    /** The key of its answer. */
    id: name.refine((key) => !(key in Object.prototype), 'invalid'),
    kind: z.enum(questionKinds),
    label: name,
    options: z.array(name).max(limits.questionOptions).optional(),
    required: z.boolean(),
  })
  .superRefine(({ kind, options = [] }, issues) => {
    const refuse = (message: string, params?: { min: number }): void =>
      issues.addIssue({ code: 'custom', path: ['options'], message, params });
    if (!hasOptions(kind) && options.length > 0) refuse('not-allowed');
    if (hasOptions(kind) && options.length < 2) refuse('too-few', { min: 2 });
    if (hasRepeats(options)) refuse('repeated');
  });
export type Question = z.infer<typeof Question>;

const Questions = z
  .array(Question)
  .min(1)
  .max(limits.surveyQuestions)
  .refine((questions) => !hasRepeats(questions.map((question) => question.id)), 'repeated')
  .refine((questions) => questions.filter(({ kind }) => kind === 'photo').length <= limits.photosPerRecord, {
    error: 'too-many-photo-questions',
    params: { max: limits.photosPerRecord },
  });

/** By question id: an option, a list of options, a number, a text or an upload's `url`. */
export const Answers = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.array(z.string()).max(limits.questionOptions)]),
);
export type Answers = z.infer<typeof Answers>;

export const SurveyResponse = z.object({
  id,
  surveyId: id,
  supplierId: id,
  outletId: id,
  outletName: z.string(),
  answers: Answers,
  submittedAt: time,
});
export type SurveyResponse = z.infer<typeof SurveyResponse>;

export const Survey = z.object({
  id,
  supplierId: id,
  supplierName: z.string(),
  title: z.string(),
  /** Stays `published` when `closesAt` passes, though no more answers are taken. */
  status: z.enum(surveyStatuses),
  questions: z.array(Question),
  closesAt: time.nullable(),
  /** Null for an outlet. */
  responseCount: z.number().nullable(),
  /** The calling outlet's own. Null for the supplier. */
  response: SurveyResponse.nullable(),
  createdAt: time,
  version,
});
export type Survey = z.infer<typeof Survey>;

const SurveyFields = z.strictObject({
  title: name,
  status: z.enum(surveyStatuses),
  questions: Questions,
  closesAt: time.refine((moment) => moment >= '1900' && moment < '9999', 'time').nullish(),
});

export const NewSurvey = SurveyFields.extend({ id: id.optional() });
export type NewSurvey = z.infer<typeof NewSurvey>;

export const SurveyPatch = SurveyFields.partial();
export type SurveyPatch = z.infer<typeof SurveyPatch>;

export const SurveyQuery = PageQuery.extend({
  supplierId: id.optional(),
  status: z.enum(surveyStatuses).optional(),
  /** Only those that take answers now, and that the calling outlet has not answered. */
  open: z.stringbool().optional(),
});
export type SurveyQuery = z.infer<typeof SurveyQuery>;

/** Counted before any is read, since describing the faults of a flood of answers would fill the server's memory. */
function refuseTooMany(answers: Record<string, Answers[string] | null>, issues: z.RefinementCtx): unknown {
  if (Object.keys(answers ?? {}).length <= limits.surveyQuestions) return answers;
  issues.addIssue({ code: 'custom', message: 'too-many', params: { max: limits.surveyQuestions } });
  return z.NEVER;
}

export const NewSurveyResponse = z.strictObject({
  id: id.optional(),
  surveyId: id,
  /** Checked against the survey's questions. Null, a blank text and an empty list leave a question unanswered. */
  answers: z.preprocess(refuseTooMany, z.record(z.string(), Answers.valueType.nullable())),
});
export type NewSurveyResponse = z.infer<typeof NewSurveyResponse>;

export const SurveyResponseQuery = PageQuery.extend({ surveyId: id.optional() });
export type SurveyResponseQuery = z.infer<typeof SurveyResponseQuery>;
