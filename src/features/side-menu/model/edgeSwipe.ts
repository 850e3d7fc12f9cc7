import {findFocusedRoute, type InitialState} from '@react-navigation/native';

import type {
  GuildStackRoutes,
  ProfileStackRoutes,
  RootRoutes,
  TabRoutes,
} from '../../../shared/navigation';

type RouteName = keyof (RootRoutes &
  TabRoutes &
  ProfileStackRoutes &
  GuildStackRoutes);

/** A navigator has no state until its first action, so its own route means its first screen. */
const firstScreenRouteNames: RouteName[] = [
  'Tabs',
  'Feed',
  'ProfileTab',
  'Profile',
  'GuildsTab',
  'GuildList',
];

/** On any later screen, the left edge belongs to iOS's back swipe. */
export function isEdgeSwipeAllowed(rootState: InitialState): boolean {
  const focusedRoute = findFocusedRoute(rootState);
  return firstScreenRouteNames.some(name => name === focusedRoute?.name);
}
