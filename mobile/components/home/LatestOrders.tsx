import type { OrderStatus } from '@sro/domain/orders/statuses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderCard } from '@/components/orders/OrderCard';
import { useOrdersInfiniteQuery } from '@/services/api/orders';
import { itemsOf } from '@/services/api/pagedList';
import { Latest } from './Latest';

interface Props {
  title: string;
  statuses: OrderStatus[];
  /** Opens the Orders tab on the same orders. */
  listParams: Record<string, string>;
  empty: { title: string; subtitle: string };
}

export function LatestOrders({ title, statuses, listParams, empty }: Props): ReactElement {
  const query = useOrdersInfiniteQuery({ status: statuses.join(',') });
  return (
    <Latest
      title={title}
      query={query}
      items={itemsOf(query.currentData)}
      renderItem={(order) => <OrderCard order={order} onPress={() => router.push(`/order/${order.id}`)} />}
      onSeeAll={() => router.navigate({ pathname: '/orders', params: listParams })}
      empty={{ icon: 'receipt-outline', ...empty }}
    />
  );
}
