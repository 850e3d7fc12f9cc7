import {combineSlices, configureStore, type Store} from '@reduxjs/toolkit';

import {sessionSlice} from '../entities/session';
import {feedSessionSlice} from '../features/feed-session';
import {invitationSlice} from '../features/guilds';

/** Client state only. React Query holds what the server owns. */
export function createStore(): Store {
  return configureStore({
    reducer: combineSlices(sessionSlice, feedSessionSlice, invitationSlice),
  });
}
