import type {Streak} from '../../../shared/api';
import {toLocalDate, useCurrentMinute} from '../../../shared/time';
import {updateStreak, useStreakQuery} from '../../streak';
import {useQueueSelector} from './queueContext';

/** The streak as of now, including queued attempts. Undefined until it has first loaded. */
export function useCurrentStreak(): Streak | undefined {
  const {data: streak} = useStreakQuery();
  const queuedDates = useQueueSelector(state => state.entries)
    .filter(entry => entry.kind === 'attempt')
    .map(entry => entry.localDate);
  const deviceDate = toLocalDate(useCurrentMinute());
  return streak && updateStreak(streak, queuedDates, deviceDate);
}

/** True once the user has answered today, on any device or offline on this one. */
export function useIsDayComplete(): boolean {
  return useCurrentStreak()?.isTodayComplete ?? false;
}
