import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isActive`, Android's back button calls `onPress` and does not navigate. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isActive]);
}
