import type { TextStyle } from 'react-native';

export const darkColors = {
  background: '#0B0D10',
  surface: '#16191E',
  surfaceRaised: '#20242B',
  outline: '#2B3038',
  text: '#F4F1EA',
  textMuted: '#9BA3AE',
  accent: '#FFC933',
  onAccent: '#14171B',
  accentText: '#FFC933',
  danger: '#FF7A66',
  dangerContainer: '#3A1A16',
  success: '#52DDA0',
  successContainer: '#12301F',
  warning: '#FFC933',
  warningContainer: '#33290C',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F2ED',
  surface: '#FFFFFF',
  surfaceRaised: '#ECE9E2',
  outline: '#DFDBD2',
  text: '#14171B',
  textMuted: '#5A626D',
  accent: '#FFC933',
  onAccent: '#14171B',
  accentText: '#765400',
  danger: '#BE2A1B',
  dangerContainer: '#FCE6E1',
  success: '#0A7146',
  successContainer: '#DDF3E7',
  warning: '#765400',
  warningContainer: '#FFF1C7',
};

/** The departure board is dark in both themes. */
export const boardColors = {
  panel: '#121418',
  flapTop: '#2A2F37',
  flapBottom: '#21252C',
  neutralLetter: '#C9CED6',
} as const;

export const timelineColors = { strike: '#D9442F', guaranteed: '#8CEBC0' } as const;

export const switchThumbColor = '#FFFFFF';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { small: 6, tile: 10, button: 16, card: 18, board: 22, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  choice: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  option: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
