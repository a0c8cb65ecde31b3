import type { Product } from '@sro/domain/products/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { useCartQuantity } from '@/components/cart/useCartQuantity';
import { Thumbnail } from '@/components/products/Thumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { selectQuantity } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';
import { formatMoney } from '@/utils/format';
import { PromoBadge } from './PromoBadge';
import type { Offers } from './useOffers';

interface Props {
  product: Product;
  offers: Offers;
}

/** The stepper lies over the row's corner and not inside its button, with its plus where "add" was. */
export const CatalogueRow = memo(function CatalogueRow({ product, offers }: Props): ReactElement {
  const { t } = useTranslation();
  const isInCart = useAppSelector((state) => selectQuantity(state, product) > 0);
  const { name, sku, unit, orderMultiple: multiple } = product;

  return (
    <View>
      <Touchable
        onPress={() => router.push(`/product/${product.id}?supplierId=${product.supplierId}`)}
        style={styles.row}
      >
        <Thumbnail url={product.imageUrls[0]} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text variant="strong" numberOfLines={2} style={styles.words}>
              {name}
            </Text>
            <PromoBadge productId={product.id} offers={offers} />
          </View>
          <Text variant="caption" numberOfLines={2}>
            {multiple > 1 ? `${sku} · ${t('products.multiplesOf', { multiple })}` : sku}
          </Text>
          <View style={[styles.price, isInCart && styles.besideStepper]}>
            <Text variant="strong" color={colors.green} tabular>
              {formatMoney(product.price, product.currency)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {t('products.perUnit', { unit })}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.control}>
        <RowControl product={product} />
      </View>
    </View>
  );
});

/** Apart from the row, so that a tap draws only this again. */
function RowControl({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const [qty, setQty] = useCartQuantity(product);
  if (qty > 0) return <QuantityStepper key={product.id} product={product} value={qty} onChange={setQty} />;
  const label = t('cart.addNamed', { name: product.name });
  return <IconButton variant="filled" icon="add" label={label} onPress={() => setQty(product.orderMultiple)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  words: { flex: 1 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  price: { minHeight: sizes.touch, justifyContent: 'center', marginTop: spacing.xs, paddingRight: sizes.control },
  besideStepper: { paddingRight: 156 },
  control: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
