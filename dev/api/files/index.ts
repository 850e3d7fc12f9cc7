import type {Routes} from '../route';

export type FileState = Record<string, never>;

export function createFileState(): FileState {
  return {};
}

export const fileRoutes: Routes = {};
