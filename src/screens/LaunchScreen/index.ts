export {LaunchErrorScreen} from './LaunchErrorScreen';
export {LaunchScreen} from './LaunchScreen';
