import { z } from 'zod';
import type { FieldError } from '../errors';
import { longText, uploadUrl } from '../fields';
import { check, fieldError, type Checked } from '../validation';
import type { Answers, Question } from './schemas';

function answerTo({ kind, options = [] }: Question): z.ZodType<Answers[string]> {
  switch (kind) {
    case 'single':
      return z.enum(options);
    case 'multiple':
      return z.array(z.enum(options)).transform((chosen) => options.filter((option) => chosen.includes(option)));
    case 'number':
      return z.number('number');
    case 'text':
      return longText;
    case 'photo':
      return uploadUrl;
  }
}

function isBlank(answer: unknown): boolean {
  if (typeof answer === 'string') return answer.trim() === '';
  return Array.isArray(answer) ? answer.length === 0 : answer === null || answer === undefined;
}

export const answerPointer = (questionId: string): string =>
  `/answers/${questionId.replaceAll('~', '~0').replaceAll('/', '~1')}`;

/** Checks answers against a survey's questions, for the form and the server. The result leaves blank ones out. */
export function checkAnswers(questions: Question[], given: Record<string, unknown>): Checked<Answers> {
  const answers: Answers = {};
  const errors: FieldError[] = [];
  for (const question of questions) {
    const pointer = answerPointer(question.id);
    if (isBlank(given[question.id])) {
      if (question.required) errors.push(fieldError(pointer, { rule: 'required' }));
      continue;
    }
    const checked = check(answerTo(question), given[question.id]);
    if (checked.ok) answers[question.id] = checked.value;
    else errors.push(...checked.errors.slice(0, 1).map((error) => ({ ...error, pointer })));
  }
  const stray = Object.keys(given).find((key) => !questions.some((question) => question.id === key));
  if (stray !== undefined) errors.push(fieldError('/answers', { rule: 'unknown-field', params: { names: stray } }));
  return errors.length > 0 ? { ok: false, errors } : { ok: true, value: answers };
}

/** The photos among checked answers, each with its question. */
export function photoAnswers(questions: Question[], answers: Answers): { questionId: string; url: string }[] {
  return questions.flatMap(({ id, kind }) => {
    const url = answers[id];
    return kind === 'photo' && typeof url === 'string' ? [{ questionId: id, url }] : [];
  });
}
