import {type ReactElement, useId} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Defs, G, LinearGradient, Path} from 'react-native-svg';

import type {Guild} from '../../../shared/api';
import {
  type CategoryPalette,
  categoryPalettes,
  createGradient,
  fixedColors,
  getPaletteForId,
  mixColors,
} from '../../../shared/theme';
import {renderStops, SvgCanvas, Text} from '../../../shared/ui';
import {getCrestLetters} from '../model/crestLetters';

const SHIELD_PATH =
  'M8 6Q24 -1 40 6Q43 7 43 10V25Q43 39 24 47Q5 39 5 25V10Q5 7 8 6Z';

/** The shaded part of the shield: quarters, a diagonal, a chevron or a half. */
const patternPaths = [
  'M24 2.5Q32 2.5 40 6Q43 7 43 10V23H5V25Q5 39 24 47Z',
  'M41.3 6.7Q43 7.9 43 10V25Q43 39 24 47Q14.8 43.1 10.1 37.9Z',
  'M24 20L41.25 32.9Q37.2 41.4 24 47Q10.8 41.4 6.75 32.9Z',
  'M24 2.5Q32 2.5 40 6Q43 7 43 10V25Q43 39 24 47Z',
];

interface CrestProps {
  /** Its initials are drawn, or a question mark if it is empty. */
  name: string;
  size: number;
  palette?: CategoryPalette;
  patternIndex?: number;
  style?: StyleProp<ViewStyle>;
}

/** A crest for an illustration, or for a guild that has no id yet. */
export function Crest({
  name,
  size,
  palette = categoryPalettes.music,
  patternIndex = 0,
  style,
}: CrestProps): ReactElement {
  const rimId = useId();
  const {base, light, dark} = palette;
  const letters = getCrestLetters(name);
  const fontSize = size * (letters.length > 1 ? 0.3 : 0.42);
  return (
    <View
      aria-hidden
      style={[styles.crest, {width: size, height: size}, style]}>
      <SvgCanvas viewBox="0 0 48 48" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={rimId} x2="50%" y2="100%">
            {renderStops(createGradient([light, mixColors(base, dark, 0.4)]))}
          </LinearGradient>
        </Defs>
        <Path d={SHIELD_PATH} fill={`url(#${rimId})`} />
        <G transform="translate(3.12 3.12) scale(0.87)">
          <Path d={SHIELD_PATH} fill={base} />
          <Path d={patternPaths[patternIndex]} fill={dark} fillOpacity={0.35} />
          <Path
            d={SHIELD_PATH}
            fill="none"
            stroke={fixedColors.white}
            strokeOpacity={0.55}
            strokeWidth={0.8}
          />
        </G>
      </SvgCanvas>
      <Text
        allowFontScaling={false}
        font="displayExtraBold"
        color="white"
        style={{
          fontSize,
          lineHeight: fontSize * 1.3,
          marginBottom: size * 0.03,
        }}>
        {letters}
      </Text>
    </View>
  );
}

interface GuildCrestProps {
  guild: Pick<Guild, 'id' | 'name'>;
  size: number;
}

/** The guild's id selects the color and the pattern, so a rename keeps both. */
export function GuildCrest({
  guild: {id, name},
  size,
}: GuildCrestProps): ReactElement {
  return (
    <Crest
      name={name}
      size={size}
      palette={getPaletteForId(id)}
      patternIndex={id.charCodeAt(0) % patternPaths.length}
    />
  );
}

const styles = StyleSheet.create({
  crest: {alignItems: 'center', justifyContent: 'center'},
});
