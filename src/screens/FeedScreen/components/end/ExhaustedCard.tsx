import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  filterChanged,
  selectPlayableCardCount,
  useFeedSelector,
} from '../../../../features/feed-session';
import type {Category} from '../../../../shared/api';
import {Button} from '../../../../shared/ui';
import {AllSubjectsButton} from './AllSubjectsButton';
import {SceneCard} from './SceneCard';

/** No question is left in the bank, or in `category`. Membership would not add any. */
export function ExhaustedCard({
  category,
}: {
  category: Category | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasSkippedCards = useFeedSelector(
    state => selectPlayableCardCount(state) > 0,
  );
  const message = category
    ? t('feed.exhausted.subjectMessage', {subject: t(`categories.${category}`)})
    : t('feed.exhausted.message');
  return (
    <SceneCard
      scene="bankExhausted"
      title={t('feed.exhausted.title')}
      message={message}>
      {category && <AllSubjectsButton />}
      {hasSkippedCards && (
        <Button
          kind={category ? 'ghostOnStage' : 'white'}
          label={t('feed.exhausted.playSkipped')}
          onPress={() => dispatch(filterChanged({category}))}
        />
      )}
    </SceneCard>
  );
}
