import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/constants/theme';
import { useAccent } from './accent';

/** A share from 0 to 1. Always decoration: the text beside it carries the meaning. */
export function Bar({ share, color }: { share: number; color?: string }): ReactElement {
  const accent = useAccent();
  const percent = 100 * Math.max(0, Math.min(1, share));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: color ?? accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.border },
  filled: { height: spacing.sm, borderRadius: radius.round },
});
