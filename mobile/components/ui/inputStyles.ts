import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, spacing, typography } from '@/constants/theme';

/** The frame and the text that every kind of field shares. The frame shows focus, in place of the browser's ring. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  /** A quantity between two round buttons. */
  quantity: {
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  leading: { paddingLeft: spacing.md },
  invalid: { borderColor: colors.danger },
});
