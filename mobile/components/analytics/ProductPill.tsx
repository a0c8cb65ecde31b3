import type { Product } from '@sro/domain/products/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductSheet } from '@/components/products/ProductSheet';
import { HeaderPill } from '@/components/ui/HeaderPill';

export function ProductPill({
  product,
  onChange,
}: {
  product?: Product;
  onChange: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = product?.name ?? t('common.choose');
  return (
    <View style={styles.pill}>
      <HeaderPill
        icon="cube-outline"
        label={name}
        accessibilityLabel={t('analytics.chosenProduct', { name })}
        onPress={() => setOpen(true)}
      />
      <ProductSheet
        visible={open}
        title={t('analytics.product')}
        chosen={product ? [product.id] : []}
        onPress={(id) => {
          setOpen(false);
          onChange(id);
        }}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });
