import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} size={72} />
      <Text variant="title" role="heading" aria-level={2} align="center" style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
  action: { minWidth: 160, maxWidth: '100%' },
});
