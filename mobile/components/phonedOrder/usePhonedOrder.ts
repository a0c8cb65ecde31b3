import type { Problem } from '@sro/domain/errors';
import { priceLines } from '@sro/domain/orders/pricing';
import type { Order, Requote } from '@sro/domain/orders/schemas';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { usePlaceOrderMutation } from '@/services/api/orders';
import { orderableLines, requoteLines, withLine, type Cart, type CartLine } from '@/store/carts';
import { newId } from '@/utils/newId';

interface Draft extends Cart {
  orderId: string;
  outlet?: { id: string; name: string };
  wasRequoted?: boolean;
}

export interface PhonedOrder {
  draft: Draft;
  currency: string;
  subtotal: string;
  placed?: Order;
  busy: boolean;
  change: (fields: Partial<Draft>) => void;
  setLine: (line: CartLine) => void;
  place: () => void;
}

/** An order that a supplier takes down for an outlet. Unchanged, it keeps its id, so sending it twice makes one order. */
export function usePhonedOrder(): PhonedOrder {
  const currency = useSession().organization?.currency ?? '';
  const [placeOrder, { data: placed }] = usePlaceOrderMutation();
  const [draft, setDraft] = useState<Draft>(() => ({ orderId: newId(), lines: [], note: '', requestedDate: null }));
  const change = (fields: Partial<Draft>): void =>
    setDraft({ ...draft, wasRequoted: false, ...fields, orderId: newId() });
  const subtotalOf = (cart: Cart): string => priceLines(orderableLines(cart), currency).subtotal;

  // The retry toast can be tapped after the draft has been edited.
  const latest = useRef(draft);
  useEffect(() => {
    latest.current = draft;
  });

  function send(): ReturnType<typeof placeOrder> {
    const { orderId, outlet, note, requestedDate } = latest.current;
    const lines = orderableLines(latest.current).map(({ productId, qty }) => ({ productId, qty }));
    return placeOrder({
      id: orderId,
      outletId: outlet?.id,
      lines,
      note,
      requestedDate,
      expectedTotal: subtotalOf(latest.current),
    });
  }

  function onRefused(problem: Problem): boolean {
    if (problem.code !== 'price-changed' && problem.code !== 'product-archived') return false;
    change({ lines: requoteLines(draft.lines, problem as Problem & Requote), wasRequoted: true });
    return true;
  }

  const { run, busy } = useAction<void, Order>(send, { onRefused });
  return {
    draft,
    currency,
    subtotal: subtotalOf(draft),
    placed,
    busy,
    change,
    setLine: (line) => change({ lines: withLine(draft, line) }),
    place: () => void run(),
  };
}
