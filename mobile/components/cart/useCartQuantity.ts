import { limits } from '@sro/domain/limits';
import type { Product } from '@sro/domain/products/schemas';
import { useTranslation } from 'react-i18next';
import { cartActions, cartLineOf, selectCart, selectQuantity } from '@/store/carts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { toast } from '@/utils/toast';

/** How much of a product is in its supplier's cart. Setting it also takes over the price that is on screen. */
export function useCartQuantity(product: Product): [number, (qty: number) => void] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supplierId } = product;
  const isFull = useAppSelector((state) => selectCart(state, supplierId).lines.length >= limits.orderLines);
  const inCart = useAppSelector((state) => selectQuantity(state, product));

  function setQuantity(qty: number): void {
    if (isFull && inCart === 0) return toast.error(t('cart.full', { max: limits.orderLines }));
    dispatch(cartActions.lineSet({ supplierId, line: cartLineOf(product, qty) }));
  }

  return [inCart, setQuantity];
}
