import {toLocalDate, useCurrentMinute} from '../../../shared/time';
import {type StreakStatus, useStreakQuery} from '../../streak';
import {useQueueSelector} from './queueContext';
import type {QueueState} from './queueStorage';

function selectLastAnsweredAt(state: QueueState): string | null {
  const attempts = state.entries.filter(entry => entry.kind === 'attempt');
  return attempts.at(-1)?.answeredAt ?? state.lastAnsweredAt;
}

/** The last known streak, with an answer of today that the server has not counted yet. */
export function useStreakStatus(): StreakStatus {
  const {data: streak} = useStreakQuery();
  const lastAnsweredAt = useQueueSelector(selectLastAnsweredAt);
  const today = toLocalDate(useCurrentMinute());

  const currentDays = streak?.currentDays ?? 0;
  if (streak?.isTodayComplete && streak.today >= today) {
    return {currentDays, isTodayComplete: true};
  }
  return lastAnsweredAt !== null && toLocalDate(lastAnsweredAt) === today
    ? {currentDays: currentDays + 1, isTodayComplete: true}
    : {currentDays, isTodayComplete: false};
}

/** True once the user has answered today, on any device or offline on this one. */
export function useIsDayComplete(): boolean {
  return useStreakStatus().isTodayComplete;
}
