import type { Order } from '@sro/domain/orders/schemas';
import type { Side } from '@sro/domain/organizations/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderAgainButton } from '@/components/reorder/OrderAgainButton';
import { layouts } from '@/components/ui/layouts';
import { useSession } from '@/hooks/useSession';
import { MoveButtons, type Move } from './MoveButtons';

export function hasButtons(order: Order, side: Side): boolean {
  return side === 'outlet' || order.nextStatuses.length > 0;
}

/** What goes under an open order: its next statuses and, for the buyer, "Order again". */
export function OrderButtons({ order, onMove }: { order: Order; onMove: (move: Move) => void }): ReactElement {
  const { side } = useSession();
  const canMove = order.nextStatuses.length > 0;
  return (
    <View style={layouts.wrap}>
      {canMove && (
        <View style={styles.moves}>
          <MoveButtons order={order} onMove={onMove} />
        </View>
      )}
      {side === 'outlet' && (
        <OrderAgainButton order={order} variant={canMove ? 'outlined' : 'filled'} style={layouts.grow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ moves: { flexGrow: 1, maxWidth: '100%' } });
