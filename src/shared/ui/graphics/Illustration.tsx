import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Defs, Ellipse, LinearGradient, Path} from 'react-native-svg';
import type {SpriteName} from '../../../../assets/sprites';
import {createFade, useTheme} from '../../theme';
import {Sprite} from '../content/Sprite';
import {renderStops} from './renderStops';
import {SvgCanvas} from './SvgCanvas';

interface IllustrationProps {
  /** Stands on the pedestal. */
  sprite: SpriteName;
  /** At the upper left. */
  backgroundSprite?: SpriteName;
  /** At the lower right. */
  foregroundSprite?: SpriteName;
  /** Defaults to 1, or to 0.55 in the compact layout. */
  scale?: number;
  /** Further objects, positioned absolutely on the 280 x 240 canvas. */
  children?: ReactNode;
}

const WIDTH = 280;
const HEIGHT = 240;
const COMPACT_SCALE = 0.55;

export function Illustration({
  sprite,
  backgroundSprite,
  foregroundSprite,
  scale,
  children,
}: IllustrationProps): ReactElement {
  const id = useId();
  const {colors, isCompact} = useTheme();
  const appliedScale = scale ?? (isCompact ? COMPACT_SCALE : 1);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {width: WIDTH * appliedScale, height: HEIGHT * appliedScale},
      ]}>
      <View style={[styles.canvas, {transform: [{scale: appliedScale}]}]}>
        <SvgCanvas
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={id} x2="0%" y2="100%">
              {renderStops(createFade(colors.stageRay, [0.34, 0.02]))}
            </LinearGradient>
          </Defs>
          <Circle cx={140} cy={122} r={100} fill={`url(#${id})`} />
          <Path
            d="M30 168A119 119 0 1 1 250 168"
            fill="none"
            stroke={colors.stageRay}
            strokeOpacity={0.55}
            strokeWidth={2}
            strokeDasharray={[0.1, 8]}
            strokeLinecap="round"
          />
          <Path
            d="M44 202v16a96 18 0 0 0 192 0v-16Z"
            fill={colors.pedestalSide}
          />
          <Ellipse
            cx={140}
            cy={202}
            rx={96}
            ry={18}
            fill={colors.pedestalTop}
          />
          <Ellipse
            cx={140}
            cy={203}
            rx={64}
            ry={9}
            fill={colors.primaryEdge}
            fillOpacity={0.18}
          />
        </SvgCanvas>
        <Sprite name={sprite} size={144} style={styles.primary} />
        {backgroundSprite && (
          <Sprite name={backgroundSprite} size={68} style={styles.background} />
        )}
        {foregroundSprite && (
          <Sprite
            name={foregroundSprite}
            size={70}
            rotation={10}
            style={styles.foreground}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  canvas: {width: WIDTH, height: HEIGHT},
  primary: {position: 'absolute', left: 68, bottom: 35},
  background: {position: 'absolute', left: 6, top: 36},
  foreground: {position: 'absolute', right: 22, top: 160},
});
