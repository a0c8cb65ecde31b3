import type { Link } from '@sro/domain/links/schemas';
import { priceLines } from '@sro/domain/orders/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffers } from '@/components/catalogue/useOffers';
import { List } from '@/components/ui/List';
import { cartActions, selectCart } from '@/store/carts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { CartDetails } from './CartDetails';
import { CartLineRow } from './CartLineRow';
import { discountIn } from './priceCart';

interface Props {
  link: Link;
  /** True while the order is on its way. */
  locked: boolean;
  onBrowse: () => void;
}

export function CartLines({ link, locked, onBrowse }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supplierId, supplier } = link;
  // Read here, inside the sheet: props cross its portal a render late, which would move the caret while typing.
  const cart = useAppSelector((state) => selectCart(state, supplierId));
  const { discountOf } = useOffers(supplierId);
  const { lines } = cart;

  return (
    <List
      variant="rows"
      items={lines}
      keyOf={(line) => line.productId}
      empty={{
        icon: 'cart-outline',
        title: t('cart.empty'),
        action: { label: t('cart.browse'), onPress: onBrowse },
      }}
      renderItem={(line) => (
        <CartLineRow
          key={line.productId}
          line={line}
          lineTotal={priceLines([line], supplier.currency).subtotal}
          currency={supplier.currency}
          discountPct={discountIn(cart, discountOf, line.productId)}
          locked={locked}
          onQuantity={(qty) => dispatch(cartActions.lineSet({ supplierId, line: { ...line, qty } }))}
        />
      )}
      footer={lines.length > 0 && <CartDetails link={link} locked={locked} />}
    />
  );
}
