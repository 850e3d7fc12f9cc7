import type {ReactNode} from 'react';

export function SideMenuDrawer(props: {
  menu: ReactNode;
  children: ReactNode;
}): ReactNode {
  return props.children;
}

export function useOpenSideMenu(): () => void {
  return () => undefined;
}
