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
