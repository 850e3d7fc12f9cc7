import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Defs, LinearGradient, Path} from 'react-native-svg';
import type {Tier} from '../../../../shared/api';
import {
  createGradient,
  mixColors,
  tierPalettes,
  useTheme,
} from '../../../../shared/theme';
import {renderStops, SvgCanvas, Text} from '../../../../shared/ui';
import {TierEmblem} from '../../../rating';

const EDGE_PATH =
  'M4 3H190Q182 3 180 14L175 34Q172 46 160 46H34Q22 46 19 34L14 14Q12 3 4 3Z';
const FACE_PATH =
  'M0 0H194Q182 0 180 11L175 31Q172 43 160 43H34Q22 43 19 31L14 11Q12 0 0 0Z';

/** The tier's name plate, which hangs from the top of a closed card's frame. */
export function TierPlate({tier}: {tier: Tier}): ReactElement {
  const id = useId();
  const {t} = useTranslation();
  const {colors, gradients} = useTheme();
  const {base, light} = tierPalettes[tier];
  const gradient =
    tier === 'legendary'
      ? gradients.goldBadge
      : createGradient([
          mixColors(light, colors.white, 0.8),
          mixColors(light, colors.white, 0.25),
        ]);
  return (
    <View style={styles.plate}>
      <SvgCanvas viewBox="0 0 194 46" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={id} x2="0%" y2="100%">
            {renderStops(gradient)}
          </LinearGradient>
        </Defs>
        <Path d={EDGE_PATH} fill={base} />
        <Path d={FACE_PATH} fill={`url(#${id})`} />
      </SvgCanvas>
      <TierEmblem tier={tier} size={28} />
      <Text
        variant="subheading"
        font="displayExtraBold"
        tint={mixColors(base, colors.black, 0.55)}
        maxFontSizeMultiplier={1.2}>
        {t(`tiers.${tier}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: 194,
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: 3,
  },
});
