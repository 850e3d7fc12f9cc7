import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {refetchStaleGuildList, useGuildsQuery} from '../../entities/guild';
import {useOpenSideMenu} from '../../features/side-menu';
import {NavBar, Screen} from '../../shared/ui';
import {EmptyGuildList} from './components/EmptyGuildList';
import {GuildCards} from './components/GuildCards';

export function GuildListScreen(): ReactElement {
  const {t} = useTranslation();
  const openSideMenu = useOpenSideMenu();
  const queryClient = useQueryClient();
  const query = useGuildsQuery();

  // A tab stays mounted, while other players change the user's ranks.
  useFocusEffect(
    useCallback(() => {
      refetchStaleGuildList(queryClient);
    }, [queryClient]),
  );

  return (
    <Screen edges={['top']}>
      <NavBar
        leading="menu"
        onLeadingPress={openSideMenu}
        title={t('guilds.title')}
        hasLargeTitle
      />
      {query.data?.length === 0 ? (
        <EmptyGuildList />
      ) : (
        <GuildCards query={query} />
      )}
    </Screen>
  );
}
