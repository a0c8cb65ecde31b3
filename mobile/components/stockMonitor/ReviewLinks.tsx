import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useReviewQueueInfiniteQuery } from '@/services/api/stockMonitor';

/** The ways from the monitor to the work on displays. */
export function ReviewLinks(): ReactElement {
  const { t } = useTranslation();
  const total = useReviewQueueInfiniteQuery({}).data?.pages[0]?.total ?? 0;
  return (
    <Card rows>
      <Row
        icon="camera-outline"
        title={t('review.open')}
        subtitle={total > 0 ? t('review.waiting', { total }) : null}
        onPress={() => router.push('/stock-review')}
      />
      <Row icon="ribbon-outline" title={t('review.compliance.title')} onPress={() => router.push('/compliance')} />
    </Card>
  );
}
