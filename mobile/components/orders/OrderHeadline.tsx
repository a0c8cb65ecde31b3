import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { statusLooks } from './statusLooks';

export function OrderHeadline({ order: { status, number } }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Pill label={t(`orders.status.${status}`)} {...statusLooks[status]} />
      <Text variant="label" color={colors.grey} tabular>
        {t('orders.number', { number })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
