import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Counters, useRecap} from '../../../../features/feed-session';
import {defineStyles, useIsCompact} from '../../../../shared/theme';
import {Button, Stage, Text} from '../../../../shared/ui';
import {PageScrollView} from '../pager/PageScrollView';
import {RecapGrid} from './RecapGrid';
import {ScoreRing} from './ScoreRing';
import {StageHeadline} from './StageHeadline';

export function LimitCard({counters}: {counters: Counters}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const {dailyLimit, resetsAt} = counters;
  const recap = useRecap(resetsAt);
  return (
    <Stage centerY={0.12} style={styles.card}>
      <PageScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <ScoreRing answers={recap.answers} segmentCount={dailyLimit} />
          <StageHeadline
            title={t('feed.limit.title')}
            message={t('feed.limit.message', {dailyLimit})}
          />
        </View>
        <View>
          <View style={styles.recapHeader}>
            <Text role="heading" variant="overline" color="onStageSecondary">
              {t('feed.limit.recap')}
            </Text>
            <Text variant="caption" color="onStageSecondary">
              {t('feed.limit.nextAllowance', {dailyLimit})}
            </Text>
          </View>
          <RecapGrid recap={recap} tileCount={dailyLimit} />
        </View>
      </PageScrollView>
      <Button
        kind="gold"
        icon={isCompact ? undefined : 'star-four-points'}
        size={isCompact ? 'small' : 'regular'}
        label={t('feed.limit.membership')}
        onPress={() => navigation.navigate('Membership')}
        style={styles.button}
      />
    </Stage>
  );
}

const useStyleSheet = defineStyles(
  ({gutter, isCompact, radii, shadows, spacing}) => ({
    card: {flex: 1, borderRadius: radii.sheet, boxShadow: shadows.stageCard},
    content: {
      flexGrow: 1,
      justifyContent: 'space-around',
      gap: spacing.sm,
      padding: gutter,
    },
    summary: {alignItems: 'center', gap: isCompact ? spacing.xs : spacing.lg},
    recapHeader: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginHorizontal: spacing.xxs,
      marginBottom: isCompact ? 6 : 10,
    },
    button: {
      marginHorizontal: gutter,
      marginBottom: isCompact ? spacing.md : spacing.lg,
    },
  }),
);
