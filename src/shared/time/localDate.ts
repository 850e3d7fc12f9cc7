import dayjs, {type Dayjs} from 'dayjs';

/** The date in the device's time zone, as the API's YYYY-MM-DD. */
export function toLocalDate(time: Date | Dayjs): string {
  return dayjs(time).format('YYYY-MM-DD');
}
