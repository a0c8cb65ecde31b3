import { useAppSelector } from '@/store/hooks';
import type { OutboxItem, SurveyWork } from '@/store/outbox/outboxSlice';

export function useQueuedResponse(surveyId: string): OutboxItem<SurveyWork> | undefined {
  return useAppSelector(({ outbox }) =>
    outbox.find(
      (item): item is OutboxItem<SurveyWork> => item.kind === 'surveyResponse' && item.body.surveyId === surveyId,
    ),
  );
}

/** A closing, or a colleague's answer, is not mended by answering differently. */
export const isCorrectable = ({ problem }: OutboxItem<SurveyWork>): boolean => problem?.status === 422;
