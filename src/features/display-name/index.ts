export {useDisplayNameForm} from './hooks/useDisplayNameForm';
export {DisplayNameForm} from './ui/DisplayNameForm';
