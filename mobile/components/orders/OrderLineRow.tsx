import { latestQty } from '@sro/domain/orders/lowerQuantities';
import type { Order, OrderLine } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatMoney, formatNumber } from '@/utils/format';
import { LineShorts } from './LineShorts';

export function OrderLineRow({ line, order: { currency, events } }: { line: OrderLine; order: Order }): ReactElement {
  const { t } = useTranslation();
  const price = formatMoney(line.unitPrice, currency);
  return (
    <View style={[layouts.split, styles.row]}>
      <View style={layouts.lead}>
        <Text variant="strong">{line.name}</Text>
        <Text variant="secondary" color={colors.text}>
          {t('orders.detail.quantity', { qty: formatNumber(latestQty(line)), price, unit: line.unit })}
        </Text>
        <Text variant="caption">{t('orders.detail.sku', { sku: line.sku })}</Text>
        {line.programTitle ? (
          <Text variant="caption" color={colors.green}>
            {t('orders.detail.program', { percent: line.discountPct, title: line.programTitle })}
          </Text>
        ) : null}
        <LineShorts line={line} events={events} />
      </View>
      <View style={layouts.end}>
        <Text variant="strong" align="right" tabular>
          {formatMoney(line.lineTotal, currency)}
        </Text>
        {Number(line.discount) > 0 && (
          <Text variant="caption" color={colors.green} align="right">
            {t('orders.detail.lineDiscount', { amount: formatMoney(line.discount, currency) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
