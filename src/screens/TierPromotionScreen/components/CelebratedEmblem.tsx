import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TierEmblem} from '../../../entities/rating';
import type {Tier} from '../../../shared/api';
import {createFade, useTheme} from '../../../shared/theme';
import {Confetti, PopIn, RadialFill, Rays} from '../../../shared/ui';

export function CelebratedEmblem({tier}: {tier: Tier}): ReactElement {
  const {colors, isCompact} = useTheme();
  const size = isCompact ? 128 : 200;
  return (
    <View style={{padding: size / 4}}>
      <Rays />
      <RadialFill gradient={createFade(colors.stageGlow, [0.75, 0])} />
      <Confetti innerRadius={size * 0.64} />
      <PopIn>
        <TierEmblem tier={tier} size={size} />
      </PopIn>
    </View>
  );
}
