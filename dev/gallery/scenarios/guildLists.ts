import {
  createMathematicsGuild,
  FIRST_GUILD_ID,
  longestGuild,
  sampleGuilds,
} from '../../samples/guilds';
import {
  createGuildsTabState,
  createRootState,
} from '../../testing/navigationStates';
import type {Scenario} from '../scenario';
import {
  createGuildScenarios,
  listRequestStates,
  withLongestText,
} from './guilds/createGuildScenarios';

const params = {guildId: FIRST_GUILD_ID};
const newGuild = createMathematicsGuild({maya_k: null});

export const scenarios: Scenario[] = [
  ...createGuildScenarios('guild-list', createGuildsTabState(), [
    {name: 'usual', guilds: sampleGuilds},
    {name: 'empty', guilds: []},
    {name: 'unranked', guilds: [newGuild]},
    {name: 'longest', ...withLongestText, guilds: Array(20).fill(longestGuild)},
    ...listRequestStates('GET /guilds'),
  ]),
  ...createGuildScenarios(
    'guild-roster',
    createRootState({name: 'GuildRoster', params}),
    [
      {name: 'usual'},
      {name: 'remove', steps: [{action: 'press', name: 'Remove tomasz'}]},
      {name: 'not-owner', guilds: sampleGuilds.slice(1)},
      {name: 'alone', guilds: [newGuild]},
      {name: 'longest', ...withLongestText},
      ...listRequestStates('GET /guilds/{guildId}'),
    ],
  ),
  ...createGuildScenarios(
    'guild-coverage',
    createRootState({name: 'GuildCoverage', params}),
    [
      {name: 'usual'},
      {name: 'end', steps: [{action: 'scrollToText', text: 'is provisional'}]},
      {name: 'empty', guilds: [newGuild]},
      {name: 'longest', ...withLongestText},
      ...listRequestStates('GET /guilds/{guildId}/coverage'),
    ],
  ),
];
