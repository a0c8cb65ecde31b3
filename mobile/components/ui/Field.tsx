import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" color={colors.danger} role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
