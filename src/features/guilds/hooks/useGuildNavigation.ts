import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import {useMemo} from 'react';

import type {Category} from '../../../shared/api';
import type {GuildStackRoutes} from '../../../shared/navigation';

interface GuildNavigation {
  openGuildList: () => void;
  openGuild: (guildId: string, category?: Category) => void;
}

/** Opens a screen of the Guilds tab from any screen, closing those above the tabs. */
export function useGuildNavigation(): GuildNavigation {
  const navigation = useNavigation();
  return useMemo(() => {
    function openTab(params: NavigatorScreenParams<GuildStackRoutes>): void {
      navigation.navigate('Tabs', {screen: 'GuildsTab', params}, {pop: true});
    }

    return {
      openGuildList: () => openTab({screen: 'GuildList', pop: true}),
      // `initial: false` keeps the list below the guild in a tab that was never opened.
      openGuild: (guildId, category) =>
        openTab({
          screen: 'GuildDetail',
          params: {guildId, category},
          initial: false,
        }),
    };
  }, [navigation]);
}
