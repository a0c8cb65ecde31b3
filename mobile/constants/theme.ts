import type { TextStyle, ViewStyle } from 'react-native';

/** Every accent keeps a contrast of 4.5 or more under white text. */
export const colors = {
  primary: '#2563EB',
  green: '#047857',
  orange: '#C2410C',
  indigo: '#4F46E5',
  amber: '#B45309',
  violet: '#7C3AED',
  grey: '#4B5563',
  danger: '#DC2626',
  page: '#F9FAFB',
  card: '#FFFFFF',
  text: '#1F2937',
  secondary: '#6B7280',
  border: '#E5E7EB',
  outline: '#8B929E',
  divider: '#F3F4F6',
  onAccent: '#FFFFFF',
  headerAction: 'rgba(255, 255, 255, 0.18)',
  headerPill: 'rgba(0, 0, 0, 0.18)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
} as const;

/** Text on fill, for pills and notices. */
export const tones = {
  info: { text: '#1D4ED8', fill: '#DBEAFE' },
  progress: { text: '#6D28D9', fill: '#EDE9FE' },
  warning: { text: '#92400E', fill: '#FEF3C7' },
  success: { text: '#065F46', fill: '#D1FAE5' },
  danger: { text: '#B91C1C', fill: '#FEE2E2' },
  neutral: { text: '#4B5563', fill: '#F3F4F6' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, dialog: 16, sheet: 24, round: 999 } as const;
export const sizes = { touch: 44, control: 48, row: 56, readable: 760, dialog: 480, wide: 900 } as const;

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typography = {
  header: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  total: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.secondary },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.secondary },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 0 0 1px rgba(17, 24, 39, 0.04), 0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 4px 16px rgba(17, 24, 39, 0.22)' },
} as const satisfies Record<string, ViewStyle>;

/** Centres content and keeps its lines short on a tablet or a desk. */
export const readable: ViewStyle = { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' };

/** A faint wash of a six-digit accent colour, to sit behind icons and chosen rows. */
export function tint(accent: string): string {
  return `${accent}14`;
}
