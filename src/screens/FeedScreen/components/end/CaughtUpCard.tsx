import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDuration, useFormatTime} from '../../../../shared/format';
import {
  defineStyles,
  maxFontScales,
  useIsCompact,
} from '../../../../shared/theme';
import {useCurrentMinute} from '../../../../shared/time';
import {Button, Text} from '../../../../shared/ui';
import {SceneCard} from './SceneCard';

export function CaughtUpCard({resetsAt}: {resetsAt: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const formatTime = useFormatTime();
  const remainingMs = Date.parse(resetsAt) - useCurrentMinute();
  return (
    <SceneCard
      scene="caughtUp"
      title={t('feed.caughtUp.title')}
      message={t('feed.caughtUp.message')}>
      <View style={styles.panel}>
        <Figure
          label={t('feed.caughtUp.resetTime')}
          value={formatTime(resetsAt)}
        />
        <View style={styles.divider} />
        <Figure
          label={t('feed.caughtUp.countdown')}
          value={formatDuration(t, remainingMs)}
        />
      </View>
      <Button
        kind="ghostGold"
        icon={isCompact ? undefined : 'star-four-points'}
        label={t('feed.caughtUp.membership')}
        onPress={() => navigation.navigate('Membership')}
        style={styles.button}
      />
    </SceneCard>
  );
}

function Figure({label, value}: {label: string; value: string}): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View accessible style={useStyleSheet().figure}>
      <Text
        variant="caption"
        color="onStageSecondary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.large}>
        {label}
      </Text>
      <Text
        variant={isCompact ? 'subheading' : 'heading'}
        color="onStage"
        align="center"
        maxFontSizeMultiplier={maxFontScales.large}>
        {value}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, isCompact, radii, spacing}) => ({
  panel: {
    flexDirection: 'row',
    paddingVertical: isCompact ? spacing.sm : spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.stagePanel,
  },
  figure: {flex: 1, gap: spacing.xxs},
  divider: {width: 1, backgroundColor: colors.stageDivider},
  button: {marginVertical: -spacing.xs},
}));
