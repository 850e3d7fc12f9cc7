export {
  addCompletedDate,
  invalidateStreak,
  useStreakQuery,
} from './api/streakQueries';
export * from './model/describeStreak';
export {updateStreak} from './model/updateStreak';
export {MiniCalendar} from './ui/MiniCalendar';
export {StreakFlame} from './ui/StreakFlame';
export {StreakPill} from './ui/StreakPill';
export {StreakSheet} from './ui/StreakSheet';
