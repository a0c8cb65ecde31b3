import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="caption" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as small as its text in a column, without overriding how a row aligns it.
  hug: { alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { fontFamily: fonts.medium },
});
