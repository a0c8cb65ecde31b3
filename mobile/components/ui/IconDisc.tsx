import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint } from '@/constants/theme';
import { useAccent } from './accent';
import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, color, size = 40 }: { icon: IconName; color?: string; size?: number }): ReactElement {
  const accent = useAccent();
  const ink = color ?? accent;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(ink) }]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
