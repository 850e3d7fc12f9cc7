import type {Streak} from '../../../shared/api';
import {toLocalDate, toWallClock} from '../../../shared/time';

function countToday(streak: Streak, answerDates: string[]): Streak {
  if (streak.isTodayComplete || !answerDates.includes(streak.today)) {
    return streak;
  }
  return {
    today: streak.today,
    isTodayComplete: true,
    currentDays: streak.currentDays + 1,
    longestDays: Math.max(streak.longestDays, streak.currentDays + 1),
    completedDates: [...streak.completedDates, streak.today],
  };
}

function startNextDay(streak: Streak): Streak {
  const today = toLocalDate(toWallClock(streak.today).add(1, 'day'));
  return {
    ...streak,
    today,
    // After travel westward, a completed date can be later than today.
    isTodayComplete: streak.completedDates.includes(today),
    currentDays: streak.isTodayComplete ? streak.currentDays : 0,
  };
}

/**
 * Advances the server's last response to `deviceDate`, one day at a time.
 * `answerDates` are the local dates of attempts that the response may lack.
 */
export function updateStreak(
  fetchedStreak: Streak,
  answerDates: string[],
  deviceDate: string,
): Streak {
  let streak = countToday(fetchedStreak, answerDates);
  while (streak.today < deviceDate) {
    streak = countToday(startNextDay(streak), answerDates);
  }
  return streak;
}
