export {invalidateStreak, useStreakQuery} from './api/streakQueries';
export {describeStreak} from './model/describeStreak';
export {StreakFlame} from './ui/StreakFlame';
export {StreakPill} from './ui/StreakPill';
