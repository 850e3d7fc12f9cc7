import {useId, type ReactElement} from 'react';
import {StyleSheet, type DimensionValue} from 'react-native';
import {Defs, Path, RadialGradient} from 'react-native-svg';
import {createFade, useTheme, type ColorName} from '../../theme';
import {renderStops} from './renderStops';
import {SvgCanvas} from './SvgCanvas';

interface RaysProps {
  /** Distance of the origin from the parent's top; its middle by default. */
  centerY?: DimensionValue;
  radius?: number;
  color?: ColorName;
}

const RAY_COUNT = 14;
const RAY_HALF_ANGLE = 0.114;

function formatEdgePoint(angle: number): string {
  return `${(100 * Math.sin(angle)).toFixed(2)} ${(-100 * Math.cos(angle)).toFixed(2)}`;
}

const raysPath = Array.from({length: RAY_COUNT}, (_, index) => {
  const angle = (index * 2 * Math.PI) / RAY_COUNT;
  return `M0 0L${formatEdgePoint(angle - RAY_HALF_ANGLE)}L${formatEdgePoint(angle + RAY_HALF_ANGLE)}Z`;
}).join('');

/** Light rays behind an emblem. They take no space and overflow the parent. */
export function Rays({
  centerY = '50%',
  radius = 340,
  color = 'stageRay',
}: RaysProps): ReactElement {
  const id = useId();
  const {colors} = useTheme();
  return (
    <SvgCanvas
      viewBox="-100 -100 200 200"
      style={[
        styles.rays,
        {top: centerY, width: 2 * radius, height: 2 * radius, margin: -radius},
      ]}>
      <Defs>
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={100}>
          {renderStops(createFade(colors[color], [0.46, 0]))}
        </RadialGradient>
      </Defs>
      <Path d={raysPath} fill={`url(#${id})`} />
    </SvgCanvas>
  );
}

const styles = StyleSheet.create({
  rays: {position: 'absolute', left: '50%'},
});
