import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {invalidateGuilds} from '../../../entities/guild';
import {ErrorView} from '../../../shared/ui';

/** Its retry also refetches the guild, which has usually failed for the same reason. */
export function LeaderboardError({error}: {error: Error}): ReactElement {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  return (
    <ErrorView
      error={error}
      message={t('guilds.leaderboard.loadFailed')}
      onRetry={() => invalidateGuilds(queryClient)}
    />
  );
}
