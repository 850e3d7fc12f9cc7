import {darkColors, lightColors, type Colors} from './colors';
import {darkGradients, lightGradients, type Gradients} from './gradients';
import {radii} from './radii';
import {darkShadows, lightShadows, type Shadows} from './shadows';
import {sizes} from './sizes';
import {spacing} from './spacing';
import {fonts, typography} from './typography';

export interface Theme {
  isDark: boolean;
  isCompact: boolean;
  /** The shade of a category or tier palette that is legible on `surface`. */
  textShade: 'base' | 'light';
  /** Horizontal padding of a screen. */
  gutter: number;
  /** Horizontal padding of a form or a sheet. */
  formGutter: number;
  colors: Colors;
  gradients: Gradients;
  shadows: Shadows;
  fonts: typeof fonts;
  radii: typeof radii;
  sizes: typeof sizes;
  spacing: typeof spacing;
  typography: typeof typography;
}

function createTheme(
  scheme: 'light' | 'dark',
  layout: 'regular' | 'compact',
): Theme {
  const isDark = scheme === 'dark';
  const isCompact = layout === 'compact';
  return {
    isDark,
    isCompact,
    textShade: isDark ? 'light' : 'base',
    gutter: isCompact ? spacing.md : spacing.lg,
    formGutter: isCompact ? spacing.lg : spacing.xxl,
    colors: isDark ? darkColors : lightColors,
    gradients: isDark ? darkGradients : lightGradients,
    shadows: isDark ? darkShadows : lightShadows,
    fonts,
    radii,
    sizes,
    spacing,
    typography,
  };
}

export const themes = {
  light: {
    regular: createTheme('light', 'regular'),
    compact: createTheme('light', 'compact'),
  },
  dark: {
    regular: createTheme('dark', 'regular'),
    compact: createTheme('dark', 'compact'),
  },
};
