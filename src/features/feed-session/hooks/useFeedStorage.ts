import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {shallowEqual, useDispatch} from 'react-redux';

import {useAnswerQueue} from '../../../entities/answer-queue';
import {useAccount} from '../../../entities/session';
import {useServerClock} from '../../../shared/time';
import {readCardCache, writeCardCache} from '../model/cardCache';
import {feedRestored, queueChanged} from '../model/feedSessionSlice';
import {selectCardsToSave} from '../model/selectors';
import type {Failure} from '../model/types';
import {useFeedSelector} from './useFeedSelector';

/** Connects the session to what the device stores: the answer queue and the card cache. */
export function useFeedStorage(): Failure | null {
  useQueueSubscription();
  useCacheWriter();
  return useRestore();
}

function useQueueSubscription(): void {
  const queue = useAnswerQueue();
  const dispatch = useDispatch();
  useEffect(
    () =>
      queue.subscribe(event => {
        if (event) {
          dispatch(queueChanged({event, entries: queue.getState().entries}));
        }
      }),
    [dispatch, queue],
  );
}

function useCacheWriter(): void {
  const {storage} = useAccount();
  const clock = useServerClock();
  const cards = useFeedSelector(selectCardsToSave, shallowEqual);
  const serverCounters = useFeedSelector(
    state => state.feedSession.serverCounters,
  );
  useEffect(() => {
    if (serverCounters) {
      const clockOffsetMs = clock.getOffsetMs();
      writeCardCache(storage, {cards, serverCounters, clockOffsetMs});
    }
  }, [cards, clock, serverCounters, storage]);
}

function useRestore(): Failure | null {
  const {storage} = useAccount();
  const queue = useAnswerQueue();
  const clock = useServerClock();
  const dispatch = useDispatch();
  const {mutate: readStorage, error} = useMutation({
    mutationFn: () => Promise.all([readCardCache(storage), queue.load()]),
  });

  const restoreFeed = useCallback(
    () =>
      readStorage(undefined, {
        // Not called after an unmount, so it cannot reach the next user's session.
        onSuccess: ([cache]) => {
          clock.setOffsetMs(cache?.clockOffsetMs ?? 0);
          dispatch(feedRestored({cache, entries: queue.getState().entries}));
        },
      }),
    [clock, dispatch, queue, readStorage],
  );
  useEffect(restoreFeed, [restoreFeed]);

  return error && {error, retry: restoreFeed};
}
