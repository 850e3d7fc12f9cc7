import {useWindowDimensions} from 'react-native';

import {maxFontScales} from '../../../shared/theme';

/** True when a row must give the width of its graphics to its text, to keep words whole. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.large;
}
