import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A message within the page. Children go under the text, for a button that resolves it. */
export function Notice({
  message,
  tone = 'info',
  children,
}: {
  message: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactElement {
  const { text, fill } = tones[tone];
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={urgent ? 'alert-circle-outline' : 'information-circle-outline'} color={text} />
      <View style={styles.words}>
        <Text variant="secondary" color={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.control },
  words: { flex: 1, gap: spacing.sm },
});
