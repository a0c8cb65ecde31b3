import type { OrderSummary } from '@sro/domain/orders/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useOrderQuery } from '@/services/api/orders';
import type { Move } from './MoveButtons';
import { isSetback } from './statusLooks';

interface Desk {
  orders: OrderSummary[];
  openId?: string;
  onOpen: (id: string, index: number) => void;
  onMove: (move: Move) => void;
  onTick?: (order: OrderSummary) => void;
}

/** Works the list and the order beside it from the keyboard. */
export function useDeskKeys({ orders, openId, onOpen, onMove, onTick }: Desk): void {
  const wide = useIsWide();
  const focused = useIsFocused();
  const index = orders.findIndex(({ id }) => id === openId);
  const loaded = useOrderQuery(openId ?? '', { skip: !openId }).currentData;
  const open = orders[index] ?? loaded;

  // When the open order leaves the list, the next one is the one that took its place.
  const lastIndex = useRef(0);
  useEffect(() => {
    if (index >= 0) lastIndex.current = index;
  }, [index]);

  function step(by: 1 | -1): void {
    const wanted = index >= 0 ? index + by : lastIndex.current + Math.min(by, 0);
    const next = Math.max(0, Math.min(orders.length - 1, wanted));
    if (orders[next]) onOpen(orders[next].id, next);
  }

  function ask(setback: boolean): void {
    const status = open?.nextStatuses.find((next) => isSetback(next) === setback);
    if (open && status && status !== 'submitted') onMove({ order: open, status });
  }

  const keys = {
    j: () => step(1),
    k: () => step(-1),
    n: () => ask(false),
    r: () => ask(true),
    x: () => void (open && onTick?.(open)),
  };
  useShortcuts(wide && focused ? keys : {});
}
