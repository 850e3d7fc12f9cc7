import {createRequiredContext} from '../../../shared/context';
import type {AccountStorage} from './accountStorage';
import type {TokenManager} from './TokenManager';

/** The signed-in user's resources on this device. Each sign-in creates a new one. */
export interface Account {
  userId: string;
  tokenManager: TokenManager;
  storage: AccountStorage;
}

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');
