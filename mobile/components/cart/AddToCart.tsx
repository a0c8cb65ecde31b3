import { checkQuantity } from '@sro/domain/orders/pricing';
import type { Product } from '@sro/domain/products/schemas';
import { fieldError } from '@sro/domain/validation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { toast } from '@/utils/toast';
import { QuantityStepper } from './QuantityStepper';
import { useCartQuantity } from './useCartQuantity';

export function AddToCart({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const [inCart, setInCart] = useCartQuantity(product);
  const [qty, setQty] = useState(inCart || product.orderMultiple);

  function add(): void {
    const breach = checkQuantity(qty, product.orderMultiple);
    if (breach) return toast.error(fieldErrorText(fieldError('', breach)));
    setInCart(qty);
    router.dismissTo({ pathname: '/catalogue', params: { supplierId: product.supplierId } });
  }

  return (
    <View style={styles.line}>
      <QuantityStepper product={product} value={qty} keepOne onChange={setQty} />
      <Button label={t(inCart ? 'cart.update' : 'cart.add')} icon="cart-outline" onPress={add} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  button: { flexGrow: 1 },
});
