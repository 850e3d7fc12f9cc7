import type {User} from '../../src/shared/api';
import {createFileState, type FileState} from './files';
import {createGuildState, type GuildState} from './guilds';
import {createPlayState, type PlayState} from './play';
import {createRatingState, type RatingState} from './ratings';

export interface ApiAccount {
  user: User;
  pushToken: string | null;
  play: PlayState;
  ratings: RatingState;
  files: FileState;
}

export interface ApiState {
  accounts: ApiAccount[];
  /** User ids by valid access token. Clear it to expire every access token. */
  accessTokens: Map<string, string>;
  /** User ids by valid refresh token. Clear both maps to expire every session. */
  refreshTokens: Map<string, string>;
  guilds: GuildState;
  /** Returns the next of a fixed sequence of UUIDs. */
  createId(): string;
  /** Adds an account that is new, except for `userFields`. */
  addAccount(userFields: Partial<User>): ApiAccount;
}

export function createApiState(): ApiState {
  let idCount = 0;
  const state: ApiState = {
    accounts: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
    guilds: createGuildState(),
    createId: () => {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    addAccount: userFields => {
      const account = {
        user: {...createUser(state.createId()), ...userFields},
        pushToken: null,
        play: createPlayState(),
        ratings: createRatingState(),
        files: createFileState(),
      };
      state.accounts.push(account);
      return account;
    },
  };
  return state;
}

function createUser(id: string): User {
  return {
    id,
    displayName: null,
    email: null,
    photoId: null,
    createdAt: new Date().toISOString(),
    timezone: 'UTC',
    reminderTime: null,
    level: 1,
    answered: 0,
    answersToNextLevel: 25,
    isMember: false,
    memberNumber: null,
    membershipExpiresAt: null,
  };
}
