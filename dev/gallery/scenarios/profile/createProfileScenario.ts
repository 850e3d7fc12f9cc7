import {addSampleProfile} from '../../../samples/profile';
import {createProfileTabState} from '../../../testing/navigationStates';
import type {AppScenario} from '../../scenario';

/** Starts on the Profile tab by default, and runs `setUp` on the sample profile. */
export function createProfileScenario({
  setUp,
  user,
  ...scenario
}: AppScenario): AppScenario {
  return {
    initialNavigationState: createProfileTabState(),
    setUp: environment => {
      addSampleProfile(environment);
      Object.assign(environment.account.user, user);
      return setUp?.(environment);
    },
    ...scenario,
  };
}
