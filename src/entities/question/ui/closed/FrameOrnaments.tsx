import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Circle, Defs, LinearGradient, Path} from 'react-native-svg';
import type {Tier} from '../../../../shared/api';
import {
  createGradient,
  fixedColors,
  mixColors,
  tierPalettes,
  withOpacity,
} from '../../../../shared/theme';
import {renderStops, SvgCanvas} from '../../../../shared/ui';

/** Draws in an 88 x 88 view box. `metal` references the tier's gradient. */
type DrawOrnament = (metal: string) => ReactNode;

const SIZE = 88;
const {gold, goldEdge, white} = fixedColors;

const cornerDrawings: Partial<Record<Tier, DrawOrnament>> = {
  hard: metal => <Circle cx={27} cy={27} r={5} fill={metal} />,
  expert: metal => (
    <>
      <Path
        d="M14 72V32Q14 14 32 14H72"
        fill="none"
        stroke={metal}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M30 22l8 8l-8 8l-8 -8Z" fill={metal} />
    </>
  ),
  legendary: metal => (
    <>
      <Path d="M6 84V28Q6 6 28 6H84L72 18H48L18 48V72Z" fill={metal} />
      <Path
        d="M24 66V51L51 24H66"
        fill="none"
        stroke={gold}
        strokeWidth={1.5}
      />
      <Path
        d="M21 14l7 7l-7 7l-7 -7Z"
        fill={white}
        stroke={goldEdge}
        strokeWidth={1.5}
      />
    </>
  ),
};

const drawSideDiamond: DrawOrnament = metal => (
  <Path d="M10 16l8 28l-8 28l-8 -28Z" fill={metal} stroke={goldEdge} />
);

// Each drawing is of the upper left corner or the left side, and is mirrored.
const cornerPositions: ViewStyle[] = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{scaleX: -1}]},
  {bottom: 0, left: 0, transform: [{scaleY: -1}]},
  {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
];
const sidePositions: ViewStyle[] = [
  {top: '56%', left: 0},
  {top: '56%', right: 0, transform: [{scaleX: -1}]},
];

interface OrnamentProps {
  tier: Tier;
  draw: DrawOrnament;
  position: StyleProp<ViewStyle>;
}

function Ornament({tier, draw, position}: OrnamentProps): ReactElement {
  const id = useId();
  const {light, fill} = tierPalettes[tier];
  const gradient = createGradient(
    [mixColors(light, white, 0.5), fill],
    [0, 0.7],
  );
  return (
    <SvgCanvas
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      style={[styles.ornament, position]}>
      <Defs>
        <LinearGradient id={id} x2="100%" y2="100%">
          {renderStops(gradient)}
        </LinearGradient>
      </Defs>
      {draw(`url(#${id})`)}
    </SvgCanvas>
  );
}

/** The inner line, corners and side diamonds. They keep their size on any card. */
export function FrameOrnaments({tier}: {tier: Tier}): ReactElement {
  const drawCorner = cornerDrawings[tier];
  const isLegendary = tier === 'legendary';
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {tier !== 'easy' && (
        <View style={[styles.innerLine, isLegendary && styles.goldLine]} />
      )}
      {drawCorner &&
        cornerPositions.map((position, index) => (
          <Ornament
            key={index}
            tier={tier}
            draw={drawCorner}
            position={position}
          />
        ))}
      {isLegendary &&
        sidePositions.map((position, index) => (
          <Ornament
            key={index}
            tier={tier}
            draw={drawSideDiamond}
            position={position}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
  innerLine: {
    flex: 1,
    margin: 13.5,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: withOpacity(white, 0.22),
  },
  goldLine: {borderColor: withOpacity(gold, 0.8)},
  ornament: {position: 'absolute', width: SIZE, height: SIZE},
});
