import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

/** Units delivered, against the program's target if it has one. */
export function Progress({ qty, target }: { qty: number; target: number | null }): ReactElement {
  const { t } = useTranslation();
  const delivered = formatNumber(qty);
  if (target === null) return <Text variant="label">{t('programs.delivered', { delivered })}</Text>;
  return (
    <View style={styles.progress}>
      <Text variant="label">{t('programs.deliveredOf', { delivered, target: formatNumber(target) })}</Text>
      <Bar share={qty / target} color={qty >= target ? colors.green : colors.amber} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
