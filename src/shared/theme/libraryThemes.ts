import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {darkColors, lightColors} from './colors';
import type {Theme} from './theme';

export function createPaperTheme({isDark, colors, fonts}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.semiBold,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primaryText,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
  fonts,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: {fontFamily: fonts.medium, fontWeight: 'normal'},
      medium: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
      bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.displayExtraBold, fontWeight: 'normal'},
    },
  };
}
