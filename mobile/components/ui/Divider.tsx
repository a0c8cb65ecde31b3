import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';

export const Divider = memo(function Divider({ inset }: { inset?: boolean }): ReactElement {
  return <View style={[styles.line, inset && styles.inset]} />;
});

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.divider },
  inset: { marginLeft: spacing.lg },
});
