import type { Order } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { formatDate, formatDateTime, formatMoney } from '@/utils/format';
import { OrderHeadline } from './OrderHeadline';
import { otherPartyName } from './otherPartyName';

function Fact({ label, value, large }: { label: string; value: string; large?: boolean }): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant={large ? 'strong' : 'secondary'}>{label}</Text>
      <Text variant={large ? 'total' : 'label'} tabular={large}>
        {value}
      </Text>
    </View>
  );
}

/** The totals come before the lines, which may run to hundreds. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const money = (amount: string): string => formatMoney(amount, order.currency);

  return (
    <Card>
      <OrderHeadline order={order} />
      <View>
        <Text variant="title">{otherPartyName(order, side)}</Text>
        {side === 'supplier' && order.outletAddress ? (
          <Text variant="secondary" selectable>
            {order.outletAddress}
          </Text>
        ) : null}
      </View>
      <Fact label={t('orders.detail.placed')} value={formatDateTime(order.createdAt)} />
      {order.requestedDate ? (
        <Fact label={t('orders.detail.requestedDate')} value={formatDate(order.requestedDate)} />
      ) : null}
      {order.note ? (
        <View>
          <Text variant="secondary">{t('orders.detail.note')}</Text>
          <Text selectable>{order.note}</Text>
        </View>
      ) : null}
      {order.enteredBySupplier && <Pill icon="call-outline" label={t('orders.detail.enteredBySupplier')} />}
      <Divider />
      {order.orderedTotal !== order.total && (
        <Fact label={t('orders.detail.orderedTotal')} value={money(order.orderedTotal)} />
      )}
      {Number(order.discount) > 0 && (
        <>
          <Fact label={t('orders.detail.subtotal')} value={money(order.subtotal)} />
          <Fact label={t('orders.detail.discount')} value={money(`-${order.discount}`)} />
        </>
      )}
      <Fact label={t('orders.detail.total')} value={money(order.total)} large />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
