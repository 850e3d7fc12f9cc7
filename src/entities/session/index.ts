export {type Account, AccountContext, useAccount} from './model/account';
export {
  type AccountStorage,
  createAccountStorage,
} from './model/accountStorage';
export {
  useEndSession,
  useRestoreSession,
  useStartSession,
} from './model/sessionActions';
export {selectSession, sessionEnded, sessionSlice} from './model/sessionSlice';
export {TokenManager} from './model/TokenManager';
