import type {TFunction} from 'i18next';

import type {Streak} from '../../../shared/api';
import {joinSentences} from '../../../shared/format';

export type StreakStatus = Pick<Streak, 'currentDays' | 'isTodayComplete'>;

/** "12-day streak". */
export function describeStreakLength(
  t: TFunction,
  {currentDays}: StreakStatus,
): string {
  return t('streak.length', {count: currentDays});
}

/** "Today is done", or what today still needs. */
export function describeToday(
  t: TFunction,
  {currentDays, isTodayComplete}: StreakStatus,
): string {
  if (isTodayComplete) {
    return t('streak.today.complete');
  }
  return t(currentDays > 0 ? 'streak.today.extend' : 'streak.today.start');
}

export function describeStreak(t: TFunction, streak: StreakStatus): string {
  return joinSentences(
    describeStreakLength(t, streak),
    describeToday(t, streak),
  );
}
