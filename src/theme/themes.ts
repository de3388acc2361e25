import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { calendarScales, darkColors, lightColors } from './colors';
import { createTextStyle, FONTS, TYPE_SCALE } from './typography';

const paperFonts: MD3Theme['fonts'] = {
  default: { ...FONTS.regular, letterSpacing: 0 },
  displayLarge: createTextStyle('bold', 52, 60),
  displayMedium: createTextStyle('bold', 44, 52),
  displaySmall: createTextStyle('bold', 36, 44),
  headlineLarge: TYPE_SCALE.display,
  headlineMedium: TYPE_SCALE.screenTitle,
  headlineSmall: TYPE_SCALE.title,
  titleLarge: TYPE_SCALE.title,
  titleMedium: TYPE_SCALE.cardTitle,
  titleSmall: TYPE_SCALE.bodyStrong,
  labelLarge: TYPE_SCALE.bodyStrong,
  labelMedium: TYPE_SCALE.caption,
  labelSmall: TYPE_SCALE.axisLabel,
  bodyLarge: createTextStyle('regular', 16, 22),
  bodyMedium: TYPE_SCALE.body,
  bodySmall: TYPE_SCALE.caption,
};

/** Surfaces are flat, so no elevation level is tinted. */
function createElevation(surface: string): MD3Theme['colors']['elevation'] {
  return {
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
}

export const paperThemes = {
  light: {
    ...MD3LightTheme,
    fonts: paperFonts,
    colors: { ...lightColors, elevation: createElevation(lightColors.surface) },
    calendarScale: calendarScales.light,
  },
  dark: {
    ...MD3DarkTheme,
    fonts: paperFonts,
    colors: { ...darkColors, elevation: createElevation(darkColors.surface) },
    calendarScale: calendarScales.dark,
  },
};

export type AppTheme = (typeof paperThemes)[keyof typeof paperThemes];

function createNavigationTheme({ dark, colors }: MD3Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: FONTS.regular,
      medium: FONTS.medium,
      bold: FONTS.semiBold,
      heavy: FONTS.bold,
    },
  };
}

export const navigationThemes = {
  light: createNavigationTheme(paperThemes.light),
  dark: createNavigationTheme(paperThemes.dark),
};
