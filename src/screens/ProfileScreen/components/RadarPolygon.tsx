import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs, Polygon, RadialGradient} from 'react-native-svg';

import {createFade, fixedColors} from '../../../shared/theme';
import {renderStops, SvgCanvas, useDrawProgress} from '../../../shared/ui';
import {RADAR_VIEW_BOX, type RadarVertex} from '../model/radarGeometry';

/** The ratings' shape, which expands from the center when it mounts. */
export function RadarPolygon({
  vertices,
}: {
  vertices: RadarVertex[];
}): ReactElement {
  const gradientId = useId();
  const progress = useDrawProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{scale: 0.2 + 0.8 * progress.get()}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <SvgCanvas viewBox={RADAR_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={95}>
            {renderStops(createFade(fixedColors.stageAccent, [0.12, 0.8]))}
          </RadialGradient>
        </Defs>
        <Polygon
          points={vertices
            .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ')}
          fill={`url(#${gradientId})`}
          stroke={fixedColors.stageAccentLight}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {vertices.map(
          ({x, y, isRated}, index) =>
            isRated && (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={2.6}
                fill={fixedColors.white}
              />
            ),
        )}
      </SvgCanvas>
    </Animated.View>
  );
}
