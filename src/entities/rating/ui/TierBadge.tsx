import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tier} from '../../../shared/api';
import {fixedColors, maxFontScales, radii} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import {TierEmblem} from './TierEmblem';

/** A dark chip with the tier's emblem and name, for use over art. */
export function TierBadge({tier}: {tier: Tier}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.badge}>
      <TierEmblem tier={tier} size={24} />
      <Text
        variant="label"
        color="onStage"
        maxFontSizeMultiplier={maxFontScales.large}>
        {t(`tiers.${tier}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.stageChip,
  },
});
