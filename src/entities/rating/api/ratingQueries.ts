import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AttemptResult,
  type Category,
  type CategoryRating,
  persistedQueryOptions,
  type ProgressReport,
  type RatingHistory,
  readData,
  type TopicAccuracy,
  useApi,
} from '../../../shared/api';
import {applyAttempt} from '../model/applyAttempt';

const RATINGS_KEY = 'ratings';

/** All 22 categories in display order, or the part of them that `select` returns. */
export function useRatingsQuery<Data = CategoryRating[]>(
  select?: (ratings: CategoryRating[]) => Data,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: [RATINGS_KEY],
    queryFn: async () => (await readData(api.GET('/ratings'))).ratings,
    select,
  });
}

/** Null if unrated, undefined until loaded. A change in another category causes no render. */
export function useCategoryRating(
  category: Category,
): number | null | undefined {
  return useRatingsQuery(
    ratings => ratings.find(entry => entry.category === category)?.rating,
  ).data;
}

export function useRatingHistoryQuery(
  category: Category,
): UseQueryResult<RatingHistory> {
  const api = useApi();
  return useQuery({
    queryKey: [RATINGS_KEY, category, 'history'],
    queryFn: () =>
      readData(
        api.GET('/ratings/{category}/history', {params: {path: {category}}}),
      ),
  });
}

/** `since` is a local date as YYYY-MM-DD. */
export function useProgressReportQuery(
  category: Category,
  since: string,
): UseQueryResult<ProgressReport> {
  const api = useApi();
  return useQuery({
    queryKey: [RATINGS_KEY, category, 'progress', since],
    queryFn: () =>
      readData(
        api.GET('/ratings/{category}/progress', {
          params: {path: {category}, query: {since}},
        }),
      ),
  });
}

export function useTopicAccuracyQuery(
  category: Category,
): UseQueryResult<TopicAccuracy[]> {
  const api = useApi();
  return useQuery({
    queryKey: [RATINGS_KEY, category, 'topics'],
    queryFn: async () => {
      const {topics} = await readData(
        api.GET('/ratings/{category}/topics', {params: {path: {category}}}),
      );
      return topics;
    },
  });
}

/** Marks the ratings, with every history and report, as stale. */
export function invalidateRatings(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [RATINGS_KEY]});
}

/** Applies a rated attempt to the cached list, without a request. */
export function addCachedAttempt(
  queryClient: QueryClient,
  result: AttemptResult,
): void {
  queryClient.setQueryData<CategoryRating[]>([RATINGS_KEY], ratings =>
    ratings?.map(entry =>
      entry.category === result.category ? applyAttempt(entry, result) : entry,
    ),
  );
}
