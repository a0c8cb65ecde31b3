import type { Survey } from './schemas';

/** The status that counts: a published survey is closed from `closesAt` on. */
export function surveyPhase({ status, closesAt }: Pick<Survey, 'status' | 'closesAt'>, now: Date): Survey['status'] {
  return status === 'published' && closesAt !== null && new Date(closesAt) <= now ? 'closed' : status;
}
