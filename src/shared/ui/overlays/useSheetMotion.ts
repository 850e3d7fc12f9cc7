import {useEffect} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {motion} from '../../theme';
import {crossFadeConfig} from '../motion/crossFadeConfig';

interface SheetMotionOptions {
  isVisible: boolean;
  /** Called when the user drags the sheet away. */
  onDismiss: () => void;
  /** Called when the closing animation ends. */
  onHidden: () => void;
}

interface SheetMotion {
  dragGesture: ReturnType<typeof usePanGesture>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
  handleSheetLayout: (event: LayoutChangeEvent) => void;
}

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 600;

export function useSheetMotion({
  isVisible,
  onDismiss,
  onHidden,
}: SheetMotionOptions): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const target = isVisible ? 1 : 0;
    const handleEnd = (isFinished?: boolean): void => {
      'worklet';
      if (isFinished && target === 0) {
        scheduleOnRN(onHidden);
      }
    };
    progress.set(
      isMotionReduced
        ? withTiming(target, crossFadeConfig, handleEnd)
        : withSpring(target, motion.springs.sheet, handleEnd),
    );
  }, [isMotionReduced, isVisible, onHidden, progress]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 12,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      // The drag becomes progress, so closing continues from this position. If
      // the owner keeps the sheet open, this spring returns it.
      progress.set(1 - dragOffset.get() / sheetHeight.get());
      dragOffset.set(0);
      progress.set(withSpring(1, motion.springs.sheet));
      if (
        !event.canceled &&
        (event.translationY > DISMISS_DISTANCE ||
          event.velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(onDismiss);
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: progress.get() - dragOffset.get() / sheetHeight.get(),
  }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced
      ? 0
      : (1 - progress.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{translateY: slideOffset + dragOffset.get()}],
    };
  });

  return {
    dragGesture,
    scrimStyle,
    sheetStyle,
    handleSheetLayout: event =>
      sheetHeight.set(event.nativeEvent.layout.height),
  };
}
