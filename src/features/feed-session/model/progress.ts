import type {QueueEvent} from '../../../entities/answer-queue';
import {getTierForRating} from '../../../entities/rating';
import type {AttemptResult} from '../../../shared/api';
import type {CardProgress} from './types';

/** The state machine of one card: closed, open, queued, then rated or refused. */
export function advanceProgress(
  progress: CardProgress,
  event: QueueEvent,
): CardProgress {
  const {entry} = event;
  if (entry.kind === 'grade') {
    if (progress.status !== 'rated') {
      return progress;
    }
    switch (event.type) {
      case 'enqueued':
        return {...progress, grade: entry.grade};
      case 'refused':
        return {...progress, grade: progress.acceptedGrade};
      default:
        return {...progress, acceptedGrade: entry.grade};
    }
  }

  if (entry.kind === 'open') {
    if (event.type === 'enqueued') {
      return {status: 'open'};
    }
    // Once an answer is queued, its own outcome decides.
    return event.type === 'refused' && progress.status !== 'queued'
      ? {status: 'refused', chosenIndex: null, code: event.code}
      : progress;
  }

  const {chosenIndex, clientId} = entry;
  switch (event.type) {
    case 'rated':
      return {
        status: 'rated',
        chosenIndex,
        clientId,
        result: event.result,
        grade: event.result.defaultGrade,
        acceptedGrade: event.result.defaultGrade,
        hasUnseenPromotion: isPromotion(event.result),
      };
    case 'refused':
      return {status: 'refused', chosenIndex, code: event.code};
    default:
      return {status: 'queued', chosenIndex};
  }
}

function isPromotion({delta, ratingAfter}: AttemptResult): boolean {
  return (
    delta > 0 &&
    getTierForRating(ratingAfter) !== getTierForRating(ratingAfter - delta)
  );
}
