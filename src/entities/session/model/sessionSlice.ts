import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Session =
  | {status: 'restoring'}
  | {status: 'signedOut'; reason: 'expired' | 'deleted' | null}
  | {status: 'signedIn'; userId: string};

/** Tokens stay out of this state: they are in the keychain and the token manager. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): Session => ({status: 'restoring'}),
  reducers: {
    sessionStarted: (_, action: PayloadAction<{userId: string}>): Session => ({
      status: 'signedIn',
      userId: action.payload.userId,
    }),
    sessionEnded: (
      _,
      action: PayloadAction<{hasExpired: boolean}>,
    ): Session => ({
      status: 'signedOut',
      reason: action.payload.hasExpired ? 'expired' : null,
    }),
    /** Follows `sessionEnded` once the account is known to be deleted. */
    accountDeleted: (session): Session =>
      session.status === 'signedOut'
        ? {...session, reason: 'deleted'}
        : session,
  },
  selectors: {
    selectSession: session => session,
  },
});

export const {sessionStarted, sessionEnded, accountDeleted} =
  sessionSlice.actions;
export const {selectSession} = sessionSlice.selectors;
