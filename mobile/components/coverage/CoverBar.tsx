import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '@/components/ui/Bar';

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
  return (
    <View style={styles.room}>
      <Bar share={days / Math.max(1, 2 * lowCoverDays)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, maxWidth: '40%', marginLeft: 'auto' } });
