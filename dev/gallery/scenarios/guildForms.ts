import {
  createFullGuild,
  FIRST_GUILD_ID,
  longestGuild,
} from '../../samples/guilds';
import {createRootState} from '../../testing/navigationStates';
import type {Scenario, Step} from '../scenario';
import {
  createGuildScenarios,
  listRequestStates,
  withLongestText,
} from './guilds/createGuildScenarios';

const params = {guildId: FIRST_GUILD_ID};

function fillName(text: string): Step {
  return {action: 'fill', label: 'Guild name', text};
}

function submitCode(text: string): Step[] {
  return [
    {action: 'fill', label: 'Guild code', text},
    {action: 'press', name: 'Join guild'},
  ];
}

export const scenarios: Scenario[] = [
  ...createGuildScenarios(
    'guild-create',
    createRootState({name: 'CreateGuild'}),
    [
      {name: 'usual', steps: [fillName('Tuesday Quiz Club')]},
      {name: 'empty'},
      {name: 'longest', steps: [fillName(`${longestGuild.name}!`)]},
      ...listRequestStates('POST /guilds', [
        fillName('The Cousins'),
        {action: 'press', name: 'Create guild'},
      ]),
    ],
  ),
  ...createGuildScenarios(
    'guild-created',
    createRootState({name: 'GuildCreated', params}),
    [
      {name: 'usual'},
      {name: 'longest', ...withLongestText},
      ...listRequestStates('GET /guilds/{guildId}'),
    ],
  ),
  ...createGuildScenarios(
    'guild-rename',
    createRootState({name: 'RenameGuild', params}),
    [
      {name: 'usual'},
      {name: 'empty', steps: [fillName('')]},
      {name: 'longest', ...withLongestText},
      ...listRequestStates('PATCH /guilds/{guildId}', [
        fillName('Friday Quiz Club'),
        {action: 'press', name: 'Save'},
      ]),
    ],
  ),
  ...createGuildScenarios('guild-join', createRootState({name: 'JoinGuild'}), [
    {name: 'empty'},
    {
      name: 'invited',
      initialNavigationState: createRootState({
        name: 'JoinGuild',
        params: {code: 'K7QM4X'},
      }),
    },
    {name: 'wrong-code', steps: submitCode('R4TW9B')},
    {name: 'full', guilds: [createFullGuild()], steps: submitCode('K7QM4X')},
    {
      name: 'too-many-guilds',
      setUp: ({api}) =>
        api.refuseRoute('POST /guilds/join', 'guild_limit_reached'),
      steps: submitCode('K7QM4X'),
    },
    {
      name: 'too-many-codes',
      setUp: ({api}) => api.refuseRoute('POST /guilds/join', 'rate_limited'),
      steps: submitCode('R4TW9B'),
    },
    ...listRequestStates('POST /guilds/join', submitCode('K7QM4X')),
  ]),
];
