import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FeedCard} from '../../../../shared/api';
import {useServices} from '../../../../shared/services';
import {motion, spacing} from '../../../../shared/theme';
import {Entrance, Icon, Text} from '../../../../shared/ui';
import {isOptionChosen, type AnswerState} from '../../model/answerState';
import {OpenOption} from './OpenOption';
import type {CardLayout} from './useCardLayout';

export interface QuestionBodyProps {
  card: FeedCard;
  answer: AnswerState;
  optionOrder: readonly number[];
  layout: CardLayout;
  isAnimated: boolean;
}

interface OpenQuestionProps extends QuestionBodyProps {
  areOptionsEnabled: boolean;
  onChooseOption: (canonicalIndex: number) => void;
}

/** The stem and options before an answer, and while the answer is in flight. */
export function OpenQuestion({
  card,
  answer,
  optionOrder,
  layout,
  isAnimated,
  areOptionsEnabled,
  onChooseOption,
}: OpenQuestionProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const isOpen = answer.status === 'open';

  function chooseOption(optionIndex: number): void {
    haptics.play('selection');
    onChooseOption(optionIndex);
  }

  return (
    <View
      style={[
        layout.isTextDense ? styles.denseBody : styles.body,
        layout.isHeaderCollapsed && styles.growing,
      ]}>
      <View style={[styles.stem, layout.isTextDense && styles.denseStem]}>
        <Text
          role="heading"
          variant={layout.isTextDense ? 'subheading' : 'heading'}>
          {card.stem}
        </Text>
      </View>
      {optionOrder.map((optionIndex, position) => (
        <Entrance
          key={optionIndex}
          fromOffsetY={12}
          delayMs={position * motion.durations.stagger}
          isAnimated={isAnimated}>
          <OpenOption
            text={card.options[optionIndex] ?? ''}
            position={position}
            isChosen={isOptionChosen(answer, optionIndex)}
            isDense={layout.isTextDense}
            isEnabled={isOpen && areOptionsEnabled}
            onPress={() => chooseOption(optionIndex)}
            testID={`option-${optionIndex}`}
          />
        </Entrance>
      ))}
      {!layout.isAbridged && (
        <View style={styles.hint}>
          <Icon
            name={isOpen ? 'lock-outline' : 'lock'}
            size={16}
            color="textSecondary"
          />
          <Text variant="small" color="textSecondary" style={styles.hintText}>
            {t(isOpen ? 'question.oneGuess' : 'question.checking')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: 9,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  denseBody: {
    gap: 5,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  growing: {flexGrow: 1},
  stem: {flexGrow: 1, justifyContent: 'center', marginBottom: 7},
  denseStem: {marginHorizontal: spacing.xs},
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  hintText: {flexShrink: 1},
});
