import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';

/** Half full where cover stops being low. The figure beside it carries the meaning. */
export function CoverBar({
  days,
  lowCoverDays,
  color,
}: {
  days: number;
  lowCoverDays: number;
  color: string;
}): ReactElement {
  const share = Math.min(1, days / Math.max(1, 2 * lowCoverDays));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, maxWidth: '40%', marginLeft: 'auto', borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round },
});
