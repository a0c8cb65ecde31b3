import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, so that money lines up. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, align, tabular, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        typography[variant],
        color ? { color } : null,
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
  tabular: { fontVariant: ['tabular-nums'] },
});
