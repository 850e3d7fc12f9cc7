import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    // Only iOS reports a change before it happens.
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${tense}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
