import type {ReactElement} from 'react';
import {Stop} from 'react-native-svg';
import type {Gradient} from '../../theme';

/** Not a component, because react-native-svg reads a gradient's direct children. */
export function renderStops(gradient: Gradient): ReactElement[] {
  return gradient.map(({offset, color, opacity = 1}) => (
    <Stop
      key={offset}
      offset={offset}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));
}
