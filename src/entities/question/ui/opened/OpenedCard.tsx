import {useState, type ComponentType, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import type {FeedCard, Grade} from '../../../../shared/api';
import {Card} from '../../../../shared/ui';
import {hasOutcome, type AnswerState} from '../../model/answerState';
import {AnsweredQuestion} from './AnsweredQuestion';
import {ArtBanner} from './ArtBanner';
import {CardHeader} from './CardHeader';
import {OpenQuestion} from './OpenQuestion';
import {PendingPanel} from './PendingPanel';
import {PinnedResult, ResultPanel} from './ResultPanel';
import {ScrollHint} from './ScrollHint';
import {UnratedPanel} from './UnratedPanel';
import {useAnswerFeedback} from './useAnswerFeedback';
import {useCardLayout} from './useCardLayout';

interface OpenedCardProps {
  card: FeedCard;
  answer: AnswerState;
  /** The options' canonical indexes, in display order. */
  optionOrder: readonly number[];
  areOptionsEnabled: boolean;
  /** True for the current page. Other pages play no haptics or announcements. */
  isActive: boolean;
  onChooseOption: (canonicalIndex: number) => void;
  onChooseGrade: (grade: Grade) => void;
  onReport: () => void;
  /** Lets a pager coordinate its gesture with the body's scrolling. */
  ScrollContainer?: ComponentType<ScrollViewProps>;
}

/** A question from its opening to its result. It fills its parent. */
export function OpenedCard({
  card,
  answer,
  optionOrder,
  areOptionsEnabled,
  isActive,
  onChooseOption,
  onChooseGrade,
  onReport,
  ScrollContainer = ScrollView,
}: OpenedCardProps): ReactElement {
  const isAnswered = hasOutcome(answer);
  // Open and locked share a layout, so that nothing moves under the finger.
  const {layout, viewportRef, contentRef, fitContent} = useCardLayout(
    isAnswered ? answer.status : 'open',
  );
  const [initialStatus] = useState(answer.status);
  const isAnimated =
    answer.status === 'open' ? isActive : answer.status !== initialStatus;
  useAnswerFeedback(card.stem, answer, isActive);

  const panelProps = {layout, isAnimated};
  const questionProps = {card, answer, optionOrder, ...panelProps};
  const resultProps = {onChooseGrade, onReport, ...panelProps};
  return (
    <Card kind="feed" style={styles.filling}>
      <View ref={viewportRef} style={styles.filling}>
        <ScrollContainer
          bounces={false}
          overScrollMode="never"
          persistentScrollbar
          style={styles.filling}
          contentContainerStyle={styles.growing}>
          <View ref={contentRef} onLayout={fitContent} style={styles.growing}>
            {isAnswered || layout.isHeaderCollapsed ? (
              <CardHeader card={card} isCollapsed={layout.isHeaderCollapsed} />
            ) : (
              <ArtBanner card={card} isAnimated={isAnimated} />
            )}
            {isAnswered ? (
              <AnsweredQuestion {...questionProps} />
            ) : (
              <OpenQuestion
                {...questionProps}
                areOptionsEnabled={areOptionsEnabled}
                onChooseOption={onChooseOption}
              />
            )}
            {answer.status === 'revealed' && (
              <ResultPanel answer={answer} {...resultProps} />
            )}
            {answer.status === 'pending' && (
              <PendingPanel answer={answer} {...panelProps} />
            )}
            {answer.status === 'refused' && (
              <UnratedPanel
                sprite="warning"
                title={answer.title}
                message={answer.reason}
                {...panelProps}
              />
            )}
          </View>
        </ScrollContainer>
      </View>
      {layout.isScrolling && <ScrollHint status={answer.status} />}
      {answer.status === 'revealed' && layout.isResultPinned && (
        <PinnedResult answer={answer} {...resultProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  filling: {flex: 1},
  growing: {flexGrow: 1},
});
