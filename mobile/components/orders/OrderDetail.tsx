import type { Order } from '@sro/domain/orders/schemas';
import { mayCallOff } from '@sro/domain/orders/statuses';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverdueNotice } from '@/components/ledger/OverdueNotice';
import { OrderIssues } from '@/components/issues/OrderIssues';
import { FocusPoint } from '@/components/ui/FocusPoint';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { CallOffButton } from './CallOffButton';
import { CorrectDeliveryButton } from './CorrectDeliveryButton';
import { OrderFacts } from './OrderFacts';
import { OrderLineRow } from './OrderLineRow';
import { OrderTimeline } from './OrderTimeline';
import { PapersButtons } from './PapersButtons';
import { useLineSearch } from './useLineSearch';

interface Props {
  order: Order;
  query: ComponentProps<typeof List>['query'];
}

/** The lines are the list and the rest is its header, so that only the lines in view are drawn. */
export function OrderDetail({ order, query }: Props): ReactElement {
  const { t } = useTranslation();
  const { side, isAdmin } = useSession();
  const mayAmend = side === 'supplier' && isAdmin;
  const { lines, searchBox } = useLineSearch(order.lines);

  // The lines say what was ordered and what fell short, but a long order would bury its timeline.
  const linesFirst = !searchBox;
  const timeline = (
    <>
      <OrderTimeline order={order}>
        {mayAmend && mayCallOff(order.status) && <CallOffButton order={order} />}
        {mayAmend && order.status === 'delivered' && <CorrectDeliveryButton order={order} />}
      </OrderTimeline>
      <OrderIssues order={order} />
    </>
  );

  return (
    <List
      footer={linesFirst && timeline}
      variant="rows"
      items={lines}
      keyOf={(line) => line.productId}
      renderItem={(line) => <OrderLineRow line={line} order={order} />}
      query={query}
      dated
      empty={{ icon: 'search-outline', title: t('common.noMatch') }}
      header={
        <>
          <FocusPoint />
          <OrderFacts order={order} />
          {side === 'supplier' && <OverdueNotice outletId={order.outletId} />}
          {!linesFirst && timeline}
          <View style={styles.heading}>
            <Text variant="title" role="heading" aria-level={2}>
              {t('orders.lineCount', { count: order.lineCount })}
            </Text>
            {side === 'supplier' && <PapersButtons orderIds={[order.id]} />}
          </View>
          {searchBox && <SearchBox {...searchBox} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
