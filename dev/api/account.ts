import {Refusal, type Routes} from './route';

export const accountRoutes: Routes = {
  'GET /me': ({account}) => account.user,

  'PATCH /me': ({account, body}) => Object.assign(account.user, body),

  'DELETE /me': ({state, account}) => {
    state.accounts.splice(state.accounts.indexOf(account), 1);
  },

  'POST /me/display-name': ({state, account, body}) => {
    const displayName = body.displayName.trim();
    const isTaken = state.accounts.some(
      ({user}) =>
        user !== account.user &&
        user.displayName?.toLowerCase() === displayName.toLowerCase(),
    );
    if (isTaken) {
      throw new Refusal('display_name_taken');
    }
    return Object.assign(account.user, {displayName});
  },

  'PUT /me/push-token': ({account, body}) => {
    account.pushToken = body.token;
  },
};
