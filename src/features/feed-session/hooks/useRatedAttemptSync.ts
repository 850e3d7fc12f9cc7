import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {
  type AttemptEntry,
  useAnswerQueue,
  usePendingAnswerCount,
} from '../../../entities/answer-queue';
import {invalidateGuilds} from '../../../entities/guild';
import {invalidateRatings, setCachedRating} from '../../../entities/rating';
import {invalidateStreak, useStreakQuery} from '../../../entities/streak';
import {countUserAttempt} from '../../../entities/user';
import type {AttemptResult} from '../../../shared/api';
import {toLocalDate} from '../../../shared/time';
import {invalidateRecap} from '../api/feedQueries';

/**
 * Keeps the queries that an attempt changes current, without a request per
 * answer. What the feed shows is updated from the result. What other screens
 * show is refetched once, when the feed is no longer in front.
 */
export function useRatedAttemptSync(isFocused: boolean): void {
  const queue = useAnswerQueue();
  const queryClient = useQueryClient();
  const {data: streak} = useStreakQuery();
  const hasPendingAnswers = usePendingAnswerCount() > 0;
  const [areOtherScreensStale, setAreOtherScreensStale] = useState(false);

  const applyResult = useEffectEvent(
    (entry: AttemptEntry, result: AttemptResult) => {
      setCachedRating(queryClient, result.category, result.ratingAfter);
      countUserAttempt(queryClient);
      setAreOtherScreensStale(true);
      if (!streak?.completedDates.includes(toLocalDate(entry.answeredAt))) {
        invalidateStreak(queryClient);
      }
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
      invalidateRatings(queryClient);
      invalidateGuilds(queryClient);
      setAreOtherScreensStale(false);
    }
  }, [areOtherScreensStale, hasPendingAnswers, isFocused, queryClient]);
}
