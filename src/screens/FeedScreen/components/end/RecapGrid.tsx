import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TopicThumbnail} from '../../../../entities/question';
import {categoryIcons} from '../../../../entities/rating';
import type {Recap, RecapAnswer} from '../../../../features/feed-session';
import {formatDelta} from '../../../../shared/format';
import {defineStyles} from '../../../../shared/theme';
import {Button, Icon, Text} from '../../../../shared/ui';

interface RecapGridProps {
  recap: Recap;
  tileCount: number;
}

/** One tile per answer. Deltas are never summed, since subjects do not offset each other. */
export function RecapGrid({
  recap: {answers, failure},
  tileCount,
}: RecapGridProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  if (failure) {
    return (
      <View style={styles.failure}>
        <Text variant="small" color="onStageSecondary" align="center">
          {t('feed.limit.recapUnavailable')}
        </Text>
        <Button
          kind="ghostOnStage"
          icon="refresh"
          label={t('common.retry')}
          onPress={failure.retry}
        />
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      {Array.from({length: tileCount}, (_, index) => (
        <View key={index} style={styles.cell}>
          {answers?.[index] ? (
            <RecapTile answer={answers[index]} />
          ) : (
            <View style={styles.tile} />
          )}
        </View>
      ))}
    </View>
  );
}

function RecapTile({answer}: {answer: RecapAnswer}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {card, result} = answer;
  const label = t('feed.limit.recapTile', {
    topic: card.topic,
    category: t(`categories.${card.category}`),
    result: result ? formatDelta(result.delta) : t('question.pending.chip'),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <TopicThumbnail
        artKey={card.artKey}
        category={card.category}
        style={styles.art}
      />
      <View
        style={[
          styles.band,
          result && (result.correct ? styles.correct : styles.wrong),
        ]}>
        <Icon name={categoryIcons[card.category]} size={13} color="onBright" />
        {result ? (
          <Text variant="label" color="onBright" allowFontScaling={false}>
            {formatDelta(result.delta)}
          </Text>
        ) : (
          <Icon name="clock-outline" size={15} color="onBright" />
        )}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, isCompact, radii, spacing}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: isCompact ? 6 : spacing.sm,
    marginHorizontal: -3,
  },
  cell: {width: '20%', paddingHorizontal: 3},
  tile: {
    height: isCompact ? 58 : 92,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.stagePanel,
  },
  art: {flex: 1},
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    height: isCompact ? 20 : 24,
    backgroundColor: colors.gold,
  },
  correct: {backgroundColor: colors.stageSuccess},
  wrong: {backgroundColor: colors.stageDanger},
  failure: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.stagePanel,
  },
}));
