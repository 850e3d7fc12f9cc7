import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SessionEndReason = 'expired' | 'deleted';

export type Session =
  | {status: 'restoring'}
  | {status: 'signedOut'; reason: SessionEndReason | null}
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
      action: PayloadAction<{reason: SessionEndReason | null}>,
    ): Session => ({
      status: 'signedOut',
      reason: action.payload.reason,
    }),
  },
  selectors: {
    selectSession: session => session,
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
export const {selectSession} = sessionSlice.selectors;
