import type { CoverLine } from '@sro/domain/analytics/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatDate, formatNumber } from '@/utils/format';

const tones = { out: 'danger', low: 'warning', ok: 'success', unknown: 'neutral' } as const;

const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** One product's cover, what to order of it, and why. */
export function SuggestionCard({ line }: { line: CoverLine }): ReactElement {
  const { t } = useTranslation();
  const { product, level, latestCount, coverageDays, dailyConsumption, noCoverageReason, suggestion } = line;
  const days = toTenths(coverageDays ?? 0);
  const cover =
    coverageDays === null ? t('stock.cover.noDays') : t('stock.cover.days', { count: days, days: formatNumber(days) });
  const reasons = suggestion
    ? [
        t('stock.cover.reason', {
          daily: formatNumber(dailyConsumption ?? 0),
          needed: formatNumber(Math.ceil(suggestion.needed)),
          stock: formatNumber(Math.round(suggestion.estimatedStock)),
          onOrder: formatNumber(suggestion.onOrder),
        }),
        suggestion.qty > 0 &&
          product.orderMultiple > 1 &&
          t('stock.cover.rounded', { multiple: product.orderMultiple }),
      ]
    : [noCoverageReason && t(`stock.noCoverage.${noCoverageReason}`)];

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.fill}>
          {product.name}
        </Text>
        {suggestion?.qty ? (
          <Text variant="title" color={colors.indigo} tabular>
            {t('stock.cover.order', { qty: formatNumber(suggestion.qty) })}
          </Text>
        ) : null}
        {suggestion?.qty === 0 && <Text variant="secondary">{t('stock.cover.enough')}</Text>}
      </View>
      <View style={[styles.line, styles.wrap]}>
        <Pill tone={tones[level]} label={level === 'out' ? t('stock.cover.out') : cover} />
        {latestCount && (
          <Text variant="caption">
            {t('stock.cover.counted', { qty: formatNumber(latestCount.qty), date: formatDate(latestCount.countedAt) })}
          </Text>
        )}
      </View>
      <Text variant="secondary">{reasons.filter(Boolean).join(' ')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
