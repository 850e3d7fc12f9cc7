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
    topic: 'Ancient World',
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
  {
    topic: 'Age of Revolutions',
    artKey: 'age-of-revolutions',
    stem: 'Which country declared independence from France in 1804?',
    options: ['Cuba', 'Haiti', 'Senegal', 'Algeria'],
    explanation:
      'Haiti’s independence followed a revolt of enslaved people that began in 1791.',
  },
  {
    topic: 'Early Modern World',
    artKey: 'early-modern-world',
    stem: 'Who founded the Mughal Empire?',
    options: ['Akbar', 'Babur', 'Timur', 'Shah Jahan'],
    explanation: 'Babur founded it after his victory at Panipat in 1526.',
  },
  {
    topic: 'Twentieth Century',
    artKey: 'twentieth-century',
    stem: 'Which city was supplied by air during a blockade in 1948?',
    options: ['Vienna', 'Berlin', 'Prague', 'Warsaw'],
    explanation:
      'Allied aircraft supplied West Berlin after the Soviet Union closed its land routes.',
  },
  {
    topic: 'Middle Ages',
    artKey: 'middle-ages',
    stem: 'Which empire did Mansa Musa rule?',
    options: ['Songhai', 'Mali', 'Ghana', 'Aksum'],
    explanation:
      'He ruled Mali, whose wealth became famous through his pilgrimage of 1324.',
  },
];

export const longestQuestion: SampleQuestion = {
  ...longestCard,
  explanation: longestResult.explanation,
};

function isReview(attemptNumber: number): boolean {
  return attemptNumber % 4 === 0;
}

/** The rating by attempt number. It steps back from `finalRating` along a sine curve. */
function listSampleRatings(finalRating: number, answered: number): number[] {
  const ratings = [finalRating];
  for (let attemptNumber = answered; attemptNumber > 1; attemptNumber--) {
    const ratio = (attemptNumber - 1) / answered;
    const curveRating =
      INITIAL_RATING +
      ratio * (finalRating - INITIAL_RATING) -
      55 * Math.sin(2 * Math.PI * ratio);
    const magnitude = (isReview(attemptNumber) ? 5 : 13) + (attemptNumber % 5);
    const ratingAfter = ratings[0]!;
    ratings.unshift(
      ratingAfter > curveRating
        ? ratingAfter - magnitude
        : ratingAfter + magnitude,
    );
  }
  return [INITIAL_RATING, ...ratings];
}

export function createSampleHistory(
  finalRating: number,
  answered: number,
  questions = historyQuestions,
): RatingHistory {
  const ratings = listSampleRatings(finalRating, answered);

  function createPoint(attemptNumber: number): RatingPoint {
    const rating = ratings[attemptNumber]!;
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
      isReview: isReview(point.attemptNumber),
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
