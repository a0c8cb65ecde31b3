import type { ImportResult } from '@sro/domain/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

const OUTCOMES = [
  ['created', colors.green],
  ['updated', colors.primary],
  ['unchanged', colors.grey],
  ['failed', colors.danger],
] as const;

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.counts}>
      {OUTCOMES.map(([outcome, color]) => (
        <View key={outcome} accessible style={styles.count}>
          <Text variant="figure" color={result[outcome] > 0 ? color : colors.secondary} tabular>
            {formatNumber(result[outcome])}
          </Text>
          <Text variant="caption">{t(`imports.outcomes.${outcome}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
