export {EditDisplayNameScreen} from './EditDisplayNameScreen';
