import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {
  type AttemptEntry,
  useAnswerQueue,
  usePendingAnswerCount,
} from '../../../entities/answer-queue';
import {invalidateGuilds} from '../../../entities/guild';
import {addCachedAttempt, invalidateRatings} from '../../../entities/rating';
import {addCompletedDate} from '../../../entities/streak';
import {countUserAttempt, invalidateCurrentUser} from '../../../entities/user';
import type {AttemptResult} from '../../../shared/api';
import {invalidateRecap} from '../api/feedQueries';

/**
 * Keeps the queries that an attempt changes current, without a request per
 * answer. What the feed shows is updated from the result. What other screens
 * show is refetched once, when the feed is no longer in front.
 */
export function useRatedAttemptSync(isFocused: boolean): void {
  const queue = useAnswerQueue();
  const queryClient = useQueryClient();
  const hasPendingAnswers = usePendingAnswerCount() > 0;
  const [areOtherScreensStale, setAreOtherScreensStale] = useState(false);

  const applyResult = useEffectEvent(
    (entry: AttemptEntry, result: AttemptResult) => {
      addCachedAttempt(queryClient, result);
      addCompletedDate(queryClient, entry.localDate);
      countUserAttempt(queryClient);
      setAreOtherScreensStale(true);
      if (!result.isReview) {
        invalidateRecap(queryClient);
      }
    },
  );

  useEffect(
    () =>
      queue.subscribe(event => {
        if (event?.type === 'rated') {
          applyResult(event.entry, event.result);
        }
      }),
    [queue],
  );

  useEffect(() => {
    if (areOtherScreensStale && !isFocused && !hasPendingAnswers) {
      invalidateCurrentUser(queryClient);
      invalidateRatings(queryClient);
      invalidateGuilds(queryClient);
      setAreOtherScreensStale(false);
    }
  }, [areOtherScreensStale, hasPendingAnswers, isFocused, queryClient]);
}
