import {useId, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  type PathProps,
} from 'react-native-svg';
import type {Tier} from '../../../shared/api';
import {
  createGradient,
  fixedColors,
  mixColors,
  tierPalettes,
} from '../../../shared/theme';
import {renderStops, SvgCanvas} from '../../../shared/ui';
import {emblemShapes} from './emblemShapes';

interface TierEmblemProps {
  tier: Tier;
  size: number;
  style?: StyleProp<ViewStyle>;
}

const {black, white} = fixedColors;

function getGlyphProps(tier: Tier, color: string): PathProps {
  const {glyphPath, isGlyphFilled} = emblemShapes[tier];
  return {
    d: glyphPath,
    stroke: color,
    fill: isGlyphFilled ? color : 'none',
    strokeWidth: isGlyphFilled ? 1.2 : 3.2,
  };
}

export function TierEmblem({tier, size, style}: TierEmblemProps): ReactElement {
  const id = useId();
  const {base, light, fill} = tierPalettes[tier];
  const {outlinePath} = emblemShapes[tier];
  const rimGradient = createGradient(
    [mixColors(light, white, 0.35), fill, base],
    [0, 0.55, 1],
  );
  const faceGradient = createGradient([base, mixColors(base, fill, 0.75)]);
  return (
    <SvgCanvas viewBox="0 0 48 48" style={[{width: size, height: size}, style]}>
      <Defs>
        <LinearGradient id={`${id}rim`} x2="40%" y2="100%">
          {renderStops(rimGradient)}
        </LinearGradient>
        <LinearGradient id={`${id}face`} x2="0%" y2="100%">
          {renderStops(faceGradient)}
        </LinearGradient>
        <ClipPath id={`${id}outline`}>
          <Path d={outlinePath} />
        </ClipPath>
      </Defs>
      <G strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={outlinePath}
          fill={`url(#${id}rim)`}
          stroke={`url(#${id}rim)`}
          strokeWidth={4}
        />
        <Path
          d={outlinePath}
          transform="translate(3.36 3.36) scale(0.86)"
          fill={`url(#${id}face)`}
          stroke={base}
          strokeWidth={0.8}
        />
        <Path
          d="M0 0H48V8L0 32Z"
          fill={white}
          fillOpacity={0.13}
          clipPath={`url(#${id}outline)`}
        />
        <Path
          {...getGlyphProps(tier, mixColors(base, black, 0.3))}
          transform="translate(0 1)"
        />
        <Path {...getGlyphProps(tier, white)} />
      </G>
    </SvgCanvas>
  );
}
