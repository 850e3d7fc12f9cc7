import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useGuildsQuery} from '../../entities/guild';
import {useOpenSideMenu} from '../../features/side-menu';
import {NavBar, Screen} from '../../shared/ui';
import {EmptyGuildList} from './components/EmptyGuildList';
import {GuildCards} from './components/GuildCards';

export function GuildListScreen(): ReactElement {
  const {t} = useTranslation();
  const openSideMenu = useOpenSideMenu();
  const query = useGuildsQuery();
  const {refetch} = query;

  // A tab stays mounted, while ranks, names and photos change.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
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
