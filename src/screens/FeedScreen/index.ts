export {FeedScreen} from './FeedScreen';
