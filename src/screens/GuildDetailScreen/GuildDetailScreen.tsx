import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {
  isGuildGone,
  useGuildQuery,
  useLeaderboardQuery,
  useLiveUpdates,
} from '../../entities/guild';
import {GuildGoneView, StaleDataBar} from '../../features/guilds';
import type {GuildStackRoutes} from '../../shared/navigation';
import {Screen} from '../../shared/ui';
import {GuildHeader} from './components/GuildHeader';
import {LeaderboardError} from './components/LeaderboardError';
import {LeaderboardList} from './components/LeaderboardList';

export function GuildDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<GuildStackRoutes, 'GuildDetail'>): ReactElement {
  const {guildId, category = 'general_knowledge'} = route.params;
  const {data: guild, error: guildError} = useGuildQuery(guildId);
  const {data: entries, error: leaderboardError} = useLeaderboardQuery(
    guildId,
    category,
  );
  useLiveUpdates(guildId);

  if (isGuildGone(guildError) || isGuildGone(leaderboardError)) {
    return <GuildGoneView hasTabBar />;
  }
  return (
    <Screen edges={[]} hasLightStatusBar>
      <GuildHeader
        guildId={guildId}
        guild={guild}
        ratedCount={entries?.length}
        category={category}
        onSelectCategory={selected =>
          navigation.setParams({category: selected})
        }
      />
      {leaderboardError && !entries ? (
        <LeaderboardError error={leaderboardError} />
      ) : (
        // The key resets the scroll offset, and keeps rows from animating between leaderboards.
        <LeaderboardList
          key={`${guildId}/${category}`}
          guild={guild}
          category={category}
          entries={entries}
        />
      )}
      {entries && (
        <StaleDataBar
          hasRefetchFailed={Boolean(guildError ?? leaderboardError)}
        />
      )}
    </Screen>
  );
}
