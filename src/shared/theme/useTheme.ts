import {useColorScheme, useWindowDimensions} from 'react-native';
import {themes, type Theme} from './theme';
import {maxFontScales} from './typography';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

export function useIsCompact(): boolean {
  const {width, height} = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}

/** True when the system's font size needs a stacked layout instead of a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.large;
}

/** The tokens for the system's color scheme and the window's size. */
export function useTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const layout = useIsCompact() ? 'compact' : 'regular';
  return themes[scheme][layout];
}
