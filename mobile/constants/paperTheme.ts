import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts, tones } from './theme';

const { card } = colors;

/** Paper draws the date picker, and would draw it purple. */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: tones.info.fill,
    tertiaryContainer: tones.info.fill,
    onTertiaryContainer: colors.text,
    onPrimaryContainer: tones.info.text,
    secondary: colors.grey,
    secondaryContainer: tones.neutral.fill,
    onSecondaryContainer: colors.text,
    background: colors.page,
    onBackground: colors.text,
    surface: card,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.grey,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
  },
};
