import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';

import type {RecapAnswer} from '../../../../features/feed-session';
import {defineStyles, useTheme} from '../../../../shared/theme';
import {Icon, SvgCanvas, Text} from '../../../../shared/ui';

interface ScoreRingProps {
  answers: RecapAnswer[] | undefined;
  segmentCount: number;
}

/** One segment per new question of the day, lit for each correct answer. */
export function ScoreRing({
  answers = [],
  segmentCount,
}: ScoreRingProps): ReactElement {
  const {t} = useTranslation();
  const {colors, isCompact} = useTheme();
  const styles = useStyleSheet();
  const answerCount = answers.filter(({result}) => result).length;
  const correctCount = answers.filter(({result}) => result?.correct).length;
  return (
    <View
      accessible
      role="img"
      aria-hidden={answerCount === 0}
      aria-label={t('feed.limit.score', {correctCount, answerCount})}
      style={styles.ring}>
      <SvgCanvas viewBox="-64 -64 128 128" style={StyleSheet.absoluteFill}>
        {Array.from({length: segmentCount}, (_, index) => (
          <Circle
            key={index}
            r={58}
            fill="none"
            stroke={
              index < correctCount ? colors.stageSuccess : colors.stageTrack
            }
            strokeWidth={10}
            strokeLinecap="round"
            strokeDasharray={[220 / segmentCount, 400]}
            transform={`rotate(${(360 * (index + 0.2)) / segmentCount - 90})`}
          />
        ))}
      </SvgCanvas>
      {answerCount === 0 ? (
        <Icon name="flag-checkered" size={40} color="onStageSecondary" />
      ) : (
        <>
          <Text
            variant={isCompact ? 'heading' : 'display'}
            color="onStage"
            allowFontScaling={false}>
            {correctCount}
            <Text
              variant={isCompact ? 'label' : 'subheading'}
              color="onStageSecondary"
              allowFontScaling={false}
              style={styles.total}>
              /{answerCount}
            </Text>
          </Text>
          <Text
            variant="caption"
            color="onStageSecondary"
            allowFontScaling={false}>
            {t('feed.limit.correct')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, typography}) => ({
  ring: {
    width: isCompact ? 80 : 128,
    height: isCompact ? 80 : 128,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // On Android, a nested text's smaller line height would clip the whole line.
  total: {lineHeight: typography[isCompact ? 'heading' : 'display'].lineHeight},
}));
