import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ icon, title, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={title}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <IconDisc icon={icon} />
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
