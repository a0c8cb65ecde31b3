import { checkQuantity } from '@sro/domain/orders/pricing';
import { fieldError } from '@sro/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import type { CartLine } from '@/store/carts';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { formatMoney } from '@/utils/format';
import { QuantityStepper } from './QuantityStepper';

interface Props {
  line: CartLine;
  lineTotal: string;
  discountPct: number | null;
  currency: string;
  locked: boolean;
  onQuantity: (qty: number) => void;
}

export function CartLineRow({ line, lineTotal, discountPct, currency, locked, onQuantity }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, unit, previousPrice, archived } = line;
  const breach = archived ? undefined : checkQuantity(line.qty, line.orderMultiple);

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2} style={archived && styles.struck}>
            {name}
          </Text>
          <View style={styles.prices}>
            <Text variant="secondary" tabular>
              {t('products.pricePer', { price: formatMoney(line.unitPrice, currency), unit })}
            </Text>
            {discountPct !== null && !archived && (
              <Pill tone="success" label={t('catalogue.percentOff', { percent: discountPct })} />
            )}
            {archived && <Pill tone="danger" label={t('cart.archived')} />}
            {previousPrice !== undefined && !archived && (
              <Pill tone="warning" label={t('cart.was', { price: formatMoney(previousPrice, currency) })} />
            )}
          </View>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('cart.remove', { name })}
          disabled={locked}
          onPress={() => onQuantity(0)}
        />
      </View>
      {!archived && (
        <View style={styles.line}>
          <QuantityStepper product={line} value={line.qty} keepOne disabled={locked} onChange={onQuantity} />
          <Text variant="strong" align="right" tabular style={styles.words}>
            {formatMoney(lineTotal, currency)}
          </Text>
        </View>
      )}
      {breach && (
        <Text variant="secondary" color={colors.danger}>
          {fieldErrorText(fieldError('', breach))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through', color: colors.secondary },
});
