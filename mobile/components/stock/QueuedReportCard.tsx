import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedCard } from '@/components/outbox/QueuedCard';
import { Text } from '@/components/ui/Text';
import { useStockStatusQuery } from '@/services/api/stockReports';
import { useAppDispatch } from '@/store/hooks';
import type { OutboxItem, ReportWork } from '@/store/outbox/outboxSlice';
import { returnToDraft } from '@/store/outbox/returnToDraft';
import { openReportForm } from './openReportForm';
import { reportContents } from './reportContents';

export function QueuedReportCard({ item }: { item: OutboxItem<ReportWork> }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { draft, body } = item;
  const title = t(draft.form === 'count' ? 'stock.countFor' : 'stock.photosFor', { name: draft.supplierName });
  const displays = useStockStatusQuery().data?.items.flatMap((status) => status.displays);
  // A program that has ended, or dropped this outlet, has no form to go back to.
  const isClosed = draft.programId && displays?.every(({ programId }) => programId !== draft.programId);
  const edit = { takeBack: () => dispatch(returnToDraft(item)), open: () => openReportForm(draft) };

  return (
    <QueuedCard item={item} title={title} edit={isClosed ? undefined : edit}>
      <Text variant="secondary">
        {[draft.programTitle, reportContents(body.lines.length, body.photoUrls.length)].filter(Boolean).join(' · ')}
      </Text>
    </QueuedCard>
  );
}
