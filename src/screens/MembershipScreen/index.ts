export {MembershipScreen} from './MembershipScreen';
