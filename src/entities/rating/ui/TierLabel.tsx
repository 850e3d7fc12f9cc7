import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tier} from '../../../shared/api';
import {
  maxFontScales,
  spacing,
  tierPalettes,
  useTheme,
} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import {TierEmblem} from './TierEmblem';

interface TierLabelProps {
  tier: Tier;
  isOnStage?: boolean;
}

/** A small emblem and the tier's name in its color. */
export function TierLabel({
  tier,
  isOnStage = false,
}: TierLabelProps): ReactElement {
  const {t} = useTranslation();
  const {textShade} = useTheme();
  return (
    <View style={styles.label}>
      <TierEmblem tier={tier} size={16} />
      <Text
        variant="caption"
        font="bold"
        tint={tierPalettes[tier][isOnStage ? 'light' : textShade]}
        maxFontSizeMultiplier={maxFontScales.large}>
        {t(`tiers.${tier}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
