import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

/** Cards under a small caption. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label" color={colors.secondary} role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.md, gap: spacing.md },
  title: { paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
