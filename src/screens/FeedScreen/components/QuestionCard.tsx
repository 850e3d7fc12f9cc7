import {memo, type ReactElement} from 'react';

import {OpenedCard} from '../../../entities/question';
import {
  getOptionOrder,
  selectVisibleItem,
  useCardActions,
  useFeedSelector,
} from '../../../features/feed-session';
import {useAnswerState} from '../hooks/useAnswerState';
import {useIsSettled} from '../hooks/useIsSettled';
import {OpenableCard} from './OpenableCard';
import {PageScrollView} from './pager/PageScrollView';

interface QuestionCardProps {
  itemId: number;
  isActive: boolean;
  onTurnPage: (step: number) => void;
  onReport: (questionId: string) => void;
}

/** Options ignore taps for this long, so that a third tap cannot lock an answer. */
const OPTION_GUARD_MS = 450;

/** Subscribes to its own item, so that a change of one card renders no other. */
export const QuestionCard = memo(function QuestionCardContent({
  itemId,
  isActive,
  onTurnPage,
  onReport,
}: QuestionCardProps): ReactElement | null {
  const item = useFeedSelector(state => selectVisibleItem(state, itemId));
  const progress = item?.progress ?? {status: 'closed'};
  const answer = useAnswerState(progress);
  const isGuardOver = useIsSettled(progress.status, OPTION_GUARD_MS);
  const {openCard, chooseOption, chooseGrade} = useCardActions(itemId);

  if (!item) {
    return null;
  }
  if (progress.status === 'closed') {
    return (
      <OpenableCard
        card={item.card}
        isActive={isActive}
        onOpen={openCard}
        onTurnPage={onTurnPage}
      />
    );
  }
  return (
    <OpenedCard
      card={item.card}
      answer={answer}
      optionOrder={getOptionOrder(item.card)}
      areOptionsEnabled={progress.status === 'open' && isGuardOver}
      isActive={isActive}
      onChooseOption={chooseOption}
      onChooseGrade={chooseGrade}
      onReport={() => onReport(item.card.questionId)}
      ScrollContainer={PageScrollView}
    />
  );
});
