import { limits } from '@sro/domain/limits';
import { hasOptions, NewSurvey, questionKinds, surveyStatuses, type Survey } from '@sro/domain/surveys/schemas';
import { z } from 'zod';
import { newId } from '@/utils/newId';

const TypedQuestion = z
  .object({
    id: z.string(),
    kind: z.enum(questionKinds),
    label: z.string(),
    options: z.string(),
    required: z.boolean(),
  })
  .transform(({ options, ...question }) => {
    const lines = options.split('\n').map((line) => line.trim());
    return { ...question, options: hasOptions(question.kind) ? lines.filter(Boolean) : undefined };
  })
  // The choices share one field, so a fault in one of them must point at the whole.
  .refine(({ options = [] }) => options.every((option) => option.length <= limits.name), {
    path: ['options'],
    error: 'too-long',
    params: { max: limits.name },
  });

export const TypedSurvey = z
  .object({
    title: z.string(),
    status: z.enum(surveyStatuses),
    closesAt: z.string().nullable(),
    questions: z.array(TypedQuestion),
  })
  .transform((survey): z.input<typeof NewSurvey> => survey)
  .pipe(NewSurvey);
export type TypedSurvey = z.input<typeof TypedSurvey>;

export function blankQuestion(): TypedSurvey['questions'][number] {
  return { id: newId(), kind: 'single', label: '', options: '', required: true };
}

export function typedSurvey(survey: Survey | undefined): TypedSurvey {
  if (!survey) return { title: '', status: 'draft', closesAt: null, questions: [blankQuestion()] };
  const { title, status, closesAt } = survey;
  const questions = survey.questions.map(({ options = [], ...question }) => ({
    ...question,
    options: options.join('\n'),
  }));
  return { title, status, closesAt, questions };
}
