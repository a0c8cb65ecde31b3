import type { OrderSummary } from '@sro/domain/orders/schemas';
import { useState } from 'react';

export interface Selection {
  isOn: boolean;
  orders: OrderSummary[];
  has: (id: string) => boolean;
  toggle: (order: OrderSummary) => void;
  set: (orders: OrderSummary[]) => void;
  end: () => void;
}

/** The ticked orders. They are dropped when `scope` changes, so that none is acted on from behind a new filter. */
export function useSelection(scope: string): Selection {
  const [state, setState] = useState<{ scope: string; orders: OrderSummary[] }>();
  if (state && state.scope !== scope) setState({ scope, orders: [] });
  const orders = state?.orders ?? [];
  const has = (id: string): boolean => orders.some((order) => order.id === id);
  const set = (next: OrderSummary[]): void => setState({ scope, orders: next });

  return {
    isOn: state !== undefined,
    orders,
    has,
    toggle: (order) => set(has(order.id) ? orders.filter(({ id }) => id !== order.id) : [...orders, order]),
    set,
    end: () => setState(undefined),
  };
}
