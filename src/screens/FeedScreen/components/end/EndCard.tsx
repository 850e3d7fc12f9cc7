import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';

import {
  type FeedFailures,
  selectCounters,
  selectEndReason,
  useFeedSelector,
} from '../../../../features/feed-session';
import type {Category} from '../../../../shared/api';
import {useIsOnline} from '../../../../shared/lifecycle';
import {CardSkeleton} from './CardSkeleton';
import {CaughtUpCard} from './CaughtUpCard';
import {ExhaustedCard} from './ExhaustedCard';
import {PageFailureCard, StorageFailureCard} from './FailureCards';
import {LimitCard} from './LimitCard';
import {OfflineCard} from './OfflineCard';

interface EndCardProps extends FeedFailures {
  category: Category | undefined;
  isActive: boolean;
}

/** The page after the last question. It says why no card follows, and what to do. */
export function EndCard({
  category,
  isActive,
  storageFailure,
  pageFailure,
}: EndCardProps): ReactElement {
  const isOnline = useIsOnline();
  const endReason = useFeedSelector(selectEndReason);
  const counters = useFeedSelector(selectCounters, shallowEqual);

  if (storageFailure) {
    return <StorageFailureCard {...storageFailure} />;
  }
  if (endReason === 'starting') {
    return <CardSkeleton />;
  }
  if (counters && endReason === 'limitReached') {
    return <LimitCard counters={counters} />;
  }
  if (counters && endReason === 'caughtUp') {
    return <CaughtUpCard resetsAt={counters.resetsAt} />;
  }
  if (endReason === 'exhausted') {
    return <ExhaustedCard category={category} />;
  }
  if (!isOnline) {
    return <OfflineCard category={category} />;
  }
  // A failure is announced when it mounts, which must not interrupt a question.
  return pageFailure && isActive ? (
    <PageFailureCard {...pageFailure} />
  ) : (
    <CardSkeleton />
  );
}
