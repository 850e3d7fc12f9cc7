import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

interface RaisedPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  edgeColor: string;
  edgeHeight: number;
  radius: number;
  /** Needs an opaque background, because the edge lies behind the face. */
  faceStyle: ComponentProps<typeof Animated.View>['style'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with a solid bottom edge, which its face covers while pressed. */
export function RaisedPressable({
  edgeColor,
  edgeHeight,
  radius,
  faceStyle,
  style,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{translateY: pressProgress.get() * edgeHeight}],
  }));

  function animatePress(progress: number): void {
    pressProgress.set(withTiming(progress, {duration: motion.durations.press}));
  }

  return (
    <Pressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[{paddingBottom: edgeHeight, borderRadius: radius}, style]}
      {...pressableProps}>
      <View
        style={[
          StyleSheet.absoluteFill,
          {top: edgeHeight, borderRadius: radius, backgroundColor: edgeColor},
        ]}
      />
      <Animated.View style={[{borderRadius: radius}, faceStyle, pressStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}
