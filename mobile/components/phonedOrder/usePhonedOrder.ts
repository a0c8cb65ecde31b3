import type { Problem } from '@sro/domain/errors';
import type { Priced } from '@sro/domain/orders/pricing';
import type { Order } from '@sro/domain/orders/schemas';
import { useEffect, useRef, useState } from 'react';
import { discountIn, priceCart } from '@/components/cart/priceCart';
import { useOffers } from '@/components/catalogue/useOffers';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { isNetworkError } from '@/services/api/ApiError';
import { usePlaceOrderMutation } from '@/services/api/orders';
import { isRequote, requoted, withLine, type Cart, type CartLine } from '@/store/carts';
import { newId } from '@/utils/newId';

interface Draft extends Cart {
  id: string;
  outlet?: { id: string; name: string };
}

export interface PhonedOrder {
  draft: Draft;
  currency: string;
  /** With the discounts of the programs that the outlet is approved for. */
  priced: Priced<CartLine>;
  discountOf: (productId: string) => number | null;
  placed?: Order;
  busy: boolean;
  change: (fields: Partial<Draft>) => void;
  setLine: (line: CartLine) => void;
  place: () => void;
}

/** An order that a supplier takes down for an outlet. Unchanged, it keeps its id, so sending it twice makes one order. */
export function usePhonedOrder(): PhonedOrder {
  const { organization } = useSession();
  const currency = organization?.currency ?? '';
  const [placeOrder, { data: placed, error, originalArgs: sent }] = usePlaceOrderMutation();
  const [draft, setDraft] = useState<Draft>(() => ({ id: newId(), lines: [], note: '', requestedDate: null }));
  const offers = useOffers(organization?.id ?? '', draft.outlet?.id);
  const priced = priceCart(draft, offers.discountOf, currency);

  function change(fields: Partial<Draft>): void {
    const { outlet, lines, note, requestedDate } = draft;
    setDraft({ outlet, lines, note, requestedDate, ...fields, id: newId() });
  }

  // The retry toast can be tapped after the draft has been edited.
  const latest = useRef({ draft, priced });
  useEffect(() => {
    latest.current = { draft, priced };
  });

  function send(): ReturnType<typeof placeOrder> {
    const { id, outlet, note, requestedDate, sentTotal = latest.current.priced.total } = latest.current.draft;
    const lines = latest.current.priced.lines.map(({ productId, qty }) => ({ productId, qty }));
    // A second try repeats the first one's total, though the programs may have changed since.
    setDraft((now) => ({ ...now, sentTotal }));
    return placeOrder({ id, outletId: outlet?.id, lines, note, requestedDate, expectedTotal: sentTotal });
  }

  function onRefused(problem: Problem): boolean {
    if (!isRequote(problem)) return false;
    change(requoted(draft, problem, draft.sentTotal ?? priced.total));
    return true;
  }

  const { run, busy } = useAction<void, Order>(send, { onRefused });
  const isUnanswered = isNetworkError(error) && sent?.id === draft.id;

  return {
    draft: { ...draft, orderId: isUnanswered ? draft.id : undefined },
    currency,
    priced,
    discountOf: (productId) => discountIn(draft, offers.discountOf, productId),
    placed,
    busy,
    change,
    setLine: (line) => change({ lines: withLine(draft, line) }),
    place: () => void run(),
  };
}
