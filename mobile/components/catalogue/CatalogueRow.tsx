import type { Product } from '@sro/domain/products/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { useCartQuantity } from '@/components/cart/useCartQuantity';
import { Thumbnail } from '@/components/products/Thumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { STEPPER_WIDTH } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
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
  const { name, sku, unit, orderMultiple: multiple } = product;
  const facts = [t('products.perUnit', { unit }), sku, multiple > 1 && t('products.multiplesOf', { multiple })];

  return (
    <View>
      <Touchable
        onPress={() => router.push(`/product/${product.id}?supplierId=${product.supplierId}`)}
        style={styles.row}
      >
        <Thumbnail url={product.imageUrls[0]} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <View style={styles.foot}>
            <View style={styles.price}>
              <Text variant="strong" color={colors.green} tabular>
                {formatMoney(product.price, product.currency)}
              </Text>
              <PromoBadge productId={product.id} offers={offers} />
            </View>
            <View style={styles.stepperRoom} />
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
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: spacing.xs },
  price: { gap: 2 },
  // Drops under a price that leaves it no room, and is kept free from the start so that adding moves nothing.
  stepperRoom: { width: STEPPER_WIDTH, height: sizes.touch },
  control: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
