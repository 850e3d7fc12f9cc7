export {readDataUrl} from './readDataUrl';
