import {useEffect} from 'react';
import {useServices, type HapticEffect} from '../../services';

/** Plays `effect` at mount, or each time `isActive` becomes true. */
export function useHaptic(effect: HapticEffect, isActive = true): void {
  const {haptics} = useServices();
  useEffect(() => {
    if (isActive) {
      haptics.play(effect);
    }
  }, [effect, haptics, isActive]);
}
