import { analyticsSorts, type AnalyticsRow, type AnalyticsSort } from '@sro/domain/analytics/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverageFigure } from '@/components/coverage/CoverageFigure';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layouts } from '@/components/ui/layouts';
import { reversed, type Sorting } from '@/components/ui/SortControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { formatNumber } from '@/utils/format';
import { Figures } from './Figures';

const plainColumns = ['ordersPer30Days', 'unitsPer30Days', 'sellIn', 'latestStock', 'consumption'] as const;

interface Props {
  row: AnalyticsRow;
  lowCoverDays: number;
  onWorking: () => void;
}

/** One outlet: a card on a phone, and a line of the table on a wide screen. */
export function OutletFigures({ row, lowCoverDays, onWorking }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const figures = plainColumns.map((column) => {
    const value = row[column];
    return { label: t(`analytics.columns.${column}`), value: value === null ? '—' : formatNumber(value) };
  });
  const name = (
    <Touchable role="link" onPress={() => router.push(`/outlet-status/${row.outletId}`)} style={styles.outletName}>
      <Text variant="strong" color={colors.green} numberOfLines={2} style={styles.shrink}>
        {row.outletName}
      </Text>
    </Touchable>
  );
  const coverage = (
    <CoverageFigure coverage={row} lowCoverDays={lowCoverDays} name={row.outletName} onPress={onWorking} />
  );

  if (!wide) {
    return (
      <Card>
        <View style={layouts.line}>
          {name}
          {coverage}
        </View>
        <Figures figures={figures} />
      </Card>
    );
  }
  return (
    <View style={[styles.line, styles.padded]}>
      {name}
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text tabular>{value}</Text>
        </View>
      ))}
      <View style={styles.coverageDays}>{coverage}</View>
    </View>
  );
}

interface HeadingsProps {
  value: Sorting<AnalyticsSort>;
  onChange: (sorting: Sorting<AnalyticsSort>) => void;
}

/** The table's headings. Each sorts by its column, and a second press reverses that. */
export function OutletHeadings({ value, onChange }: HeadingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {analyticsSorts.map((sort) => {
        const name = t(`analytics.columns.${sort}`);
        const chosen = sort === value.sort;
        return (
          <Touchable
            key={sort}
            aria-label={t('analytics.sortBy', { name })}
            aria-current={chosen}
            onPress={() => onChange(chosen ? reversed(value) : { sort, direction: 'asc' })}
            style={sort === 'outletName' || sort === 'coverageDays' ? styles[sort] : styles.figure}
          >
            {chosen && (
              <Icon name={value.direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} color={colors.text} />
            )}
            <Text variant="label" align="right" color={chosen ? colors.text : colors.secondary} style={styles.shrink}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const cell = { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.xs } as const;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  padded: { paddingVertical: spacing.sm },
  outletName: { ...cell, flex: 2 },
  figure: { ...cell, flex: 1, justifyContent: 'flex-end' },
  coverageDays: { ...cell, width: 150, justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
});
