import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** Shows the current choice in the header band, and opens its picker. */
export function HeaderPill({ icon, label, accessibilityLabel, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={18} color={colors.onAccent} />
      <Text variant="label" color={colors.onAccent} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.headerPill,
  },
  label: { flexShrink: 1 },
});
