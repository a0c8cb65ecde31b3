import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';

export const layouts = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
});
