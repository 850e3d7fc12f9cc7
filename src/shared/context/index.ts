export {createRequiredContext} from './createRequiredContext';
