import type { Question, Survey } from '@sro/domain/surveys/schemas';
import type { Member } from '../support/people';
import { DAY, type Step } from './planOrders';
import { roll } from './roll';
import type { SeededSupplier } from './seedSupplier';

const RATINGS = ['Always on time', 'Mostly on time', 'Often late'];
const DAYS = ['Monday', 'Wednesday', 'Friday'];

const questions: Question[] = [
  { id: 'timing', kind: 'single', label: 'How punctual are our deliveries?', options: RATINGS, required: true },
  { id: 'days', kind: 'multiple', label: 'Which delivery days suit you?', options: DAYS, required: true },
  { id: 'shelves', kind: 'number', label: 'How many shelves hold our products?', required: false },
  { id: 'wishes', kind: 'text', label: 'What should we do better?', required: false },
  { id: 'door', kind: 'photo', label: 'Show us where to leave deliveries', required: false },
];

interface SeededSurveys {
  steps: Step[];
  planAnswers: (outlet: Member, index: number) => Step[];
}

/** One survey that has closed and one that is open. Every second outlet, the first too, has yet to answer that one. */
export async function seedSurveys({ owner: { api } }: SeededSupplier, now: number): Promise<SeededSurveys> {
  const create = (title: string): Promise<Survey> => api.post('/surveys', { title, questions, status: 'published' });
  const past = await create('Last season’s deliveries');
  const current = await create('How are our deliveries?');

  function answer(outlet: Member, { id: surveyId, title }: Survey, daysAgo: number): Step {
    const pick = (sides: number): number => roll(`${outlet.name} ${title} ${sides}`, sides);
    const answers = {
      timing: RATINGS[pick(3)],
      days: DAYS.slice(pick(2)),
      shelves: 1 + pick(5),
      wishes: pick(2) ? 'A call before the van arrives would help.' : '',
    };
    return { at: now - daysAgo * DAY, run: () => outlet.api.post('/survey-responses', { surveyId, answers }) };
  }

  return {
    steps: [{ at: now - 50 * DAY, run: () => api.patch(`/surveys/${past.id}`, { status: 'closed' }) }],
    planAnswers: (outlet, index) => [
      answer(outlet, past, 60 + index),
      ...(index % 2 ? [answer(outlet, current, index)] : []),
    ],
  };
}
