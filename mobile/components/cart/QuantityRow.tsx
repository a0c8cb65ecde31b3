import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/utils/format';

interface Props {
  product: Product;
  detail: string;
  /** The control that sets the quantity. */
  children: ReactNode;
}

/** The name has a line to itself, since a stepper beside it would leave a small phone no room. */
export function QuantityRow({ product: { name, price, currency, unit }, detail, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <View style={layouts.split}>
        <View style={styles.words}>
          <Text variant="secondary" tabular>
            {t('products.pricePer', { price: formatMoney(price, currency), unit })}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <View style={layouts.end}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
  words: { flexGrow: 1, flexBasis: 88 },
});
