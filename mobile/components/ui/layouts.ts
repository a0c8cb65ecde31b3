import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';

export const layouts = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  /** A line whose end, such as an amount or a pill, drops under its `lead` sooner than squeeze it. */
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  /** Keeps the end of a `split` line at the right when it has dropped. */
  end: { marginLeft: 'auto' },
  stack: { gap: spacing.md },
});
