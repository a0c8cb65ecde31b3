import type { Problem } from '@sro/domain/errors';
import type { Link } from '@sro/domain/links/schemas';
import type { Order, Requote } from '@sro/domain/orders/schemas';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOffers } from '@/components/catalogue/useOffers';
import { useAction } from '@/hooks/useAction';
import { usePlaceOrderMutation } from '@/services/api/orders';
import { cartActions, orderableLines, selectCart, type Cart, type CartLine } from '@/store/carts';
import type { RootState } from '@/store/store';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { priceCart } from './priceCart';

function multiplesIn(problem: Problem, sent: CartLine[]): Record<string, number> {
  const named = (problem.errors ?? []).flatMap(({ pointer, rule, params }) => {
    const line = sent[Number(pointer.split('/')[2])];
    return line && rule === 'order-multiple' ? [[line.productId, Number(params?.multiple)] as const] : [];
  });
  return Object.fromEntries(named);
}

/** Sends a supplier's cart as an order. A refusal is written into the cart, for the buyer to accept or edit. */
export function usePlaceOrder(
  { supplierId, supplier }: Link,
  onPlaced: (order: Order) => void,
): { place: () => void; busy: boolean } {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const [placeOrder] = usePlaceOrderMutation();
  const { discountOf } = useOffers(supplierId);
  // Read when needed, since the retry toast can be tapped after the cart has been edited.
  const currentCart = (): Cart => selectCart(store.getState(), supplierId);
  const currentTotal = (): string =>
    currentCart().sentTotal ?? priceCart(currentCart(), discountOf, supplier.currency).total;

  async function send(): Promise<void> {
    const cart = currentCart();
    const lines = orderableLines(cart).map(({ productId, qty }) => ({ productId, qty }));
    if (lines.length === 0) return;
    const { note, requestedDate, orderId = newId() } = cart;
    store.dispatch(cartActions.orderSent({ supplierId, orderId, sentTotal: currentTotal() }));
    const order = await placeOrder({
      id: orderId,
      supplierId,
      lines,
      note,
      requestedDate,
      expectedTotal: currentTotal(),
    }).unwrap();
    store.dispatch(cartActions.orderPlaced({ supplierId, orderId }));
    toast.success(t('cart.placed', { number: order.number }));
    onPlaced(order);
  }

  function onRefused(problem: Problem): boolean {
    if (problem.code === 'price-changed' || problem.code === 'product-archived') {
      const requote = problem as Problem & Requote;
      store.dispatch(cartActions.orderRequoted({ supplierId, requote, previousTotal: currentTotal() }));
      return true;
    }
    // Other refusals, such as a rate limit, come before the id is looked up and say nothing of an earlier try.
    if (problem.status === 409 || problem.status === 422) {
      const multiples = multiplesIn(problem, orderableLines(currentCart()));
      store.dispatch(cartActions.orderRefused({ supplierId, multiples }));
    }
    return false;
  }

  const { run, busy } = useAction<void, void>(send, { onRefused });
  return { place: () => void run(), busy };
}
