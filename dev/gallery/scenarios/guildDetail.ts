import {setRating} from '../../samples/guildChanges';
import {createFullGuild, createMathematicsGuild} from '../../samples/guilds';
import {createGuildDetailState} from '../../testing/guildNavigationStates';
import {goOffline, type Scenario, type Step} from '../scenario';
import {
  createGuildScenarios,
  listRequestStates,
  withLongestText,
} from './guilds/createGuildScenarios';

const openActions: Step = {action: 'press', name: 'Guild options'};
const askToLeave: Step[] = [
  openActions,
  {action: 'press', name: 'Leave guild'},
];
const askToRegenerate: Step[] = [
  openActions,
  {action: 'press', name: 'Regenerate code'},
];

const soloGuild = createMathematicsGuild({maya_k: 1220});
const pairGuild = createMathematicsGuild({tomasz: 1764, maya_k: 1407});

export const scenarios: Scenario[] = [
  ...createGuildScenarios(
    'guild-detail',
    createGuildDetailState('mathematics'),
    [
      {name: 'usual'},
      {
        name: 'end',
        steps: [{action: 'waitForText', text: 'anya'}, {action: 'scrollToEnd'}],
      },
      {name: 'picker', steps: [{action: 'press', name: 'All subjects'}]},
      {
        name: 'unrated',
        initialNavigationState: createGuildDetailState('history'),
      },
      {
        name: 'empty',
        initialNavigationState: createGuildDetailState(
          'philosophy_and_religion',
        ),
      },
      {name: 'one-rated', guilds: [soloGuild]},
      {name: 'two-rated', guilds: [pairGuild]},
      {
        name: 'ties',
        guilds: [
          createMathematicsGuild({
            maya_k: 1220,
            tomasz: 1220,
            hana: 1180,
            leo88: 1180,
          }),
        ],
      },
      {name: 'full', guilds: [createFullGuild(137)]},
      {
        name: 'full-own-row',
        guilds: [createFullGuild(137)],
        steps: [
          {action: 'press', name: 'Show your place'},
          {action: 'waitForText', text: 'player_138'},
        ],
      },
      {
        name: 'longest',
        ...withLongestText,
        initialNavigationState: createGuildDetailState(
          'psychology_and_social_sciences',
        ),
      },
      {
        name: 'offline-with-data',
        steps: [{action: 'waitForText', text: 'priya_n'}, goOffline],
      },
      {
        name: 'reordered',
        steps: [
          {action: 'waitForText', text: 'priya_n'},
          {
            action: 'run',
            run: environment => {
              setRating(environment, 'tomasz', 1930);
              setRating(environment, 'jules', 1480);
            },
          },
        ],
      },
      {name: 'removed', guilds: []},
      ...listRequestStates('GET /guilds/{guildId}/leaderboard'),
    ],
  ),
  ...createGuildScenarios(
    'guild-actions',
    createGuildDetailState('mathematics'),
    [
      {name: 'owner', steps: [openActions]},
      {name: 'not-owner', guilds: [pairGuild], steps: [openActions]},
      {name: 'longest', ...withLongestText, steps: [openActions]},
      {name: 'regenerate', steps: askToRegenerate},
      {
        name: 'new-code',
        steps: [...askToRegenerate, {action: 'press', name: 'Make a new code'}],
      },
      {name: 'leave-owner', ...withLongestText, steps: askToLeave},
      {name: 'leave-last', guilds: [soloGuild], steps: askToLeave},
      {
        name: 'leave-offline',
        guilds: [pairGuild],
        steps: [...askToLeave, goOffline, {action: 'press', name: /^Leave$/}],
      },
    ],
  ),
];
