import type { Order, OrderEvent } from '@sro/domain/orders/schemas';
import { openStatuses, type OrderStatus } from '@sro/domain/orders/statuses';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { colors, spacing, tones } from '@/constants/theme';
import { formatDateTime } from '@/utils/format';
import { statusLooks } from './statusLooks';

const wayToDelivery: OrderStatus[] = [...openStatuses, 'delivered'];

/** What has happened, then the steps that an open order still has before it. */
function stepsOf({ events, status }: Order): { status: OrderStatus; event?: OrderEvent }[] {
  const ahead = openStatuses.includes(status) ? wayToDelivery.slice(wayToDelivery.indexOf(status) + 1) : [];
  return [...events.map((event) => ({ status: event.status, event })), ...ahead.map((next) => ({ status: next }))];
}

function EventFacts({ order, event }: { order: Order; event: OrderEvent }): ReactElement {
  const { t } = useTranslation();
  const business = event.bySide === 'supplier' ? order.supplierName : order.outletName;
  return (
    <>
      <Text variant="secondary">{formatDateTime(event.at)}</Text>
      <Text variant="secondary">{t('orders.detail.by', { person: event.byName, business })}</Text>
      {event.reason ? <Text selectable>{t('orders.detail.reason', { reason: event.reason })}</Text> : null}
    </>
  );
}

export function OrderTimeline({ order, children }: { order: Order; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const steps = stepsOf(order);

  return (
    <Card title={t('orders.detail.timeline')}>
      <View role="list" aria-label={t('orders.detail.timeline')}>
        {steps.map(({ status, event }, index) => {
          const { icon, tone } = statusLooks[status];
          const isLast = index === steps.length - 1;
          return (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <IconDisc icon={icon} size={32} color={event ? tones[tone].text : colors.outline} />
                {!isLast && <View style={styles.stem} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                {event ? (
                  <>
                    <Text variant="strong">{t(`orders.status.${status}`)}</Text>
                    <EventFacts order={order} event={event} />
                  </>
                ) : (
                  <Text color={colors.secondary}>
                    {t(`orders.status.${status}`)} <Text variant="caption">· {t('orders.detail.notYet')}</Text>
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  stem: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
});
