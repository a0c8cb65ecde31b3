import type { OrderStatus } from '@sro/domain/orders/statuses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from '@/components/orders/OrderCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useOrdersInfiniteQuery } from '@/services/api/orders';
import { itemsOf } from '@/services/api/pagedList';

interface Props {
  title: string;
  statuses: OrderStatus[];
  /** Opens the Orders tab on the same orders. */
  listParams: Record<string, string>;
  empty: { title: string; subtitle: string };
}

const SHOWN = 3;

export function LatestOrders({ title, statuses, listParams, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useOrdersInfiniteQuery({ status: statuses.join(',') });
  const orders = itemsOf(query.currentData);

  return (
    <Group title={title}>
      <QueryState query={query}>
        {() => (
          <>
            {orders.length === 0 && (
              <Card rows>
                <Row icon="receipt-outline" {...empty} />
              </Card>
            )}
            {orders.slice(0, SHOWN).map((order) => (
              <OrderCard key={order.id} order={order} onPress={() => router.push(`/order/${order.id}`)} />
            ))}
            {orders.length > SHOWN && (
              <Button
                variant="text"
                label={t('home.seeAll')}
                onPress={() => router.navigate({ pathname: '/orders', params: listParams })}
              />
            )}
          </>
        )}
      </QueryState>
    </Group>
  );
}
