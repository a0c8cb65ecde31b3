import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { debtFigures, type Debt } from './debtFigures';

export function DebtSummary({ debt }: { debt: Debt }): ReactElement {
  const { t } = useTranslation();
  const [balance, overdue] = debtFigures(debt, t);
  const figures = [
    { ...balance, color: Number(debt.balance) < 0 ? colors.green : colors.text },
    { ...overdue, color: Number(debt.overdue) > 0 ? colors.danger : colors.text },
  ];
  return (
    <Card style={styles.figures}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="secondary">{label}</Text>
          <Text variant="total" tabular color={color}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '45%', gap: spacing.xs },
});
