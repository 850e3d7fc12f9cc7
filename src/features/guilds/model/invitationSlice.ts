import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Invitation {
  pendingCode: string | null;
}

/** Holds a link's guild code until the user has signed in and has a name. */
export const invitationSlice = createSlice({
  name: 'invitation',
  initialState: (): Invitation => ({pendingCode: null}),
  reducers: {
    invitationReceived: (_, action: PayloadAction<string>): Invitation => ({
      pendingCode: action.payload,
    }),
    invitationOpened: (): Invitation => ({pendingCode: null}),
  },
  selectors: {
    selectPendingCode: invitation => invitation.pendingCode,
  },
});

export const {invitationReceived, invitationOpened} = invitationSlice.actions;
export const {selectPendingCode} = invitationSlice.selectors;
