import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  persistedQueryOptions,
  readData,
  type Streak,
  useApi,
} from '../../../shared/api';
import {updateStreak} from '../model/updateStreak';

const STREAK_KEY = ['streak'];

export function useStreakQuery(): UseQueryResult<Streak> {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: STREAK_KEY,
    queryFn: () => readData(api.GET('/streak')),
  });
}

export function invalidateStreak(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: STREAK_KEY});
}

/** Counts a rated attempt's local date at once, and refetches the streak if the date is new. */
export function addCompletedDate(queryClient: QueryClient, date: string): void {
  const streak = queryClient.getQueryData<Streak>(STREAK_KEY);
  if (!streak?.completedDates.includes(date)) {
    queryClient.setQueryData(
      STREAK_KEY,
      streak && updateStreak(streak, [date], date),
    );
    invalidateStreak(queryClient);
  }
}
