import {useEffect, useState} from 'react';

/** True if `value` is the one at mount, or has not changed for `durationMs`. */
export function useIsSettled(value: string, durationMs: number): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value !== settledValue) {
      const timer = setTimeout(() => setSettledValue(value), durationMs);
      return () => clearTimeout(timer);
    }
  }, [durationMs, settledValue, value]);
  return value === settledValue;
}
