import { answerPointer, checkAnswers } from '@sro/domain/surveys/checkAnswers';
import type { Answers, Question } from '@sro/domain/surveys/schemas';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { typedNumber } from '@/utils/typedNumber';

/** By question id. A number is still the text that was typed. */
export type TypedAnswers = Record<string, string | string[] | undefined>;

export function typedAnswers(answers: Answers = {}): TypedAnswers {
  return Object.fromEntries(
    Object.entries(answers).map(([id, answer]) => [id, typeof answer === 'number' ? String(answer) : answer]),
  );
}

/** Gives the answers to send, or else what is wrong, by question id. */
export function readTypedAnswers(
  questions: Question[],
  typed: TypedAnswers,
): { answers?: Answers; errors: Map<string, string> } {
  const given = questions.map(({ id, kind }) => {
    const number = kind === 'number' && typedNumber.safeParse(typed[id] ?? '');
    return [id, number && number.success ? number.data : typed[id]] as const;
  });
  const checked = checkAnswers(questions, Object.fromEntries(given));
  if (checked.ok) return { answers: checked.value, errors: new Map() };
  const errors = questions.flatMap(({ id }) => {
    const error = checked.errors.find(({ pointer }) => pointer === answerPointer(id));
    return error ? [[id, fieldErrorText(error)] as const] : [];
  });
  return { errors: new Map(errors) };
}
