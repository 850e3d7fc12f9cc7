export {SignInScreen} from './SignInScreen';
