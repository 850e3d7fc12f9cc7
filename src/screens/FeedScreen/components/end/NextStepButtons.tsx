import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  filterChanged,
  selectPlayableCardCount,
  useFeedSelector,
} from '../../../../features/feed-session';
import type {Category} from '../../../../shared/api';
import {useOpenFeed} from '../../../../shared/navigation';
import {Button} from '../../../../shared/ui';

/** Leads from an end card to the cards that remain: other subjects, and skipped cards. */
export function NextStepButtons({
  category,
}: {
  category: Category | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openFeed = useOpenFeed();
  const hasSkippedCards = useFeedSelector(
    state => selectPlayableCardCount(state) > 0,
  );
  return (
    <>
      {category && (
        <Button
          kind="white"
          label={t('feed.subject.playAll')}
          onPress={() => openFeed()}
        />
      )}
      {hasSkippedCards && (
        <Button
          kind={category ? 'ghostOnStage' : 'white'}
          label={t('feed.playSkipped')}
          onPress={() => dispatch(filterChanged({category}))}
        />
      )}
    </>
  );
}
