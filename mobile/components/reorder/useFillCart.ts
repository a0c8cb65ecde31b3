import { limits } from '@sro/domain/limits';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { cartActions, selectCart, type CartLine } from '@/store/carts';
import type { RootState } from '@/store/store';
import { toast } from '@/utils/toast';
import { showCart } from './showCart';

/** Puts lines into a supplier's cart, beside any others that it holds, and opens it. */
export function useFillCart(supplierId: string): (lines: CartLine[]) => void {
  const { t } = useTranslation();
  const store = useStore<RootState>();

  return (lines) => {
    const incoming = new Set(lines.map((line) => line.productId));
    const kept = selectCart(store.getState(), supplierId).lines.filter((line) => !incoming.has(line.productId));
    if (kept.length + lines.length > limits.orderLines) return toast.error(t('cart.full', { max: limits.orderLines }));

    const gone = lines.filter((line) => line.archived);
    const sold = lines.filter((line) => !line.archived);
    store.dispatch(cartActions.linesReplaced({ supplierId, lines: [...gone, ...sold, ...kept] }));
    if (kept.length > 0) toast.info(t('reorder.merged'));
    showCart(supplierId);
  };
}
