import type { Problem } from '@sro/domain/errors';
import type { Requote } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showCart } from '@/components/reorder/showCart';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { orderableLines } from '@/store/carts';
import { useAppDispatch } from '@/store/hooks';
import type { OrderWork, OutboxItem } from '@/store/outbox/outboxSlice';
import { returnToCart } from '@/store/outbox/returnToCart';
import { formatMoney } from '@/utils/format';
import { QueuedCard } from './QueuedCard';

export function QueuedOrderCard({ item }: { item: OutboxItem<OrderWork> }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supplierId, supplierName: name, currency, total, cart } = item.draft;

  function explain(refusal: Problem): string | undefined {
    if (refusal.code !== 'price-changed') return undefined;
    const after = formatMoney((refusal as Problem & Requote).total, currency);
    return t('outbox.priceChanged', { before: formatMoney(total, currency), after });
  }

  const edit = {
    label: item.problem && t('outbox.review'),
    takeBack: () => dispatch(returnToCart(item)),
    open: () => showCart(supplierId),
  };

  return (
    <QueuedCard item={item} title={t('outbox.orderFor', { name })} edit={edit} explain={explain}>
      <View style={styles.line}>
        <Text variant="secondary" numberOfLines={2} style={styles.fill}>
          {orderableLines(cart)
            .map((line) => `${line.qty} × ${line.name}`)
            .join(', ')}
        </Text>
        <Text variant="figure" tabular>
          {formatMoney(total, currency)}
        </Text>
      </View>
    </QueuedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
