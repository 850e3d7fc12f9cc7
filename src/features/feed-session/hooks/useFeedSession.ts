import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import type {Category} from '../../../shared/api';
import {filterChanged} from '../model/feedSessionSlice';
import type {Failure} from '../model/types';
import {useFeedRefresh} from './useFeedRefresh';
import {useFeedStorage} from './useFeedStorage';
import {usePageLoader} from './usePageLoader';
import {useRatedAttemptSync} from './useRatedAttemptSync';

export interface FeedFailures {
  /** The answer queue could not be read, so no card can be played. */
  storageFailure: Failure | null;
  /** The next page could not be loaded. The cards at hand stay playable. */
  pageFailure: Failure | null;
}

/** Runs the feed session. Mount it once; `isFocused` says whether the feed is on screen. */
export function useFeedSession(
  category: Category | undefined,
  isFocused: boolean,
): FeedFailures {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(filterChanged({category}));
  }, [category, dispatch]);

  const storageFailure = useFeedStorage();
  const pageFailure = usePageLoader();
  useFeedRefresh(isFocused);
  useRatedAttemptSync(isFocused);
  return {storageFailure, pageFailure};
}
