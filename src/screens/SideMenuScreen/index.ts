export {SideMenuScreen} from './SideMenuScreen';
