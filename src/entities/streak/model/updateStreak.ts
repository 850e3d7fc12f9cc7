import type {Streak} from '../../../shared/api';
import type {StreakStatus} from './describeStreak';

/** Updates the server's last response with the device's date and its unsent answers. */
export function updateStreak(
  streak: Streak,
  status: StreakStatus,
  deviceDate: string,
): Streak {
  const today = deviceDate > streak.today ? deviceDate : streak.today;
  const isTodayMissing =
    status.isTodayComplete && !streak.completedDates.includes(today);
  return {
    ...status,
    today,
    longestDays: Math.max(streak.longestDays, status.currentDays),
    completedDates: isTodayMissing
      ? [...streak.completedDates, today]
      : streak.completedDates,
  };
}
