export {useOpenSideMenu} from './model/sideMenuContext';
export {SideMenuDrawer} from './ui/SideMenuDrawer';
