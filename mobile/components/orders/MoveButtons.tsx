import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { OrderStatus } from '@sro/domain/orders/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { isSetback } from './statusLooks';

export interface Move {
  order: OrderSummary;
  status: Exclude<OrderStatus, 'submitted'>;
}

/** A button for each status that the server says may come next, with the way forward last. */
export function MoveButtons({ order, onMove }: { order: OrderSummary; onMove: (move: Move) => void }): ReactElement {
  const { t } = useTranslation();
  const statuses = order.nextStatuses
    .filter((status) => status !== 'submitted')
    .sort((a, b) => Number(isSetback(b)) - Number(isSetback(a)));

  return (
    <View style={styles.line}>
      {statuses.map((status) => {
        const action = t(`orders.move.${status}.action`);
        return (
          <Button
            key={status}
            label={action}
            accessibilityLabel={t('orders.move.label', { action, number: order.number })}
            variant={isSetback(status) ? 'outlined' : 'filled'}
            danger={isSetback(status)}
            onPress={() => onMove({ order, status })}
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
