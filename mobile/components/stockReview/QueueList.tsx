import type { FlashListRef } from '@shopify/flash-list';
import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { thumbnailUrl } from '@sro/domain/uploads/schemas';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/utils/format';
import type { Queue } from './useReviewQueue';

export function QueueList({
  queue: { query, reports, openId },
  onOpen,
}: {
  queue: Queue;
  onOpen: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<StockReportSummary>>(null);
  const index = reports.findIndex(({ id }) => id === openId);
  useEffect(() => {
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [index]);

  function detailOf({ repeatedPhotos, late, programTitle }: StockReportSummary): string {
    if (repeatedPhotos.length > 0) return t('review.flags.repeated');
    return late ? t('review.flags.late') : (programTitle ?? t('review.noProgram'));
  }

  return (
    <List
      ref={list}
      variant="rows"
      query={query}
      items={reports}
      empty={{ icon: 'checkmark-done-outline', title: t('review.empty'), message: t('review.emptyHint') }}
      renderItem={(report) => (
        <Row
          left={<Picture isPrivate url={report.photoUrls[0] && thumbnailUrl(report.photoUrls[0])} size={48} />}
          title={report.outletName}
          subtitle={`${formatDate(report.submittedAt)}\n${detailOf(report)}`}
          selected={report.id === openId}
          onPress={() => onOpen(report.id)}
        />
      )}
    />
  );
}
