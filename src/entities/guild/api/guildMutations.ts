import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useState} from 'react';

import {
  type ApiClient,
  getErrorCode,
  type Guild,
  type GuildSummary,
  readData,
  useApi,
} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {guildKeys} from './guildKeys';
import {invalidateGuilds, isGuildGone} from './guildQueries';

export type GuildMutation<Variables> = UseMutationResult<
  Guild,
  Error,
  Variables
>;

/** A mutation that resolves the changed guild, which replaces the cached one. */
function useGuildMutation<Variables = void>(
  changeGuild: (api: ApiClient, variables: Variables) => Promise<Guild>,
): GuildMutation<Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => changeGuild(api, variables),
    onSuccess: guild => {
      const queryKey = guildKeys.guild(guild.id);
      queryClient.setQueryData(queryKey, guild);
      // A user who rejoins must not see the refusals from while they were outside.
      queryClient.resetQueries({
        queryKey,
        predicate: query => isGuildGone(query.state.error),
      });
    },
    // Also after a failure: a request whose response was lost may have succeeded.
    onSettled: () => {
      invalidateGuilds(queryClient);
    },
  });
}

/** A retry after a lost response resolves the guild that was already created. */
export function useCreateGuild(): GuildMutation<string> {
  const [clientId] = useState(useServices().createId);
  return useGuildMutation((api, name) =>
    readData(api.POST('/guilds', {body: {name, clientId}})),
  );
}

export function useJoinGuild(): GuildMutation<string> {
  return useGuildMutation((api, code) =>
    readData(api.POST('/guilds/join', {body: {code}})),
  );
}

export function useRenameGuild(guildId: string): GuildMutation<string> {
  return useGuildMutation((api, name) =>
    readData(
      api.PATCH('/guilds/{guildId}', {params: {path: {guildId}}, body: {name}}),
    ),
  );
}

export function useRegenerateGuildCode(guildId: string): GuildMutation<void> {
  return useGuildMutation(api =>
    readData(api.POST('/guilds/{guildId}/code', {params: {path: {guildId}}})),
  );
}

export function useRemoveGuildMember(guild: Guild): GuildMutation<string> {
  return useGuildMutation(async (api, userId) => {
    try {
      await api.DELETE('/guilds/{guildId}/members/{userId}', {
        params: {path: {guildId: guild.id, userId}},
      });
    } catch (error) {
      // A guild member who has just left needs no removal.
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
    return {
      ...guild,
      roster: guild.roster.filter(guildMember => guildMember.userId !== userId),
    };
  });
}

/** `onLeft` runs even if a live update has unmounted the caller before the response. */
export function useLeaveGuild(
  guildId: string,
  onLeft: () => void,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.POST('/guilds/{guildId}/leave', {params: {path: {guildId}}}),
    onSuccess: () => {
      queryClient.setQueryData<GuildSummary[]>(guildKeys.list, guilds =>
        guilds?.filter(guild => guild.id !== guildId),
      );
      queryClient.invalidateQueries({queryKey: guildKeys.list});
      onLeft();
    },
    onError: () => {
      invalidateGuilds(queryClient);
    },
  });
}
