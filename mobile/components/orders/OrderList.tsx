import type { FlashListRef } from '@shopify/flash-list';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueuedOrderCard } from '@/components/outbox/QueuedOrderCard';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { colors, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { Selection } from '@/hooks/useSelection';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';
import { MoveButtons, type Move } from './MoveButtons';
import { OrderCard } from './OrderCard';
import { useDeskKeys } from './useDeskKeys';
import type { ListFilters, OrderView } from './useOrderFilters';
import { useOrderList } from './useOrderList';

interface Props {
  filters: ListFilters;
  selection: Selection<OrderSummary>;
  selectedId?: string;
  onOpen: (id: string) => void;
  onMove: (move: Move) => void;
}

function useEmptyState(view: OrderView): EmptyStateProps {
  const { t } = useTranslation();
  const { side } = useSession();
  if (view === 'history') {
    return { icon: 'time-outline', title: t('orders.empty.history'), message: t('orders.empty.historyHint') };
  }
  const { route } = side === 'supplier' ? sections.outlets : sections.catalogue;
  return {
    icon: sections.orders.icon,
    title: t('orders.empty.open'),
    message: t(`orders.empty.${side}.hint`),
    action: { label: t(`orders.empty.${side}.action`), onPress: () => router.navigate(route) },
  };
}

export function OrderList({ filters, selection, selectedId, onOpen, onMove }: Props): ReactElement {
  const { side } = useSession();
  const { t } = useTranslation();
  const { orders, query, isPartial } = useOrderList(filters.request, filters.sort);
  const empty = useEmptyState(filters.view);
  const list = useRef<FlashListRef<OrderSummary>>(null);
  const outbox = useAppSelector((state) => state.outbox);
  const isNarrowed = filters.isNarrowed || filters.status !== undefined;
  const otherView = filters.view === 'open' ? 'history' : 'open';
  const queued = filters.view === 'open' && !isNarrowed ? outbox.filter((item) => item.kind === 'order') : [];
  // On a wide screen the buttons are beside the list, which leaves room for more orders.
  const wide = useIsWide();
  const hasButtons = side === 'supplier' && !selection.isOn && !wide;
  useDeskKeys({
    orders,
    openId: selectedId,
    onMove,
    onTick: side === 'supplier' ? selection.toggle : undefined,
    onOpen: (id, index) => {
      onOpen(id);
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  });

  return (
    <List
      // Other filters start from the top.
      key={JSON.stringify([filters.request, filters.sort])}
      ref={list}
      items={orders}
      query={query}
      dated
      caption={
        filters.isSortable &&
        orders.length > 1 && (
          <Button
            variant="text"
            icon="swap-vertical"
            label={t(`orders.sort.${filters.sort ?? 'newest'}`)}
            onPress={() => filters.setSort(filters.sort ? undefined : 'outlet')}
          />
        )
      }
      header={
        isPartial ? (
          <Notice message={t('orders.savedOnly')} />
        ) : (
          queued.length > 0 && queued.map((item) => <QueuedOrderCard key={item.id} item={item} />)
        )
      }
      footer={
        filters.isNarrowed &&
        !filters.hasDays &&
        query?.fulfilledTimeStamp !== undefined &&
        orders.length === 0 && (
          <Button variant="text" label={t(`orders.lookIn.${otherView}`)} onPress={() => filters.setView(otherView)} />
        )
      }
      empty={empty}
      filtered={isNarrowed}
      onClearFilters={filters.clear}
      renderItem={(order, index) => (
        <>
          {filters.sort && order.outletId !== orders[index - 1]?.outletId && (
            <Text variant="label" color={colors.secondary} role="heading" aria-level={2} style={styles.outlet}>
              {order.outletName}
            </Text>
          )}
          <OrderCard
            order={order}
            selected={order.id === selectedId}
            ticked={selection.isOn ? selection.has(order.id) : undefined}
            onPress={() => (selection.isOn ? selection.toggle(order) : onOpen(order.id))}
          >
            {hasButtons && order.nextStatuses.length > 0 && <MoveButtons order={order} onMove={onMove} />}
          </OrderCard>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ outlet: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm } });
