export {DeleteAccountSheet} from './ui/DeleteAccountSheet';
