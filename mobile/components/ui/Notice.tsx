import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { layouts } from './layouts';
import { Text } from './Text';

/** A message within the page. Children go after the text, for a button that resolves it. */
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
    <View role={urgent ? 'alert' : undefined} style={[layouts.split, styles.notice, { backgroundColor: fill }]}>
      <View style={[layouts.lead, styles.message]}>
        <Icon name={urgent ? 'alert-circle-outline' : 'information-circle-outline'} color={text} />
        <Text variant="secondary" color={text} style={layouts.fill}>
          {message}
        </Text>
      </View>
      {children ? <View style={[layouts.end, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, rowGap: spacing.sm, borderRadius: radius.control },
  message: { flexBasis: 176, flexDirection: 'row', gap: spacing.sm },
  actions: { maxWidth: '100%' },
});
