export type * from './routes';
export {useOpenFeed} from './useOpenFeed';
