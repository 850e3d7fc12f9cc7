import type {InitialState} from '@react-navigation/native';

import type {Category} from '../../src/shared/api';
import {FIRST_GUILD_ID} from '../samples/guilds';
import {createGuildsTabState} from './navigationStates';

/** The state with the first sample guild open on the leaderboard of `category`. */
export function createGuildDetailState(category: Category): InitialState {
  return createGuildsTabState({
    name: 'GuildDetail',
    params: {guildId: FIRST_GUILD_ID, category},
  });
}
