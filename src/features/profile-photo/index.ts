export {PhotoRow} from './ui/PhotoRow';
