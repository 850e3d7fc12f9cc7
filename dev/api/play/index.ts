import type {Routes} from '../route';

export type PlayState = Record<string, never>;

export function createPlayState(): PlayState {
  return {};
}

export const playRoutes: Routes = {};
