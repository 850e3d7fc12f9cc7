export {EmailCodeScreen} from './EmailCodeScreen';
