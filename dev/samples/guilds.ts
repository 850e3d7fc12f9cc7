import {categories} from '../../src/entities/rating';
import type {Category} from '../../src/shared/api';
import type {GuildMemberRecord, GuildRecord, Standing} from '../api/guilds';
import type {TestEnvironment} from '../testing/environment';

/** In a sample roster, this name stands for the environment's own account. */
export const OWN_NAME = 'maya_k';

export type SampleGuildMember = Pick<GuildMemberRecord, 'displayName'> &
  Partial<Pick<GuildMemberRecord, 'isMember' | 'standings'>>;

export interface SampleGuild {
  name: string;
  /** In join order, so the first is the owner. */
  roster: SampleGuildMember[];
}

/** The id of the guild that is added at `index`. It is known before any environment exists. */
function getSampleGuildId(index: number): string {
  return `${index % 10}0000000-0000-4000-9000-${String(index * 7 + 3).padStart(12, '0')}`;
}

export const FIRST_GUILD_ID = getSampleGuildId(0);

export function addSampleGuild(
  {api: {state}, account: {user}}: TestEnvironment,
  {name, roster}: SampleGuild,
): GuildRecord {
  const getJoinTime = (index: number): string =>
    new Date(Date.UTC(2026, 2, 3 + index, 12)).toISOString();
  const guild: GuildRecord = {
    id: getSampleGuildId(state.guilds.records.length),
    name,
    code: state.guilds.createCode(),
    createdAt: getJoinTime(0),
    roster: roster.map(({displayName, isMember = false, standings}, index) => ({
      ...(displayName === OWN_NAME
        ? {userId: user.id, displayName: user.displayName ?? ''}
        : {userId: state.createId(), displayName}),
      isMember,
      joinedAt: getJoinTime(index),
      standings: {...standings},
    })),
  };
  state.guilds.records.push(guild);
  return guild;
}

export function createStanding(rating: number, rankChange?: number): Standing {
  return {rating, rankChange, isProvisional: false};
}

/** A guild whose members have these Mathematics ratings, by name. Null is unrated. */
export function createMathematicsGuild(
  ratings: Record<string, number | null>,
): SampleGuild {
  return {
    name: 'Tuesday Quiz Club',
    roster: Object.entries(ratings).map(([displayName, rating]) => ({
      displayName,
      standings: rating === null ? {} : {mathematics: createStanding(rating)},
    })),
  };
}

/** A full guild, in which the user has `ownRank` in Mathematics. Without it, the user is outside. */
export function createFullGuild(ownRank?: number): SampleGuild {
  return {
    name: 'County Quiz League',
    roster: Array.from({length: 200}, (_, index) => ({
      displayName: index + 1 === ownRank ? OWN_NAME : `player_${index + 1}`,
      isMember: index % 6 === 0,
      standings: {
        mathematics: createStanding(
          2100 - index * 6,
          index < 4 ? 0 : (index % 7) - 3,
        ),
      },
    })),
  };
}

function createStandings(
  ratings: Partial<Record<Category, number>>,
): GuildMemberRecord['standings'] {
  return Object.fromEntries(
    Object.entries(ratings).map(([category, rating]) => [
      category,
      createStanding(rating),
    ]),
  );
}

/** The user owns it, is 5th in Mathematics and leads Technology. */
export const quizClub: SampleGuild = {
  name: 'Tuesday Quiz Club',
  roster: [
    {
      displayName: OWN_NAME,
      isMember: true,
      standings: {
        mathematics: createStanding(1407, 2),
        ...createStandings({
          technology: 1846,
          life_sciences: 1512,
          geography: 1578,
        }),
      },
    },
    {
      displayName: 'tomasz',
      standings: {
        mathematics: createStanding(1764, -1),
        ...createStandings({history: 2231, engineering: 1655, gaming: 1490}),
      },
    },
    {
      displayName: 'priya_n',
      isMember: true,
      standings: {
        mathematics: createStanding(1912, 1),
        ...createStandings({
          physical_sciences: 1870,
          medicine_and_health: 1604,
        }),
      },
    },
    {
      displayName: 'leo88',
      isMember: true,
      standings: createStandings({
        mathematics: 1580,
        history: 1422,
        sports: 1733,
      }),
    },
    {
      displayName: 'hana',
      standings: createStandings({
        mathematics: 1466,
        history: 1510,
        literature: 1688,
        arts: 1371,
      }),
    },
    {
      displayName: 'owen_b',
      standings: {
        mathematics: createStanding(1402, -1),
        history: createStanding(1290),
      },
    },
    {
      displayName: 'jules',
      isMember: true,
      standings: {
        mathematics: createStanding(1395, -1),
        music: createStanding(1802),
      },
    },
    {
      displayName: 'sam_w',
      standings: createStandings({
        mathematics: 1288,
        history: 1175,
        film_and_tv: 1547,
      }),
    },
    {displayName: 'bea_r', standings: {mathematics: createStanding(1241, 1)}},
    {displayName: 'dev', standings: {mathematics: createStanding(1187, -1)}},
    {
      displayName: 'ravi',
      standings: {mathematics: {rating: 1164, isProvisional: true}},
    },
    {
      displayName: 'anya',
      standings: createStandings({mathematics: 982, general_knowledge: 1459}),
    },
    {
      displayName: 'kiran',
      standings: {food_and_drink: {rating: 1238, isProvisional: true}},
    },
    {
      displayName: 'noor',
      standings: createStandings({
        language_and_linguistics: 1630,
        business_and_economics: 1344,
      }),
    },
  ],
};

/** A guild of `names`, ranked in that order in `category`. */
function createRankedGuild(
  name: string,
  category: Category,
  names: string[],
): SampleGuild {
  return {
    name,
    roster: names.map((displayName, index) => ({
      displayName,
      standings: {[category]: createStanding(1700 - index * 60)},
    })),
  };
}

export const sampleGuilds: SampleGuild[] = [
  quizClub,
  createRankedGuild('Lab Lunch Table', 'life_sciences', [
    'hana',
    OWN_NAME,
    'owen_b',
    'dev',
  ]),
  createRankedGuild('The Cousins', 'geography', ['ravi', 'anya', OWN_NAME]),
  createRankedGuild('Class of 2019', 'film_and_tv', ['sam_w', OWN_NAME]),
];

export const LONGEST_DISPLAY_NAME = 'maya_krishnamurthy88';

/** Has the longest names, every badge, and a leader in every category. */
export const longestGuild: SampleGuild = {
  name: 'Wednesday Wombats Quiz Society',
  roster: [
    OWN_NAME,
    'Wolfgang_Mommsen_WWW',
    'maximiliana_wodehous',
    'bartholomew_humphrey',
    'wilhelmina_moorhouse',
  ].map((displayName, index) => ({
    displayName,
    isMember: true,
    standings: Object.fromEntries(
      (index === 0 ? ['psychology_and_social_sciences'] : categories).map(
        category => [
          category,
          {
            rating: 2288 + index * 50,
            rankChange: index === 0 ? -4 : 64,
            isProvisional: true,
          },
        ],
      ),
    ),
  })),
};
