import {useId, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Defs, LinearGradient, Rect} from 'react-native-svg';
import type {Gradient} from '../../theme';
import {renderStops} from './renderStops';
import {SvgCanvas} from './SvgCanvas';

interface LinearFillProps {
  gradient: Gradient;
  /** Degrees: 90 runs left to right, 180 top to bottom, 135 corner to corner. */
  angle?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. A rounded parent needs `overflow: 'hidden'`. */
export function LinearFill({
  gradient,
  angle = 180,
  style,
}: LinearFillProps): ReactElement {
  const id = useId();
  const directionX = Math.sin((angle * Math.PI) / 180);
  const directionY = -Math.cos((angle * Math.PI) / 180);
  // At this length the first and last stops reach opposite corners.
  const halfLength = 50 * (Math.abs(directionX) + Math.abs(directionY));
  return (
    <SvgCanvas viewBox="0 0 100 100" style={[StyleSheet.absoluteFill, style]}>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={50 - directionX * halfLength}
          y1={50 - directionY * halfLength}
          x2={50 + directionX * halfLength}
          y2={50 + directionY * halfLength}>
          {renderStops(gradient)}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
    </SvgCanvas>
  );
}
