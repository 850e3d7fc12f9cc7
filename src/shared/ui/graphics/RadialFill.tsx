import {useId, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Defs, RadialGradient, Rect} from 'react-native-svg';
import type {Gradient} from '../../theme';
import {renderStops} from './renderStops';
import {SvgCanvas} from './SvgCanvas';

/** The center and radii are fractions of the filled area's width and height. */
interface RadialFillProps {
  gradient: Gradient;
  centerX?: number;
  centerY?: number;
  radiusX?: number;
  radiusY?: number;
  style?: StyleProp<ViewStyle>;
}

const RADIUS = 100;

/** Fills its parent. A rounded parent needs `overflow: 'hidden'`. */
export function RadialFill({
  gradient,
  centerX = 0.5,
  centerY = 0.5,
  radiusX = 0.5,
  radiusY = 0.5,
  style,
}: RadialFillProps): ReactElement {
  const id = useId();
  // The gradient is a circle; stretching this view box makes it an ellipse.
  const width = RADIUS / radiusX;
  const height = RADIUS / radiusY;
  return (
    <SvgCanvas
      viewBox={`0 0 ${width} ${height}`}
      style={[StyleSheet.absoluteFill, style]}>
      <Defs>
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={centerX * width}
          cy={centerY * height}
          r={RADIUS}>
          {renderStops(gradient)}
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </SvgCanvas>
  );
}
