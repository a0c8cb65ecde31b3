import { EITHER } from '@sro/domain/readTypedAmount';
import { answerPointer, checkAnswers } from '@sro/domain/surveys/checkAnswers';
import type { Answers, Question } from '@sro/domain/surveys/schemas';
import { fieldError } from '@sro/domain/validation';
import type { TypedAnswers } from '@/store/surveyDrafts';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { formatNumber } from '@/utils/format';
import { typedNumber } from '@/utils/typedNumber';

export function typedAnswers(answers: Answers = {}): TypedAnswers {
  return Object.fromEntries(
    Object.entries(answers).map(([id, answer]) => [id, typeof answer === 'number' ? String(answer) : answer]),
  );
}

/** Either mark is taken for a decimal one, since keypads differ, unless the language writes its thousands that way. */
function mayMeanThousands(typed: string): boolean {
  const decimalMark = formatNumber(0.5).charAt(1);
  return EITHER.test(typed.trim().replace(/^[-+]/, '')) && !typed.includes(decimalMark);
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
  const faults = questions
    .filter(({ id, kind }) => kind === 'number' && mayMeanThousands(String(typed[id])))
    .map(({ id }) => fieldError(answerPointer(id), { rule: 'amount-ambiguous' }));
  if (!checked.ok) faults.push(...checked.errors);
  else if (faults.length === 0) return { answers: checked.value, errors: new Map() };
  const errors = questions.flatMap(({ id }) => {
    const error = faults.find(({ pointer }) => pointer === answerPointer(id));
    return error ? [[id, fieldErrorText(error)] as const] : [];
  });
  return { errors: new Map(errors) };
}
