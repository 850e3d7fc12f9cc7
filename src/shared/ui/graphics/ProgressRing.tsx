import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';
import {SvgCanvas} from './SvgCanvas';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color = 'primaryText',
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactElement {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {r: radius, strokeWidth, fill: 'none'};
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <SvgCanvas
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors[trackColor]} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform="rotate(-90)"
          />
        )}
      </SvgCanvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
