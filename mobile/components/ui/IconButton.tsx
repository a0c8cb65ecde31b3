import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, tint } from '@/constants/theme';
import { useAccent } from './accent';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `header` is for the coloured band. */
  variant?: 'plain' | 'tinted' | 'filled' | 'header';
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', color, disabled }: Props): ReactElement {
  const accent = useAccent();
  const main = color ?? accent;
  const { ink, fill } = {
    plain: { ink: color ?? colors.secondary, fill: undefined },
    tinted: { ink: main, fill: tint(main) },
    filled: { ink: colors.onAccent, fill: main },
    header: { ink: colors.onAccent, fill: colors.headerAction },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, variant === 'header' && styles.header, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { borderRadius: radius.card },
});
