import {categoryArtKeys} from '../../../../assets/topics';
import {categories} from '../../../../src/entities/rating';
import {createAttempt, createReview} from '../../../api/play';
import {longestCard, longestResult} from '../../../samples/questionCards';
import {
  createSampleRatings,
  createSampleStreak,
} from '../../../samples/ratings';
import type {TestEnvironment} from '../../../testing/environment';

export function setUpRegularPlayer({account}: TestEnvironment): void {
  account.ratings.categoryRatings = createSampleRatings({history: [1248, 45]});
  account.ratings.streak = createSampleStreak(false);
}

export function setUpReviews({account: {play}}: TestEnvironment): void {
  play.questions = play.questions
    .slice(3)
    .map((question, index) => (index < 3 ? createReview(question) : question));
}

export function setUpLongText({account: {play}}: TestEnvironment): void {
  const {correctIndex, explanation} = longestResult;
  play.questions.unshift({card: {...longestCard}, correctIndex, explanation});
}

/** Leaves one new question, after nine answers in nine subjects. */
export function setUpLastCard({account}: TestEnvironment): void {
  const answeredQuestions = account.play.questions.slice(-9);
  answeredQuestions.forEach(({card, correctIndex}, index) => {
    card.category = categories[(index * 5) % categories.length] ?? 'history';
    card.artKey = categoryArtKeys[card.category];
    createAttempt(account, {
      questionId: card.questionId,
      clientId: card.questionId,
      chosenIndex: index % 3 === 1 ? (correctIndex + 1) % 4 : correctIndex,
    });
  });
}

export function storeQueueText(
  {account, storage}: TestEnvironment,
  text: string,
): void {
  storage.items.set(`account/${account.user.id}/answerQueue`, text);
}
