import dayjs, {type Dayjs} from 'dayjs';

import {type DateInput, toWallClock} from './wallClock';

/** The API's YYYY-MM-DD for an instant in the device's time zone, or for a wall clock. */
export function toLocalDate(time: DateInput | Dayjs): string {
  return (dayjs.isDayjs(time) ? time : toWallClock(time)).format('YYYY-MM-DD');
}
