import type {QueueEntry, QueueEvent} from '../../../entities/answer-queue';
import {fromWallClock, toWallClock} from '../../../shared/time';
import type {Counters} from './types';

function isReviewAttempt(entry: QueueEntry): boolean {
  return entry.kind === 'attempt' && entry.card.isReview;
}

function usesAllowance(entry: QueueEntry, {resetsAt}: Counters): boolean {
  return (
    entry.kind === 'open' && Date.parse(entry.resetsAt) === Date.parse(resetsAt)
  );
}

/** Returns the counters as they will be once the server has accepted `entries`. */
export function subtractPendingEntries(
  counters: Counters,
  entries: QueueEntry[],
): Counters {
  const {newRemainingCount, dueReviewCount} = counters;
  const opens = entries.filter(entry => usesAllowance(entry, counters));
  const reviews = entries.filter(isReviewAttempt);
  return {
    ...counters,
    newRemainingCount:
      newRemainingCount === null
        ? null
        : Math.max(0, newRemainingCount - opens.length),
    dueReviewCount: Math.max(0, dueReviewCount - reviews.length),
  };
}

/** Returns the server's counters after `event`. */
export function applyEventToCounters(
  counters: Counters,
  event: QueueEvent,
): Counters {
  const refusalCode = event.type === 'refused' ? event.code : undefined;
  if (event.type === 'enqueued' || refusalCode === 'question_revised') {
    return counters;
  }
  if (event.type === 'opened') {
    return {...counters, ...event.result};
  }
  if (
    refusalCode === 'daily_limit_reached' &&
    usesAllowance(event.entry, counters)
  ) {
    return {...counters, newRemainingCount: 0};
  }
  return isReviewAttempt(event.entry)
    ? subtractPendingEntries(counters, [event.entry])
    : counters;
}

/**
 * Takes a page's counters, except one that `concurrentEntries` changed while the
 * page was in flight: the page may or may not include that change.
 */
export function mergePageCounters(
  known: Counters | null,
  page: Counters,
  concurrentEntries: QueueEntry[],
): Counters {
  const hasOpen = concurrentEntries.some(entry => entry.kind === 'open');
  const hasReview = concurrentEntries.some(isReviewAttempt);
  const {newRemainingCount, resetsAt} = known && hasOpen ? known : page;
  const {dueReviewCount} = known && hasReview ? known : page;
  return {
    dailyLimit: page.dailyLimit,
    newRemainingCount,
    resetsAt,
    dueReviewCount,
  };
}

/** Grants the allowance of the local date of `nowMs`, without asking the server. */
export function resetAllowance(counters: Counters, nowMs: number): Counters {
  const nextMidnight = toWallClock(nowMs).add(1, 'day').startOf('day');
  return {
    ...counters,
    newRemainingCount:
      counters.newRemainingCount === null ? null : counters.dailyLimit,
    resetsAt: fromWallClock(nextMidnight).toISOString(),
  };
}
