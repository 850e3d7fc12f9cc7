import dayjs, {type Dayjs} from 'dayjs';

import type {
  AttemptRequest,
  AttemptResult,
  FeedCard,
  Grade,
  ReportRequest,
} from '../../../src/shared/api';
import {createSampleQuestions, type PlayQuestion} from './questions';

export const DAILY_LIMIT = 10;

export interface PlayAttempt extends AttemptRequest {
  card: FeedCard;
  result: AttemptResult;
  grade: Grade;
}

export interface PlayState {
  /** The feed issues the unanswered ones in this order. An answered one never becomes due. */
  questions: PlayQuestion[];
  /** In the order in which they were rated. */
  attempts: PlayAttempt[];
  /** When each open that used the allowance happened. */
  openTimes: Dayjs[];
  reportsByQuestionId: Map<string, ReportRequest>;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

export function createPlayState(): PlayState {
  return {
    questions: createSampleQuestions(),
    attempts: [],
    openTimes: [],
    reportsByQuestionId: new Map(),
    clockOffsetMs: 0,
  };
}

export function getServerTime(play: PlayState): Dayjs {
  return dayjs().add(play.clockOffsetMs, 'millisecond');
}

export function setNewRemainingCount(play: PlayState, count: number): void {
  play.openTimes = Array(DAILY_LIMIT - count).fill(getServerTime(play));
}
