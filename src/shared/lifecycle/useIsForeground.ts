import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** An effect that depends on this value runs again on each return from the background. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
