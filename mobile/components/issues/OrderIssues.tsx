import type { OrderSummary } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { sections } from '@/constants/sections';
import { useIssuesInfiniteQuery } from '@/services/api/issues';
import { itemsOf } from '@/services/api/pagedList';
import { NewIssueSheet } from './NewIssueSheet';

/** An order's issues, and the way to open one more. */
export function OrderIssues({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const { currentData } = useIssuesInfiniteQuery({ orderId: order.id });
  const [isOpening, setOpening] = useState(false);
  const { icon, color } = sections.issues;
  return (
    <>
      <Card rows>
        {itemsOf(currentData).map(({ id, subject, status }) => (
          <Row
            key={id}
            icon={icon}
            color={color}
            title={subject}
            subtitle={t(`issues.status.${status}`)}
            onPress={() => router.push(`/issue/${id}`)}
          />
        ))}
        <Row icon="add" color={color} title={t('issues.open')} onPress={() => setOpening(true)} />
      </Card>
      {isOpening && <NewIssueSheet order={order} onClose={() => setOpening(false)} />}
    </>
  );
}
