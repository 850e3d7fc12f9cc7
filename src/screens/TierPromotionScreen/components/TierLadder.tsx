import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TierEmblem, tiers, tierThresholds} from '../../../entities/rating';
import type {Tier} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {defineStyles} from '../../../shared/theme';
import {Text} from '../../../shared/ui';

const REACHED_EMBLEM_SIZE = 46;
const TRACK_HEIGHT = 3;

/** The five tiers on a track that is filled up to `reachedTier`. */
export function TierLadder({reachedTier}: {reachedTier: Tier}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const filledRatio = tiers.indexOf(reachedTier) / (tiers.length - 1);

  function describeThreshold(tier: Tier): string {
    return tier === 'easy'
      ? t('feed.promotion.belowRating', {
          rating: formatNumber(tierThresholds.medium),
        })
      : formatNumber(tierThresholds[tier]);
  }

  return (
    <View style={styles.panel}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${100 * filledRatio}%`}]} />
      </View>
      {tiers.map(tier => (
        <View key={tier} accessible style={styles.tier}>
          <View style={styles.emblem}>
            <TierEmblem
              tier={tier}
              size={tier === reachedTier ? REACHED_EMBLEM_SIZE : 30}
            />
          </View>
          <Text
            variant="caption"
            font="bold"
            color={tier === reachedTier ? 'onStage' : 'onStageSecondary'}
            allowFontScaling={false}
            style={styles.text}>
            {t(`tiers.${tier}`)}
          </Text>
          <Text
            variant="caption"
            font="medium"
            color="onStageSecondary"
            allowFontScaling={false}
            style={styles.text}>
            {describeThreshold(tier)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, gutter, isCompact, radii, spacing}) => ({
    panel: {
      flexDirection: 'row',
      paddingVertical: gutter,
      paddingHorizontal: isCompact ? spacing.xs : spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.stagePanel,
    },
    track: {
      position: 'absolute',
      top: gutter + (REACHED_EMBLEM_SIZE - TRACK_HEIGHT) / 2,
      left: '12%',
      right: '12%',
      backgroundColor: colors.stageDivider,
    },
    fill: {height: TRACK_HEIGHT, backgroundColor: colors.onStage},
    tier: {flex: 1, alignItems: 'center'},
    emblem: {
      height: REACHED_EMBLEM_SIZE,
      justifyContent: 'center',
      marginBottom: 6,
    },
    text: {fontSize: isCompact ? 11 : 12},
  }),
);
