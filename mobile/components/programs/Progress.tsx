import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

/** Units delivered, against the program's target if it has one. */
export function Progress({ qty, target }: { qty: number; target: number | null }): ReactElement {
  const { t } = useTranslation();
  const delivered = formatNumber(qty);
  if (target === null) return <Text variant="label">{t('programs.delivered', { delivered })}</Text>;
  const share = Math.max(0, Math.min(1, qty / target));
  return (
    <View style={styles.progress}>
      <Text variant="label">{t('programs.deliveredOf', { delivered, target: formatNumber(target) })}</Text>
      <View aria-hidden style={styles.track}>
        <View style={{ flex: share, backgroundColor: share === 1 ? colors.green : colors.amber }} />
        <View style={{ flex: 1 - share }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
