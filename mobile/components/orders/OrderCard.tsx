import type { OrderSummary } from '@sro/domain/orders/schemas';
import { openStatuses } from '@sro/domain/orders/statuses';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOverdue } from '@/components/ledger/useOverdue';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layouts } from '@/components/ui/layouts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { formatDate, formatDateTime, formatMoney } from '@/utils/format';
import { OrderHeadline } from './OrderHeadline';
import { otherPartyName } from './otherPartyName';

interface Props {
  order: OrderSummary;
  onPress: () => void;
  /** Marks the order that is open beside the list. */
  selected?: boolean;
  /** Makes the card a checkbox. */
  ticked?: boolean;
  /** Buttons, which lie outside the card's own. */
  children?: ReactNode;
}

export function OrderCard({ order, onPress, selected, ticked, children }: Props): ReactElement {
  const { t } = useTranslation();
  const name = otherPartyName(order, useSession().side);
  const total = formatMoney(order.total, order.currency);
  const isOpen = openStatuses.includes(order.status);
  const debt = useOverdue()(order.outletId);
  const overdue = isOpen && debt && t('ledger.overdueAmount', { amount: formatMoney(debt.overdue, debt.currency) });
  const label = t('orders.cardLabel', {
    number: order.number,
    name,
    status: t(`orders.status.${order.status}`),
    total,
  });

  return (
    <Card style={[styles.card, selected && styles.selected]}>
      <Touchable
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        aria-label={overdue ? `${label}, ${overdue}` : label}
        aria-current={selected}
        onPress={() => onPress()}
        style={styles.summary}
      >
        <OrderHeadline order={order} />
        <View style={[layouts.split, styles.line]}>
          {ticked !== undefined && (
            <Icon
              name={ticked ? 'checkbox' : 'square-outline'}
              size={24}
              color={ticked ? colors.orange : colors.outline}
            />
          )}
          <Text variant="title" numberOfLines={2} style={layouts.lead}>
            {name}
          </Text>
          <Text variant="title" tabular>
            {total}
          </Text>
        </View>
        <Text variant="secondary">
          {t('orders.lineCount', { count: order.lineCount })} · {formatDateTime(order.createdAt)}
        </Text>
        {order.requestedDate && isOpen ? (
          <Text variant="label" color={colors.orange}>
            {t('orders.wantedOn', { date: formatDate(order.requestedDate) })}
          </Text>
        ) : null}
        {overdue ? <Pill tone="danger" icon="wallet-outline" label={overdue} /> : null}
      </Touchable>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  selected: { boxShadow: `0 0 0 2px ${colors.orange} inset` },
  summary: { padding: spacing.lg, gap: spacing.xs },
  line: { alignItems: 'flex-start', marginTop: spacing.xs },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
