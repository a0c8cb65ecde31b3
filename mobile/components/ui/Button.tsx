import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useAccent } from './accent';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  /** The section's colour unless given. */
  color?: string;
  danger?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  color,
  danger,
  icon,
  busy,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const accent = useAccent();
  const main = danger ? colors.danger : (color ?? accent);
  const ink = variant === 'filled' ? colors.onAccent : main;
  const surface = {
    filled: { backgroundColor: main },
    outlined: { backgroundColor: colors.card, borderColor: main, borderWidth: 1 },
    text: { paddingHorizontal: spacing.sm },
  }[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, surface, style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
