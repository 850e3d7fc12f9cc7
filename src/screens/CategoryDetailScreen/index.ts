export {CategoryDetailScreen} from './CategoryDetailScreen';
