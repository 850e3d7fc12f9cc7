export {EmailScreen} from './EmailScreen';
