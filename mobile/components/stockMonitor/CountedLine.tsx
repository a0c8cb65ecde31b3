import type { StockLine } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, spacing, tones } from '@/constants/theme';
import { formatDay, formatNumber } from '@/utils/format';

/** A product's quantity beside its previous count. */
export function CountedLine({ line: { name, sku, unit, qtyOnHand, previous } }: { line: StockLine }): ReactElement {
  const { t } = useTranslation();
  const { text, fill } = qtyOnHand === 0 ? tones.danger : tones.info;
  return (
    <Row
      title={name}
      subtitle={`${sku} · ${unit}`}
      right={
        <>
          <View>
            {previous && (
              <Text variant="secondary" align="right" tabular>
                {t('monitor.report.was', { qty: previous.qty })}
              </Text>
            )}
            <Text variant="caption" align="right">
              {previous ? formatDay(previous.countedOn) : t('monitor.report.firstCount')}
            </Text>
          </View>
          <View style={[styles.badge, { backgroundColor: fill }]}>
            <Text variant="strong" color={text} align="center" tabular>
              {formatNumber(qtyOnHand)}
            </Text>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 52, marginLeft: spacing.sm, padding: spacing.sm, borderRadius: radius.control },
});
