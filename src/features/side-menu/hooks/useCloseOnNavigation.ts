import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {DrawerState} from './useDrawerState';

/** The drawer covers every screen, so it closes when a menu row or a link opens one. */
export function useCloseOnNavigation({isOpen, closeMenu}: DrawerState): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isOpen) {
      return navigation.addListener('state', closeMenu);
    }
  }, [closeMenu, isOpen, navigation]);
}
