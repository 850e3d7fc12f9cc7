import type {RouteName} from '../../../api';
import {
  addSampleGuild,
  LONGEST_DISPLAY_NAME,
  longestGuild,
  quizClub,
  type SampleGuild,
} from '../../../samples/guilds';
import type {AppScenario} from '../../scenario';
import {disconnectRoute} from '../profile/disconnectRoute';

export interface GuildScenario extends AppScenario {
  /** The quiz club by default. */
  guilds?: SampleGuild[];
}

export const withLongestText = {
  guilds: [longestGuild],
  user: {displayName: LONGEST_DISPLAY_NAME},
};

/** Names each scenario `screenName/…`, starts it on that screen and adds its guilds. */
export function createGuildScenarios(
  screenName: string,
  initialNavigationState: AppScenario['initialNavigationState'],
  scenarios: GuildScenario[],
): AppScenario[] {
  return scenarios.map(({name, guilds = [quizClub], setUp, ...scenario}) => ({
    name: `${screenName}/${name}`,
    initialNavigationState,
    setUp: environment => {
      guilds.forEach(guild => addSampleGuild(environment, guild));
      return setUp?.(environment);
    },
    ...scenario,
  }));
}

/** The loading, error and offline states of `route`, after `steps`. */
export function listRequestStates(
  route: RouteName,
  steps?: AppScenario['steps'],
): GuildScenario[] {
  return [
    {name: 'loading', steps, setUp: ({api}) => api.stallRoute(route)},
    {
      name: 'error',
      steps,
      setUp: ({api}) => api.refuseRoute(route, 'internal_error'),
    },
    {name: 'offline', steps, setUp: ({api}) => disconnectRoute(api, route)},
  ];
}
