import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { useAccent } from './accent';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  name: string;
  /** A logo. Without one, the name's initial shows. */
  url?: string | null;
  size?: number;
  color?: string;
}

export function Avatar({ name, url, size = 40, color }: Props): ReactElement {
  const accent = useAccent();
  if (url) return <Picture url={url} size={size} icon="business-outline" style={styles.disc} />;
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color ?? accent }]}>
      <Text
        variant="strong"
        color={colors.onAccent}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.42), lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
