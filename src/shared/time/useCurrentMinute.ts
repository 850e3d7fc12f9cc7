import {useEffect, useReducer} from 'react';

import {useIsForeground} from '../lifecycle';
import {useServerClock} from './serverClock';

const MS_PER_MINUTE = 60_000;

/**
 * Returns the start of the server's current minute, in epoch milliseconds. The
 * component renders again when it changes, and on a return from the background.
 */
export function useCurrentMinute(): number {
  const clock = useServerClock();
  const isForeground = useIsForeground();
  const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0);
  const nowMs = clock.now().getTime();
  const elapsedMs = nowMs % MS_PER_MINUTE;

  useEffect(() => {
    if (isForeground) {
      const timer = setTimeout(renderAgain, MS_PER_MINUTE - elapsedMs);
      return () => clearTimeout(timer);
    }
  });

  return nowMs - elapsedMs;
}
