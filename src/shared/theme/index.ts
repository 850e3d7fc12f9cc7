export {
  categoryPalettes,
  getPaletteForId,
  type CategoryPalette,
} from './categoryPalettes';
export {mixColors, withOpacity} from './colorMath';
export {
  confettiColors,
  fixedColors,
  podiumColors,
  type ColorName,
} from './colors';
export {defineStyles} from './defineStyles';
export {createFade, createGradient, type Gradient} from './gradients';
export {createNavigationTheme, createPaperTheme} from './libraryThemes';
export {motion} from './motion';
export {radii} from './radii';
export {sizes} from './sizes';
export {spacing} from './spacing';
export {tierPalettes} from './tierPalettes';
export {tones, type Tone} from './tones';
export {
  fonts,
  getMaxFontScale,
  maxFontScales,
  type FontName,
  type TextVariant,
} from './typography';
export {useHasLargeText, useIsCompact, useTheme} from './useTheme';
