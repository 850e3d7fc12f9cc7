import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {DrawerState} from './useDrawerState';

const EDGE_WIDTH = 32;
/** The axis on which a drag first covers this distance decides whose gesture it is. */
const ACTIVATION_DISTANCE = 12;
/** A released drawer settles on the side where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.25;

interface DrawerGestureOptions {
  width: number;
  isEdgeSwipeEnabled: boolean;
}

interface DrawerGestures {
  openGesture: PanGesture;
  closeGesture: PanGesture;
}

export function useDrawerGestures(
  {progress, openMenu, closeMenu, startDrag}: DrawerState,
  {width, isEdgeSwipeEnabled}: DrawerGestureOptions,
): DrawerGestures {
  const handleRelease = ({velocityX}: {velocityX: number}): void => {
    'worklet';
    const projectedProgress =
      progress.get() + (velocityX * PROJECTION_SECONDS) / width;
    scheduleOnRN(projectedProgress > 0.5 ? openMenu : closeMenu);
  };

  const openGesture = usePanGesture({
    testID: 'side-menu-open',
    enabled: isEdgeSwipeEnabled,
    hitSlop: {left: 0, width: EDGE_WIDTH},
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(startDrag);
    },
    onUpdate: ({translationX}) => {
      progress.set(clamp(translationX / width, 0, 1));
    },
    onDeactivate: event => {
      // Android's own back gesture cancels a drag from the same edge.
      if (event.canceled) {
        scheduleOnRN(closeMenu);
      } else {
        handleRelease(event);
      }
    },
  });

  const closeGesture = usePanGesture({
    testID: 'side-menu-close',
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => {
      progress.set(clamp(1 + translationX / width, 0, 1));
    },
    onDeactivate: handleRelease,
  });

  return {openGesture, closeGesture};
}
