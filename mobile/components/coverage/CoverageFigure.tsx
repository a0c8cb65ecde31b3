import { coverLevel } from '@sro/domain/analytics/coverage';
import type { Coverage } from '@sro/domain/analytics/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing, tones } from '@/constants/theme';
import { daysText } from './daysText';

interface Props {
  coverage: Coverage;
  lowCoverDays: number;
  /** The outlet or product, for a screen reader. */
  name: string;
  onPress: () => void;
}

const levelTones = { out: tones.danger, low: tones.warning, ok: tones.success, unknown: tones.neutral };

/** Days of cover, or a dash with its reason. It opens the working. */
export function CoverageFigure({ coverage, lowCoverDays, name, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const level = coverLevel(coverage, lowCoverDays);
  const { text, fill } = levelTones[level];
  const warning = level === 'out' || level === 'low' ? t(`coverage.${level}`) : undefined;
  const days = daysText(coverage.coverageDays);
  const reason = coverage.noCoverageReason && t(`coverage.short.${coverage.noCoverageReason}`);
  return (
    <Touchable
      aria-label={t('coverage.open', { name, figure: reason ?? days })}
      onPress={() => onPress()}
      style={[styles.figure, { backgroundColor: fill }]}
    >
      <View style={styles.words}>
        <Text variant="strong" color={text} align="right" tabular>
          {days}
        </Text>
        <Text variant="caption" color={text} align="right">
          {reason ?? warning ?? t('coverage.title')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
});
