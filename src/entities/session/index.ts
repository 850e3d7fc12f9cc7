export {
  type Account,
  AccountContext,
  createAccount,
  useAccount,
} from './model/account';
export type {AccountStorage} from './model/accountStorage';
export {
  useEndSession,
  useRestoreSession,
  useStartSession,
} from './model/sessionActions';
export {selectSession, sessionEnded, sessionSlice} from './model/sessionSlice';
