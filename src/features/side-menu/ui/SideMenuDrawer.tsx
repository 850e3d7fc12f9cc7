import {useNavigationState} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {sizes} from '../../../shared/theme';
import {ModalLayer} from '../../../shared/ui';
import {useCloseOnNavigation} from '../hooks/useCloseOnNavigation';
import {useDrawerGestures} from '../hooks/useDrawerGestures';
import {useDrawerState} from '../hooks/useDrawerState';
import {isEdgeSwipeAllowed} from '../model/edgeSwipe';
import {OpenSideMenuContext} from '../model/sideMenuContext';
import {DrawerPanel} from './DrawerPanel';

const MAX_WIDTH = 308;

interface SideMenuDrawerProps {
  menu: ReactNode;
  children: ReactNode;
}

export function SideMenuDrawer({
  menu,
  children,
}: SideMenuDrawerProps): ReactElement {
  // The scrim beside the drawer stays wide enough to tap.
  const width = Math.min(
    MAX_WIDTH,
    useWindowDimensions().width - sizes.touchTarget,
  );
  const isEdgeSwipeEnabled = useNavigationState(isEdgeSwipeAllowed);
  const drawer = useDrawerState();
  const {openGesture, closeGesture} = useDrawerGestures(drawer, {
    width,
    isEdgeSwipeEnabled,
  });
  useCloseOnNavigation(drawer);

  return (
    <OpenSideMenuContext value={drawer.openMenu}>
      <GestureDetector gesture={openGesture}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
      {drawer.isVisible && (
        <ModalLayer isActive={drawer.isOpen} onDismiss={drawer.closeMenu}>
          <GestureDetector gesture={closeGesture}>
            <View collapsable={false} style={styles.fill}>
              <DrawerPanel
                width={width}
                progress={drawer.progress}
                onDismiss={drawer.closeMenu}>
                {menu}
              </DrawerPanel>
            </View>
          </GestureDetector>
        </ModalLayer>
      )}
    </OpenSideMenuContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
