import type {TokenPair} from '../../src/shared/api';
import {Refusal, type Routes} from './route';
import type {ApiAccount, ApiState} from './state';

/** The code that the in-memory API accepts for every address. */
export const EMAIL_CODE = '482917';

const APPLE_EMAIL = 'apple@example.com';

export const authRoutes: Routes = {
  'POST /auth/email/start': () => undefined,

  'POST /auth/email/verify': ({state, body}) => {
    if (body.code !== EMAIL_CODE) {
      throw new Refusal('email_code_invalid');
    }
    return signInByEmail(state, body.email.trim().toLowerCase());
  },

  'POST /auth/apple': ({state}) => signInByEmail(state, APPLE_EMAIL),

  'POST /auth/refresh': ({state, body}) => {
    const userId = state.refreshTokens.get(body.refreshToken);
    const account = findAccount(state, userId);
    if (!account) {
      throw new Refusal(userId ? 'account_deleted' : 'unauthorized');
    }
    return issueTokens(state, account);
  },

  'POST /auth/sign-out': ({state, body}) => {
    state.refreshTokens.delete(body.refreshToken);
  },
};

export function issueTokens(state: ApiState, {user}: ApiAccount): TokenPair {
  const accessToken = `access-${state.createId()}`;
  const refreshToken = `refresh-${state.createId()}`;
  state.accessTokens.set(accessToken, user.id);
  state.refreshTokens.set(refreshToken, user.id);
  return {accessToken, refreshToken, userId: user.id};
}

export function authenticate(
  state: ApiState,
  accessToken: string | undefined,
): ApiAccount {
  const account = findAccount(state, state.accessTokens.get(accessToken ?? ''));
  if (!account) {
    throw new Refusal('unauthorized');
  }
  return account;
}

function findAccount(
  state: ApiState,
  userId: string | undefined,
): ApiAccount | undefined {
  return state.accounts.find(({user}) => user.id === userId);
}

function signInByEmail(state: ApiState, email: string): TokenPair {
  const account =
    state.accounts.find(({user}) => user.email === email) ??
    state.addAccount({email});
  return issueTokens(state, account);
}
