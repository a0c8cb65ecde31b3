import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { useCartQuantity } from '@/components/cart/useCartQuantity';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { formatMoney, formatNumber } from '@/utils/format';

export function UsualItemRow({ product, usualQty }: { product: Product; usualQty: number }): ReactElement {
  const { t } = useTranslation();
  const [qty, setQty] = useCartQuantity(product);
  const { name, unit } = product;
  const price = t('products.pricePer', { price: formatMoney(product.price, product.currency), unit });

  return (
    <Row
      title={name}
      subtitle={`${t('reorder.usually', { qty: formatNumber(usualQty) })}\n${price}`}
      right={
        qty > 0 ? (
          <QuantityStepper key={product.id} product={product} value={qty} onChange={setQty} />
        ) : (
          <IconButton
            variant="filled"
            icon="add"
            label={t('cart.addNamed', { name })}
            onPress={() => setQty(usualQty)}
          />
        )
      }
    />
  );
}
