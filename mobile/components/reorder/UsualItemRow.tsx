import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuantityRow } from '@/components/cart/QuantityRow';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { useCartQuantity } from '@/components/cart/useCartQuantity';
import { IconButton } from '@/components/ui/IconButton';
import { formatNumber } from '@/utils/format';

export function UsualItemRow({ product, usualQty }: { product: Product; usualQty: number }): ReactElement {
  const { t } = useTranslation();
  const [qty, setQty] = useCartQuantity(product);

  return (
    <QuantityRow product={product} detail={t('reorder.usually', { qty: formatNumber(usualQty) })}>
      {qty > 0 ? (
        <QuantityStepper key={product.id} product={product} value={qty} onChange={setQty} />
      ) : (
        <IconButton
          variant="filled"
          icon="add"
          label={t('cart.addNamed', { name: product.name })}
          onPress={() => setQty(usualQty)}
        />
      )}
    </QuantityRow>
  );
}
