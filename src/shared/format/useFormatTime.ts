import {useServices} from '../services';
import {type DateInput, toWallClock} from '../time';

/** Returns a function that formats "7:30 PM" or "19:30", by the device's setting. */
export function useFormatTime(): (time: DateInput) => string {
  const {uses24HourClock} = useServices();
  return time =>
    toWallClock(time).format(uses24HourClock() ? 'HH:mm' : 'h:mm A');
}
