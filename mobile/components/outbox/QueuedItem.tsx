import type { ReactElement } from 'react';
import { QueuedReportCard } from '@/components/stock/QueuedReportCard';
import { QueuedSurveyCard } from '@/components/surveys/QueuedSurveyCard';
import type { OutboxItem } from '@/store/outbox/outboxSlice';
import { QueuedOrderCard } from './QueuedOrderCard';

export function QueuedItem({ item }: { item: OutboxItem }): ReactElement {
  switch (item.kind) {
    case 'order':
      return <QueuedOrderCard item={item} />;
    case 'surveyResponse':
      return <QueuedSurveyCard item={item} />;
    case 'stockReport':
      return <QueuedReportCard item={item} />;
  }
}
