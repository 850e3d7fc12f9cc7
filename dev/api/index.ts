export {EMAIL_CODE, issueTokens} from './auth';
export {openLiveSocket} from './guilds';
export {InMemoryApi} from './InMemoryApi';
export type {RouteName} from './route';
export type {ApiAccount, ApiState} from './state';
