import {useWindowDimensions} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {maxFontScales, sizes} from '../../../shared/theme';

const NAME_LINE_HEIGHT = 22;

/** Every row has this height, so the list can scroll to a row that it has not rendered. */
export function useRowHeight(): number {
  const {fontScale} = useWindowDimensions();
  const extraScale = clamp(fontScale, 1, maxFontScales.large) - 1;
  return sizes.row + Math.ceil(NAME_LINE_HEIGHT * extraScale);
}
