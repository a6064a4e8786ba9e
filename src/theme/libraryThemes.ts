import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fonts, lightColors } from './tokens';

export function createPaperTheme(isDark: boolean): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? darkColors : lightColors;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      primaryContainer: colors.warningContainer,
      onPrimaryContainer: colors.warning,
      secondary: colors.textMuted,
      secondaryContainer: colors.surfaceRaised,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.outline,
      error: colors.danger,
      inverseSurface: inverseColors.surfaceRaised,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accentText,
      backdrop: 'rgba(0, 0, 0, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(isDark: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.outline,
      notification: colors.danger,
    },
  };
}
