import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fonts, radius, spacing } from '@/constants/theme';
import { Text } from './Text';

const MOST = 99;

/** Always decoration: the control that it sits on says the count in its name. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" color={colors.onAccent} maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs + 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  count: { fontFamily: fonts.medium },
});
