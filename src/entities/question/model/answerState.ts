import type {AttemptResult, Grade} from '../../../shared/api';

export interface PendingAnswer {
  status: 'pending';
  chosenIndex: number;
  /** False when the device is online and the request has stalled. */
  isOffline: boolean;
  savedCardCount: number;
}

export interface RevealedAnswer {
  status: 'revealed';
  chosenIndex: number;
  result: AttemptResult;
  grade: Grade;
}

export interface RefusedAnswer {
  status: 'refused';
  chosenIndex: number | null;
  title: string;
  reason: string;
}

/** What an opened card shows. Every index is canonical, not a display position. */
export type AnswerState =
  | {status: 'open'}
  | {status: 'locked'; chosenIndex: number}
  | PendingAnswer
  | RevealedAnswer
  | RefusedAnswer;

export type OptionMark = 'none' | 'picked' | 'correct' | 'wrong';

/** True once the card shows a result, pending or refusal panel below its options. */
export function hasOutcome(answer: AnswerState): boolean {
  return answer.status !== 'open' && answer.status !== 'locked';
}

export function isOptionChosen(
  answer: AnswerState,
  optionIndex: number,
): boolean {
  return answer.status !== 'open' && answer.chosenIndex === optionIndex;
}

export function getOptionMark(
  answer: AnswerState,
  optionIndex: number,
): OptionMark {
  const isRevealed = answer.status === 'revealed';
  if (isRevealed && answer.result.correctIndex === optionIndex) {
    return 'correct';
  }
  if (!isOptionChosen(answer, optionIndex)) {
    return 'none';
  }
  return isRevealed ? 'wrong' : 'picked';
}
