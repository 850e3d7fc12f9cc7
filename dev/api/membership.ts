import type {Routes} from './route';

export const membershipRoutes: Routes = {};
