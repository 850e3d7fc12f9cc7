import dayjs from 'dayjs';

import {INITIAL_RATING} from '../../src/entities/rating';
import type {
  PastAttempt,
  RatingHistory,
  RatingPoint,
} from '../../src/shared/api';
import {
  longestCard,
  longestResult,
  sampleCard,
  sampleResult,
} from './questionCards';

type SampleQuestion = Pick<
  PastAttempt,
  'topic' | 'artKey' | 'stem' | 'options' | 'explanation'
>;

/** The correct option of every sample question. */
const CORRECT_INDEX = 1;

const historyQuestions: SampleQuestion[] = [
  {...sampleCard, explanation: sampleResult.explanation},
  {
    topic: 'Ancient Egypt',
    artKey: 'ancient-world',
    stem: 'Which pharaoh moved Egypt’s capital to Amarna?',
    options: ['Ramesses II', 'Akhenaten', 'Thutmose III', 'Khufu'],
    explanation:
      'Akhenaten built the city for the worship of the Aten. It was abandoned soon after his death.',
  },
  {
    topic: 'Middle Ages',
    artKey: 'middle-ages',
    stem: 'In which year did Constantinople fall to the Ottomans?',
    options: ['1204', '1453', '1492', '1529'],
    explanation:
      'Mehmed II took the city in 1453, which ended the Byzantine Empire.',
  },
];

export const longestQuestion: SampleQuestion = {
  ...longestCard,
  explanation: longestResult.explanation,
};

/** A deterministic curve from the initial rating to `finalRating`, with waves on the way. */
function getSampleRating(
  attemptNumber: number,
  answered: number,
  finalRating: number,
): number {
  const ratio = attemptNumber / answered;
  const remainingCount = answered - attemptNumber;
  const wave = -90 * Math.sin(2 * Math.PI * ratio);
  const jitter =
    attemptNumber === 0
      ? 0
      : -22 * Math.sin(1.9 * remainingCount) * Math.cos(0.3 * remainingCount);
  return Math.round(
    INITIAL_RATING + ratio * (finalRating - INITIAL_RATING) + wave + jitter,
  );
}

export function createSampleHistory(
  finalRating: number,
  answered: number,
  questions = historyQuestions,
): RatingHistory {
  function createPoint(attemptNumber: number): RatingPoint {
    const rating = getSampleRating(attemptNumber, answered, finalRating);
    const reviewGain =
      Math.min(2 * (answered - 1), 300) * (attemptNumber / answered) ** 2;
    const daysAgo = Math.floor(
      (1 - attemptNumber / answered) * Math.min(1.5 * answered, 700),
    );
    return {
      attemptNumber,
      rating,
      firstAttemptRating: Math.round(rating - reviewGain),
      at: dayjs().subtract(daysAgo, 'day').toISOString(),
    };
  }

  function createAttempt(index: number): PastAttempt {
    const point = createPoint(answered - index);
    const delta = point.rating - createPoint(answered - index - 1).rating;
    return {
      ...questions[index % questions.length]!,
      clientId: `sample-attempt-${index}`,
      questionId: `sample-question-${index}`,
      chosenIndex: delta > 0 ? CORRECT_INDEX : 0,
      correctIndex: CORRECT_INDEX,
      correct: delta > 0,
      isReview: index % 4 === 3,
      delta,
      ratingAfter: point.rating,
      answeredAt: point.at,
    };
  }

  const pointCount = Math.min(answered, 200);
  return {
    points: Array.from({length: pointCount}, (_, index) =>
      createPoint(Math.round(((index + 1) * answered) / pointCount)),
    ),
    recentAttempts: Array.from({length: Math.min(answered, 20)}, (_, index) =>
      createAttempt(index),
    ),
  };
}
