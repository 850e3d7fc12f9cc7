export {useDeletionRecovery} from './hooks/useDeletionRecovery';
export {DeleteAccountSheet} from './ui/DeleteAccountSheet';
