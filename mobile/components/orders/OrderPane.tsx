import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/ui/QueryState';
import { colors, readable, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useOrderQuery } from '@/services/api/orders';
import type { Move } from './MoveButtons';
import { hasButtons, OrderButtons } from './OrderButtons';
import { OrderDetail } from './OrderDetail';

/** One order, beside the list on a wide screen. */
export function OrderPane({ id, onMove }: { id: string; onMove: (move: Move) => void }): ReactElement {
  const query = useOrderQuery(id);
  const { side } = useSession();
  return (
    <QueryState query={query} showsAge={false}>
      {(order) => (
        <>
          <View style={[styles.fill, readable]}>
            <OrderDetail key={id} order={order} query={query} />
          </View>
          {hasButtons(order, side) && (
            <View style={styles.footer}>
              <View style={[styles.buttons, readable]}>
                <OrderButtons order={order} onMove={onMove} />
              </View>
            </View>
          )}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
