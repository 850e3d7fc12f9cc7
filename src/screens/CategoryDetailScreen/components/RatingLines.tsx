import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs, LinearGradient, Path} from 'react-native-svg';

import {createFade, useTheme} from '../../../shared/theme';
import {renderStops, SvgCanvas, useDrawProgress} from '../../../shared/ui';
import {useLineStrokes} from '../hooks/useLineStrokes';
import {
  type GraphGeometry,
  PLOT_HEIGHT,
  type Point,
} from '../model/graphGeometry';

interface RatingLinesProps {
  geometry: GraphGeometry;
  width: number;
}

function formatLinePath(line: Point[]): string {
  return `M${line.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Both lines, revealed from left to right when they mount. */
export function RatingLines({geometry, width}: RatingLinesProps): ReactElement {
  const gradientId = useId();
  const {colors} = useTheme();
  const strokes = useLineStrokes();
  const progress = useDrawProgress();
  const revealStyle = useAnimatedStyle(() => ({width: progress.get() * width}));
  const ratingPath = formatLinePath(geometry.ratingLine);
  const [start] = geometry.ratingLine;
  const end = geometry.ratingLine.at(-1);
  return (
    <Animated.View style={[styles.clip, revealStyle]}>
      <SvgCanvas
        viewBox={`0 0 ${width} ${PLOT_HEIGHT}`}
        style={{width, height: PLOT_HEIGHT}}>
        <Defs>
          <LinearGradient id={gradientId} x2="0%" y2="100%">
            {renderStops(createFade(colors.primary, [0.2, 0], [0, 0.7]))}
          </LinearGradient>
        </Defs>
        {start && (
          <>
            <Path
              d={`M0 ${start.y}H${width}`}
              stroke={colors.borderStrong}
              strokeOpacity={0.6}
              strokeDasharray={[2, 4]}
            />
            <Path
              d={`${ratingPath}V${PLOT_HEIGHT}H${start.x}Z`}
              fill={`url(#${gradientId})`}
            />
          </>
        )}
        <Path
          d={formatLinePath(geometry.firstAttemptLine)}
          {...strokes.firstAttemptRating}
        />
        <Path d={ratingPath} {...strokes.rating} />
        {end && (
          <>
            <Circle
              cx={end.x}
              cy={end.y}
              r={10}
              fill={colors.primaryText}
              fillOpacity={0.2}
            />
            <Circle
              cx={end.x}
              cy={end.y}
              r={5}
              fill={colors.primaryText}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </SvgCanvas>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
