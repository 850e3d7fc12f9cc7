import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGuildQuery, useLiveUpdates} from '../../entities/guild';
import {GuildLoader, RowsSkeleton, StaleDataBar} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';
import {NavBar, Screen} from '../../shared/ui';
import {RosterList} from './components/RosterList';
import {useStyleSheet} from './styles';

export function GuildRosterScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'GuildRoster'>): ReactElement {
  const {guildId} = route.params;
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {isRefetchError} = useGuildQuery(guildId);
  const title = t('guilds.roster.title');
  useLiveUpdates(guildId);
  return (
    <GuildLoader
      guildId={guildId}
      title={title}
      skeleton={<RowsSkeleton style={styles.skeleton} />}>
      {guild => (
        <Screen edges={['top']}>
          <NavBar
            title={title}
            subtitle={guild.name}
            onLeadingPress={navigation.goBack}
          />
          <StaleDataBar hasRefetchFailed={isRefetchError} />
          <RosterList guild={guild} />
        </Screen>
      )}
    </GuildLoader>
  );
}
