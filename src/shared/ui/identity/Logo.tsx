import {useId, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Defs, G, LinearGradient, Path, Rect} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';
import {renderStops} from '../graphics/renderStops';
import {SvgCanvas} from '../graphics/SvgCanvas';

const FIRST_STROKE_PATH = 'M196 490L316 726L444 490';
const CHECK_STROKE_PATH = 'M444 490L568 726L828 284';
const SHADOW_PATH = 'M196 514L316 750L444 514L568 750L828 308';
const SPARK_PATH =
  'M444 194Q458 276 540 290Q458 304 444 386Q430 304 348 290Q430 276 444 194Z';
const strokeProps = {
  fill: 'none',
  strokeWidth: 128,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** The app icon. */
export function Logo({size}: {size: number}): ReactElement {
  const id = useId();
  const {colors, gradients} = useTheme();
  return (
    <SvgCanvas viewBox="0 0 1024 1024" style={{width: size, height: size}}>
      <Defs>
        <LinearGradient id={`${id}background`} x1="15%" x2="85%" y2="100%">
          {renderStops(gradients.logoBackground)}
        </LinearGradient>
        <LinearGradient id={`${id}stroke`} y2="30%">
          {renderStops(gradients.logoStroke)}
        </LinearGradient>
        <LinearGradient id={`${id}spark`} x2="60%" y2="100%">
          {renderStops(gradients.logoSpark)}
        </LinearGradient>
      </Defs>
      <Rect
        width={1024}
        height={1024}
        rx={230}
        fill={`url(#${id}background)`}
      />
      <G {...strokeProps}>
        <Path d={SHADOW_PATH} stroke={colors.stage} strokeOpacity={0.4} />
        <Path d={FIRST_STROKE_PATH} stroke={`url(#${id}stroke)`} />
        <Path d={CHECK_STROKE_PATH} stroke={colors.white} />
      </G>
      <Path d={SPARK_PATH} fill={`url(#${id}spark)`} />
    </SvgCanvas>
  );
}

interface LogoMarkProps {
  /** The width. The height is 80% of it. */
  size: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The W alone, in one color. */
export function LogoMark({
  size,
  color = 'white',
  style,
}: LogoMarkProps): ReactElement {
  const {colors} = useTheme();
  return (
    <SvgCanvas
      viewBox="120 180 784 627"
      style={[{width: size, height: size * 0.8}, style]}>
      <G {...strokeProps} stroke={colors[color]}>
        <Path d={FIRST_STROKE_PATH} strokeOpacity={0.6} />
        <Path d={CHECK_STROKE_PATH} />
      </G>
      <Path d={SPARK_PATH} fill={colors[color]} />
    </SvgCanvas>
  );
}
