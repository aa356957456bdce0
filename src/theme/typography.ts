import { StyleSheet, type TextStyle } from 'react-native';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONTS = {
  display: 'Fraunces_600SemiBold',
  regular: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  score: 'Kalam_700Bold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For keys and grid digits, whose containers cannot grow as far as other text. */
export const MAX_KEY_FONT_SCALE = 1.3;

/** Returns the scale that the system applies to a text with `isScaleCapped`. */
export function capFontScale(fontScale: number): number {
  return Math.min(fontScale, MAX_KEY_FONT_SCALE);
}

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createNumberStyle(fontSize: number, lineHeight: number): TextStyle {
  return { ...createTextStyle(FONTS.bold, fontSize, lineHeight), fontVariant: ['tabular-nums'] };
}

/**
 * Phones clip Kalam at less than its natural line height of 1.6 em, and its slant overflows the
 * advance width. The negative margins remove the unused height and center the digits.
 */
function createScoreStyle(fontSize: number): TextStyle {
  return {
    ...createTextStyle(FONTS.score, fontSize, Math.ceil(fontSize * 1.6)),
    marginTop: -fontSize / 12,
    marginBottom: -fontSize / 4,
    paddingHorizontal: 2,
  };
}

export const TEXT_STYLES = StyleSheet.create({
  displayLarge: createTextStyle(FONTS.display, 46, 56),
  display: createTextStyle(FONTS.display, 32, 40),
  title: createTextStyle(FONTS.display, 22, 28),
  titleSmall: createTextStyle(FONTS.display, 18, 24),
  body: createTextStyle(FONTS.regular, 16, 23),
  secondary: createTextStyle(FONTS.regular, 14, 19),
  caption: createTextStyle(FONTS.regular, 12, 16),
  strong: createTextStyle(FONTS.bold, 17, 22),
  label: createTextStyle(FONTS.bold, 15, 19),
  name: createTextStyle(FONTS.bold, 14, 18),
  captionBold: createTextStyle(FONTS.bold, 12, 16),
  overline: {
    ...createTextStyle(FONTS.bold, 13, 18),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  totalSmall: createNumberStyle(19, 28),
  total: createNumberStyle(22, 28),
  totalLarge: createNumberStyle(28, 34),
  digitKey: createNumberStyle(27, 33),
  score: createScoreStyle(24),
  scoreLarge: createScoreStyle(32),
});

export type TextVariant = keyof typeof TEXT_STYLES;
