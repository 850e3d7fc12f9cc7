import {parseReminderTime, serializeReminderTime} from './reminderTime';

it.each(['00:00', '02:30', '09:05', '12:00', '23:59'])(
  'round-trips %s through a Date',
  time => {
    expect(serializeReminderTime(parseReminderTime(time))).toBe(time);
  },
);
