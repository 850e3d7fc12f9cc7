import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {GuildCrest} from '../../../entities/guild';
import type {Guild} from '../../../shared/api';
import {useIsCompact} from '../../../shared/theme';
import {Confetti, PopIn, Rays, Text, useHaptic} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function CrestCelebration({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const crestSize = isCompact ? 96 : 168;
  useHaptic('heavyImpact');
  return (
    <View style={styles.celebration}>
      <View style={styles.emblem}>
        <Rays />
        <Confetti innerRadius={crestSize * 0.64} />
        <PopIn>
          <GuildCrest guild={guild} size={crestSize} />
        </PopIn>
      </View>
      <Text variant="overline" color="stageSuccess" align="center">
        {t('guilds.created.overline')}
      </Text>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'display'}
        font="displayExtraBold"
        color="onStage"
        align="center">
        {guild.name}
      </Text>
    </View>
  );
}
