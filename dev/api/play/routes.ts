import type {OpenResult} from '../../../src/shared/api';
import {Refusal, type Routes} from '../route';
import type {ApiAccount} from '../state';
import {
  countNewRemaining,
  createAttempt,
  findAttempt,
  openCard,
  requireQuestion,
} from './answers';
import {DAILY_LIMIT, getServerTime} from './state';

export const playRoutes: Routes = {
  // The cursor is the index of the first question that the chain has not issued.
  'GET /feed': ({account, query}) => {
    const {play} = account;
    const count = Number(query.count ?? 10);
    const allCards = play.questions.map(({card}) => card);
    const cards = allCards
      .slice(Number(query.cursor ?? 0))
      .filter(card => !findAttempt(play, card.questionId))
      .filter(card => !query.category || card.category === query.category)
      .filter(card => !(query.newOnly === 'true' && card.isReview));
    const nextCard = cards[count];
    const dueReviews = allCards.filter(
      card => card.isReview && !findAttempt(play, card.questionId),
    );
    return {
      ...getAllowance(account),
      cards: cards.slice(0, count),
      nextCursor: nextCard ? String(allCards.indexOf(nextCard)) : null,
      dailyLimit: DAILY_LIMIT,
      dueReviewCount: dueReviews.length,
      serverTime: getServerTime(play).toISOString(),
    };
  },

  'POST /questions/{questionId}/open': ({account, path, body}) => {
    const {card} = requireQuestion(account.play, path.questionId);
    openCard(account, card, body.openedAt);
    return getAllowance(account);
  },

  'POST /attempts': ({account, body}) => createAttempt(account, body),

  'POST /reviews/{questionId}': ({account, path, body}) => {
    const attempt = findAttempt(account.play, path.questionId);
    if (!attempt || attempt.clientId !== body.attemptClientId) {
      throw new Refusal('stale_grade');
    }
    attempt.grade = body.grade;
    const now = getServerTime(account.play);
    const intervalDays = attempt.result.intervalDays[body.grade];
    return {
      due: now.add(intervalDays, 'day').toISOString(),
      stability: intervalDays,
      difficulty: 5,
      reps: attempt.card.reps + 1,
      lapses: 0,
      state: 'review',
      lastReview: now.toISOString(),
    };
  },

  'POST /questions/{questionId}/reports': ({account, path, body}) => {
    const {reportsByQuestionId} = account.play;
    if (reportsByQuestionId.has(path.questionId)) {
      throw new Refusal('already_reported');
    }
    reportsByQuestionId.set(path.questionId, body);
  },

  'GET /recap': ({account: {play}}) => ({
    attempts: play.attempts
      .filter(({answeredAt}) => getServerTime(play).isSame(answeredAt, 'day'))
      .filter(({card}) => !card.isReview)
      .slice(-DAILY_LIMIT)
      .map(({card: {questionId, category, topic, artKey}, result}) => ({
        questionId,
        category,
        topic,
        artKey,
        correct: result.correct,
        delta: result.delta,
      })),
  }),
};

function getAllowance(account: ApiAccount): OpenResult {
  const now = getServerTime(account.play);
  return {
    newRemainingCount: countNewRemaining(account, now),
    resetsAt: now.add(1, 'day').startOf('day').toISOString(),
  };
}
