import type {InitialState} from '@react-navigation/native';

import type {
  GuildStackRoutes,
  ProfileStackRoutes,
  RootRoutes,
} from '../../src/shared/navigation';

type RouteOf<Routes> = {
  [Name in keyof Routes]: {name: Name; params?: Routes[Name]};
}[keyof Routes];

/** The state with one screen open above the tabs. */
export function createRootState(route: RouteOf<RootRoutes>): InitialState {
  return {routes: [{name: 'Tabs'}, route]};
}

/** The state with the Profile tab selected, and `routes` open above its first screen. */
export function createProfileTabState(
  ...routes: Array<RouteOf<ProfileStackRoutes>>
): InitialState {
  return createTabState('ProfileTab', {routes: [{name: 'Profile'}, ...routes]});
}

/** The state with the Guilds tab selected, and `routes` open above its first screen. */
export function createGuildsTabState(
  ...routes: Array<RouteOf<GuildStackRoutes>>
): InitialState {
  return createTabState('GuildsTab', {
    routes: [{name: 'GuildList'}, ...routes],
  });
}

function createTabState(name: string, state: InitialState): InitialState {
  return {routes: [{name: 'Tabs', state: {routes: [{name, state}]}}]};
}
