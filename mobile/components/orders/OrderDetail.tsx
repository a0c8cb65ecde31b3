import type { Order } from '@sro/domain/orders/schemas';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useMatches } from '@/hooks/useMatches';
import { OrderFacts } from './OrderFacts';
import { OrderLineRow } from './OrderLineRow';
import { OrderTimeline } from './OrderTimeline';

const SEARCHABLE_FROM = 15;

const wordsOf = ({ name, sku }: Order['lines'][number]): string => `${name} ${sku}`;

interface Props {
  order: Order;
  query: ComponentProps<typeof List>['query'];
}

/** The lines are the list and the rest is its header, so that only the lines in view are drawn. */
export function OrderDetail({ order, query }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const lines = useMatches(order.lines, wordsOf, search);

  return (
    <List
      variant="rows"
      items={lines}
      keyOf={(line) => line.productId}
      renderItem={(line) => <OrderLineRow line={line} currency={order.currency} />}
      query={query}
      empty={{ icon: 'search-outline', title: t('common.noMatch') }}
      header={
        <>
          <OrderFacts order={order} />
          <OrderTimeline order={order} />
          <Text variant="title" role="heading" aria-level={2}>
            {t('orders.lineCount', { count: order.lineCount })}
          </Text>
          {order.lineCount >= SEARCHABLE_FROM && (
            <SearchBox value={search} onChangeText={setSearch} placeholder={t('orders.detail.findLine')} />
          )}
        </>
      }
    />
  );
}
