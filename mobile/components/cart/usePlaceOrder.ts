import type { Link } from '@sro/domain/links/schemas';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOffers } from '@/components/catalogue/useOffers';
import { useAction } from '@/hooks/useAction';
import { cartActions, isRequote, orderableLines, selectCart } from '@/store/carts';
import { useAppDispatch } from '@/store/hooks';
import { queue } from '@/store/outbox/changeOutbox';
import { firstTry } from '@/store/outbox/firstTry';
import { orderWork } from '@/store/outbox/orderWork';
import { returnToCart } from '@/store/outbox/returnToCart';
import type { RootState } from '@/store/store';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { priceCart } from './priceCart';

/**
 * Puts a supplier's cart in the outbox and waits briefly for the first try. A refusal goes back into the cart, for the buyer
 * to accept or edit. Otherwise `onGone` gets the order's id, or nothing while it waits to send.
 */
export function usePlaceOrder(
  { supplierId, supplier: { name: supplierName, currency } }: Link,
  onGone: (orderId?: string) => void,
): { place: () => void; busy: boolean } {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { discountOf } = useOffers(supplierId);

  async function send(): Promise<void> {
    // Read now, since a retry toast can be tapped after the cart has been edited.
    const cart = selectCart(store.getState(), supplierId);
    if (orderableLines(cart).length === 0) return;
    const { orderId = newId(), sentTotal: total = priceCart(cart, discountOf, currency).total } = cart;
    dispatch(cartActions.orderSent({ supplierId, orderId, sentTotal: total }));
    await dispatch(queue(orderWork(orderId, { supplierId, supplierName, currency, total, cart })));
    await dispatch(firstTry(orderId));

    const { outbox, session } = store.getState();
    if (!session.profile) return;
    const item = outbox.find(({ id }) => id === orderId);
    if (!item) return onGone(orderId);
    if (item.kind === 'order' && item.problem) {
      await dispatch(returnToCart(item));
      throw item.problem;
    }
    dispatch(cartActions.orderPlaced({ supplierId, orderId }));
    toast.info(t('outbox.queued'));
    onGone();
  }

  const { run, busy } = useAction<void, void>(send, { onRefused: isRequote });
  return { place: () => void run(), busy };
}
