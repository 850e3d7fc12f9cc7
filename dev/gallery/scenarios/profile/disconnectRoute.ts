import type {InMemoryApi, RouteName} from '../../../api';

/** Fails `route` as a lost connection does, while the app can still load its user. */
export function disconnectRoute(api: InMemoryApi, route: RouteName): void {
  api.interceptRoute(route, () =>
    Promise.reject(new TypeError('Network request failed')),
  );
}
