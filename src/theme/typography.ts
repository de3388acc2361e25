import type { TextStyle } from 'react-native';

/**
 * Each weight is a family of its own. Android substitutes the system font when
 * a family loaded at run time is combined with a bold `fontWeight`.
 */
export const FONTS = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: 'normal' },
  semiBold: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: 'normal' },
} as const;

export const TABULAR_FIGURES: Pick<TextStyle, 'fontVariant'> = {
  fontVariant: ['tabular-nums'],
};

const MIN_DISPLAY_SIZE = 20;
const DISPLAY_TRACKING_EM = -0.02;

export function createTextStyle(
  weight: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
) {
  const letterSpacing =
    fontSize >= MIN_DISPLAY_SIZE ? fontSize * DISPLAY_TRACKING_EM : 0;
  return { ...FONTS[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPE_SCALE = {
  display: createTextStyle('bold', 32, 38),
  screenTitle: createTextStyle('bold', 24, 30),
  title: createTextStyle('bold', 20, 26),
  subtitle: createTextStyle('semiBold', 18, 24),
  cardTitle: createTextStyle('semiBold', 16, 22),
  bodyStrong: createTextStyle('semiBold', 15, 21),
  body: createTextStyle('regular', 15, 22),
  captionStrong: createTextStyle('semiBold', 12.5, 18),
  caption: createTextStyle('medium', 12.5, 18),
  axisLabel: createTextStyle('medium', 11, 14),
};

export type TextVariant = keyof typeof TYPE_SCALE;
