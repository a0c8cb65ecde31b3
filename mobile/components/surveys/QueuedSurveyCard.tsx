import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedCard } from '@/components/outbox/QueuedCard';
import { Text } from '@/components/ui/Text';
import type { OutboxItem, SurveyWork } from '@/store/outbox/outboxSlice';
import { isCorrectable } from './useQueuedResponse';

export function QueuedSurveyCard({
  item,
  isOnSurvey,
}: {
  item: OutboxItem<SurveyWork>;
  isOnSurvey?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // The survey's form reads a refused item where it lies.
  const edit = { takeBack: () => Promise.resolve(true), open: () => router.push(`/survey/${item.body.surveyId}`) };
  return (
    <QueuedCard
      item={item}
      title={t('surveys.queuedTitle', { name: item.draft.supplierName })}
      edit={!isOnSurvey && isCorrectable(item) ? edit : undefined}
    >
      <Text variant="secondary">{item.draft.title}</Text>
    </QueuedCard>
  );
}
