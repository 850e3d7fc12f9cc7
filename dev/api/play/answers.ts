import dayjs, {type Dayjs} from 'dayjs';

import {getTierForRating} from '../../../src/entities/rating';
import type {
  AttemptRequest,
  AttemptResult,
  FeedCard,
  Streak,
} from '../../../src/shared/api';
import {toLocalDate} from '../../../src/shared/time';
import {sampleResult} from '../../samples/questionCards';
import {Refusal} from '../route';
import type {ApiAccount} from '../state';
import type {PlayQuestion} from './questions';
import {DAILY_LIMIT, type PlayAttempt, type PlayState} from './state';

const INITIAL_RATING = 1200;
const CORRECT_DELTA = 14;
const WRONG_DELTA = -13;

export function findAttempt(
  play: PlayState,
  questionId: string,
): PlayAttempt | undefined {
  return play.attempts.find(attempt => attempt.questionId === questionId);
}

export function requireQuestion(
  play: PlayState,
  questionId: string,
): PlayQuestion {
  const question = play.questions.find(
    ({card}) => card.questionId === questionId,
  );
  if (!question) {
    throw new Refusal('not_found');
  }
  return question;
}

/** Null for a member. */
export function countNewRemaining(
  {user, play}: ApiAccount,
  date: Dayjs,
): number | null {
  const opens = play.openTimes.filter(time => time.isSame(date, 'day'));
  return user.isMember ? null : DAILY_LIMIT - opens.length;
}

export function openCard(
  account: ApiAccount,
  card: FeedCard,
  openedAt: string | undefined,
): void {
  if (card.isReview || card.isOpened) {
    return;
  }
  const newRemainingCount = countNewRemaining(account, dayjs(openedAt));
  if (newRemainingCount === 0) {
    throw new Refusal('daily_limit_reached');
  }
  if (newRemainingCount !== null) {
    account.play.openTimes.push(dayjs(openedAt));
  }
  card.isOpened = true;
}

export function createAttempt(
  account: ApiAccount,
  request: AttemptRequest,
): AttemptResult {
  const question = requireQuestion(account.play, request.questionId);
  const {card} = question;
  const earlierAttempt = findAttempt(account.play, request.questionId);
  if (earlierAttempt?.clientId === request.clientId) {
    return earlierAttempt.result;
  }
  if (earlierAttempt) {
    throw new Refusal('stale_attempt');
  }
  if ((request.revision ?? card.revision) !== card.revision) {
    throw new Refusal('question_revised');
  }
  openCard(account, card, request.answeredAt);
  const result = rateAnswer(account, question, request.chosenIndex);
  const grade = result.defaultGrade;
  account.play.attempts.push({...request, card, result, grade});
  completeDate(account.ratings.streak, toLocalDate(dayjs(request.answeredAt)));
  return result;
}

function completeDate(streak: Streak, date: string): void {
  if (!streak.completedDates.includes(date)) {
    streak.completedDates.push(date);
    streak.currentDays += 1;
    streak.today = date;
    streak.isTodayComplete = true;
  }
}

function rateAnswer(
  {user, ratings}: ApiAccount,
  {card, correctIndex, explanation}: PlayQuestion,
  chosenIndex: number,
): AttemptResult {
  const correct = chosenIndex === correctIndex;
  const delta = correct ? CORRECT_DELTA : WRONG_DELTA;
  const categoryRating = ratings.categoryRatings.find(
    ({category}) => category === card.category,
  );
  const ratingAfter = (categoryRating?.rating ?? INITIAL_RATING) + delta;
  if (categoryRating) {
    categoryRating.rating = ratingAfter;
    categoryRating.tier = getTierForRating(ratingAfter);
    categoryRating.answered += 1;
    categoryRating.correct += Number(correct);
  }
  user.answered += 1;
  return {
    correct,
    correctIndex,
    explanation,
    category: card.category,
    isReview: card.isReview,
    delta,
    ratingAfter,
    defaultGrade: correct ? 'good' : 'again',
    intervalDays: sampleResult.intervalDays,
  };
}
