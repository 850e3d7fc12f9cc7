import type {TFunction} from 'i18next';

import type {Streak} from '../../../shared/api';
import {joinSentences} from '../../../shared/format';

/** "12-day streak". */
export function describeStreakLength(
  t: TFunction,
  {currentDays}: Streak,
): string {
  return t('streak.length', {count: currentDays});
}

/** "Today is done", or what today still needs. */
export function describeToday(
  t: TFunction,
  {currentDays, isTodayComplete}: Streak,
): string {
  if (isTodayComplete) {
    return t('streak.today.complete');
  }
  return t(currentDays > 0 ? 'streak.today.extend' : 'streak.today.start');
}

export function describeStreak(t: TFunction, streak: Streak): string {
  return joinSentences(
    describeStreakLength(t, streak),
    describeToday(t, streak),
  );
}
