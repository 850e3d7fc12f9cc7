import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Category,
  type CategoryCoverage,
  getErrorCode,
  type Guild,
  type GuildSummary,
  type LeaderboardEntry,
  persistedQueryOptions,
  readData,
  useApi,
} from '../../../shared/api';
import {guildKeys} from './guildKeys';

/** The user's guilds, in join order. */
export function useGuildsQuery(): UseQueryResult<GuildSummary[]> {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: guildKeys.list,
    queryFn: async () => (await readData(api.GET('/guilds'))).guilds,
  });
}

export function useGuildQuery(guildId: string): UseQueryResult<Guild> {
  const api = useApi();
  return useQuery({
    queryKey: guildKeys.guild(guildId),
    queryFn: () =>
      readData(api.GET('/guilds/{guildId}', {params: {path: {guildId}}})),
  });
}

export function useLeaderboardQuery(
  guildId: string,
  category: Category,
): UseQueryResult<LeaderboardEntry[]> {
  const api = useApi();
  return useQuery({
    queryKey: guildKeys.leaderboard(guildId, category),
    queryFn: async () => {
      const {entries} = await readData(
        api.GET('/guilds/{guildId}/leaderboard', {
          params: {path: {guildId}, query: {category}},
        }),
      );
      return entries;
    },
  });
}

export function useCoverageQuery(
  guildId: string,
): UseQueryResult<CategoryCoverage[]> {
  const api = useApi();
  return useQuery({
    queryKey: guildKeys.coverage(guildId),
    queryFn: async () => {
      const {categories} = await readData(
        api.GET('/guilds/{guildId}/coverage', {params: {path: {guildId}}}),
      );
      return categories;
    },
  });
}

/** Marks the list, and every guild with its leaderboards and coverage, as stale. */
export function invalidateGuilds(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: guildKeys.all});
}

/** True when a guild query failed because the user is not in the guild, or it was deleted. */
export function isGuildGone(error: unknown): boolean {
  return getErrorCode(error) === 'not_found';
}
