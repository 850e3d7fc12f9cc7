import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {TierLabel} from '../../../entities/rating';
import {radii, spacing, tierPalettes, withOpacity} from '../../../shared/theme';
import {BAND_LABEL_HEIGHT, type TierBand} from '../model/graphGeometry';

const BAND_GAP = 1.5;

export function TierBands({bands}: {bands: TierBand[]}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.bands]}>
      {bands.map(({tier, top, bottom, labelSide}) => (
        <View
          key={tier}
          style={[
            styles.band,
            {
              top,
              height: Math.max(0, bottom - top - BAND_GAP),
              backgroundColor: withOpacity(tierPalettes[tier].fill, 0.1),
            },
          ]}>
          {labelSide && (
            <View style={[styles.label, styles[labelSide]]}>
              <TierLabel tier={tier} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: {overflow: 'hidden', borderRadius: radii.tile},
  band: {position: 'absolute', left: 0, right: 0},
  label: {
    position: 'absolute',
    bottom: 0,
    height: BAND_LABEL_HEIGHT,
    justifyContent: 'center',
  },
  left: {left: spacing.sm},
  right: {right: spacing.sm},
});
