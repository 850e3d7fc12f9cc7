export {SignOutSheet} from './ui/SignOutSheet';
