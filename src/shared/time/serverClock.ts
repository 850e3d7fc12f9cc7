import {createRequiredContext} from '../context';

/** The device's clock, corrected by its offset to the server's. */
export interface ServerClock {
  now(): Date;
  getOffsetMs(): number;
  /** `offsetMs` is the server's time minus the device's. */
  setOffsetMs(offsetMs: number): void;
}

export function createServerClock(): ServerClock {
  let currentOffsetMs = 0;
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs: offsetMs => {
      currentOffsetMs = offsetMs;
    },
  };
}

export const [ServerClockContext, useServerClock] =
  createRequiredContext<ServerClock>('ServerClockContext');
