import type { OrderSummary } from '@sro/domain/orders/schemas';
import { nextStatuses } from '@sro/domain/orders/statuses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FocusPoint } from '@/components/ui/FocusPoint';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { Selection } from '@/hooks/useSelection';
import { useLazyNewestOrdersQuery, type OrderFilters } from '@/services/api/orders';
import { toast } from '@/utils/toast';
import { BatchDialog, type BatchMove } from './BatchDialog';
import { BatchResults, type Outcome } from './BatchResults';
import { PapersButtons } from './PapersButtons';
import type { ListFilters } from './useOrderFilters';
import { useOrderList } from './useOrderList';

const batchStatuses = ['confirmed', 'shipping', 'delivered'] as const;

/** What can be done to the ticked orders. Each button takes those of them that are ready for it. */
export function SelectionBar({
  selection,
  filters: { request, sort },
}: {
  selection: Selection<OrderSummary>;
  filters: ListFilters;
}): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<BatchMove>();
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const [readNewest] = useLazyNewestOrdersQuery();
  const selectAll = useAction((filters: OrderFilters) => readNewest(filters), {
    onDone: ({ items, nextCursor }) => {
      selection.set(items);
      if (nextCursor) toast.info(t('orders.batch.capped', { total: items.length }));
    },
  });
  const count = selection.items.length;
  // A ticked order may have been moved since, here or by someone else.
  const listed = new Map(useOrderList(request, sort).orders.map((order) => [order.id, order]));
  const ticked = selection.items.map((order) => {
    const latest = listed.get(order.id);
    return latest && latest.version > order.version ? latest : order;
  });
  const batches = batchStatuses
    .map((status) => ({ status, orders: ticked.filter((order) => order.nextStatuses.includes(status)) }))
    .filter(({ orders }) => orders.length > 0);

  /** The moved orders stay ticked, ready for their papers and their next step. */
  function finish({ status, orders }: BatchMove, results: Outcome[]): void {
    const sent = new Set(orders.map(({ id }) => id));
    const moved = results
      .filter(({ error }) => !error)
      .map(({ order }): OrderSummary => ({ ...order, status, nextStatuses: nextStatuses(status, 'supplier') }));
    selection.set([...selection.items.filter(({ id }) => !sent.has(id)), ...moved]);
    setAsked(undefined);
    setOutcomes(results);
  }

  return (
    <>
      <FocusPoint />
      <View style={styles.heading}>
        <Text variant="strong" role="status" style={styles.count}>
          {t('orders.batch.selected', { count })}
        </Text>
        {count > 0 && (
          <Button
            variant="text"
            label={t('orders.batch.none')}
            onPress={() => selection.set([])}
            style={styles.shrink}
          />
        )}
        <Button
          variant="text"
          label={t('orders.batch.all')}
          busy={selectAll.busy}
          onPress={() => void selectAll.run(request)}
          style={styles.shrink}
        />
        {count > 0 && <PapersButtons orderIds={selection.items.map(({ id }) => id)} />}
      </View>
      {batches.length > 0 && (
        <View style={styles.line}>
          {batches.map((batch, place) => (
            <Button
              // The next step takes over this button, and so the keyboard's focus.
              key={place}
              label={t(`orders.batch.${batch.status}.action`, { count: batch.orders.length })}
              onPress={() => setAsked(batch)}
              style={styles.grow}
            />
          ))}
        </View>
      )}
      {asked && (
        <BatchDialog {...asked} onDone={(results) => finish(asked, results)} onClose={() => setAsked(undefined)} />
      )}
      {outcomes && <BatchResults outcomes={outcomes} onClose={() => setOutcomes(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
