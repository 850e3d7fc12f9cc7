import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Path} from 'react-native-svg';
import type {Tier} from '../../../shared/api';
import {fixedColors, tierPalettes, withOpacity} from '../../../shared/theme';
import {SvgCanvas} from '../../../shared/ui';
import {tiers} from '../model/tiers';

const EMPTY_PIP_COLOR = withOpacity(fixedColors.white, 0.44);

/** One to five filled diamonds, for use on a dark card. */
export function TierPips({tier}: {tier: Tier}): ReactElement {
  const {light} = tierPalettes[tier];
  return (
    <SvgCanvas viewBox="0 0 88 22" style={styles.pips}>
      {tiers.map((pipTier, index) => {
        const isFilled = index <= tiers.indexOf(tier);
        return (
          <Path
            key={pipTier}
            d={`M${8 + index * 18} 4.5l6.5 6.5l-6.5 6.5l-6.5 -6.5Z`}
            fill={isFilled ? light : 'none'}
            stroke={isFilled ? light : EMPTY_PIP_COLOR}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        );
      })}
    </SvgCanvas>
  );
}

const styles = StyleSheet.create({
  pips: {width: 88, height: 22},
});
