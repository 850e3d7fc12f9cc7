import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Category} from '../../../shared/api';
import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {useServices} from '../../../shared/services';
import {useAccount} from '../../session';
import {guildKeys} from './guildKeys';
import {LiveConnection} from './LiveConnection';
import {RefetchQueue} from './RefetchQueue';

/** Keeps a guild's queries current while the calling screen is visible and online. */
export function useLiveUpdates(guildId: string): void {
  const {config, openSocket} = useServices();
  const {tokenManager} = useAccount();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isActive = isFocused && isForeground && isOnline;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const queue = new RefetchQueue(queryClient);

    /** Without a category, anything in the guild may have changed. */
    function refetchChanges(category?: Category): void {
      if (category) {
        queue.addKeys(
          guildKeys.leaderboard(guildId, category),
          guildKeys.coverage(guildId),
        );
      } else {
        queue.addKeys(guildKeys.guild(guildId));
      }
    }

    const connection = new LiveConnection({
      apiUrl: config.apiUrl,
      guildId,
      openSocket,
      tokenSource: tokenManager,
      onEvent: event => refetchChanges(event.category),
      onAccessLost: refetchChanges,
    });
    connection.connect();
    return () => connection.close();
  }, [config.apiUrl, guildId, isActive, openSocket, queryClient, tokenManager]);
}
