import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  type Counters,
  filterChanged,
  selectCurrentItem,
  useFeedSelector,
} from '../../../features/feed-session';
import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {Icon, ProgressRing} from '../../../shared/ui';
import {CounterPill} from './CounterPill';

interface FeedCountersProps {
  counters: Counters;
  category: Category | undefined;
}

/** Each counter also leads to its cards, while the user is not at one of them. */
export function FeedCounters({
  counters: {dailyLimit, newRemainingCount, dueReviewCount},
  category,
}: FeedCountersProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openFeed = useOpenFeed();
  const isAtReview = useFeedSelector(
    state => selectCurrentItem(state)?.card.isReview ?? false,
  );
  const canSkipToNew = isAtReview && newRemainingCount !== 0;
  const hasDueReviews = dueReviewCount > 0;

  function showNewCards(): void {
    dispatch(filterChanged({category, newOnly: true}));
  }

  function showReviews(): void {
    if (category) {
      // The counter covers every subject, and the unfiltered feed starts with the reviews.
      openFeed();
    } else {
      dispatch(filterChanged({}));
    }
  }

  return (
    <>
      {newRemainingCount !== null && (
        <CounterPill
          label={t('feed.counters.newLeft')}
          count={newRemainingCount}
          graphic={
            <ProgressRing
              size={18}
              strokeWidth={3.5}
              progress={newRemainingCount / dailyLimit}
            />
          }
          hint={t('feed.counters.newLeftHint')}
          onPress={canSkipToNew ? showNewCards : undefined}
        />
      )}
      {newRemainingCount === null && canSkipToNew && (
        <CounterPill
          label={t('feed.counters.skipToNew')}
          graphic={<Icon name="skip-next" size={19} color="primaryText" />}
          hint={t('feed.counters.newLeftHint')}
          onPress={showNewCards}
        />
      )}
      <CounterPill
        label={t('feed.counters.reviewsDue')}
        count={dueReviewCount}
        graphic={
          <Icon
            name="history"
            size={19}
            color={hasDueReviews ? 'accent' : 'textSecondary'}
          />
        }
        hint={t('feed.counters.reviewsDueHint')}
        onPress={hasDueReviews && !isAtReview ? showReviews : undefined}
      />
    </>
  );
}
