import type {ReceiptRequest} from '../fakes/FakeBilling';
import type {Routes} from './route';
import type {ApiState} from './state';

function getNextMemberNumber({accounts}: ApiState): number {
  return 1 + Math.max(...accounts.map(({user}) => user.memberNumber ?? 0));
}

export const membershipRoutes: Routes = {
  // A receipt is the JSON of a ReceiptRequest. Refusals are scripted with `refuseRoute`.
  'PUT /me/entitlement': ({state, account: {user}, body}) => {
    const {expiresAt}: ReceiptRequest = JSON.parse(body.receipt);
    user.membershipExpiresAt = expiresAt;
    user.isMember = Date.parse(expiresAt) > Date.now();
    if (user.isMember) {
      user.memberNumber ??= getNextMemberNumber(state);
    }
    return user;
  },
};
