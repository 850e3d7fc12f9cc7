import dayjs from 'dayjs';

import {categories} from '../../../src/entities/rating';
import type {FeedCard} from '../../../src/shared/api';
import {sampleCard, sampleResult} from '../../samples/questionCards';

export interface PlayQuestion {
  card: FeedCard;
  correctIndex: number;
  explanation: string;
}

type QuestionFields = Partial<FeedCard> & Omit<PlayQuestion, 'card'>;

const samples: QuestionFields[] = [
  {
    correctIndex: sampleResult.correctIndex,
    explanation: sampleResult.explanation,
  },
  {
    category: 'physical_sciences',
    topic: 'Astronomy',
    artKey: 'astronomy',
    stem: 'Which planet in the Solar System has the shortest day?',
    options: ['Mercury', 'Mars', 'Jupiter', 'Neptune'],
    correctIndex: 2,
    explanation:
      'Jupiter spins once in just under 10 hours. Mercury has the shortest year, but takes about 59 Earth days to turn once.',
  },
  {
    category: 'music',
    topic: 'Jazz',
    artKey: 'jazz-and-blues',
    tier: 'hard',
    stem: 'Who plays alto saxophone on Miles Davis’s “Kind of Blue”?',
    options: [
      'Charlie Parker',
      'Paul Desmond',
      'John Coltrane',
      'Cannonball Adderley',
    ],
    correctIndex: 3,
    explanation:
      'Adderley plays alto on the 1959 album, beside John Coltrane on tenor.',
  },
  {
    category: 'life_sciences',
    topic: 'Cell Biology',
    artKey: 'cell-biology',
    tier: 'easy',
    stem: 'Which part of a cell assembles proteins?',
    options: ['Ribosome', 'Lysosome', 'Vacuole', 'Centriole'],
    correctIndex: 0,
    explanation:
      'Ribosomes read messenger RNA and join amino acids in the order that it gives.',
  },
];

function createQuestion(
  {correctIndex, explanation, ...cardFields}: QuestionFields,
  index: number,
): PlayQuestion {
  const questionId = `question-${index + 1}`;
  return {
    card: {...sampleCard, ...cardFields, questionId},
    correctIndex,
    explanation,
  };
}

/** The samples, repeated until they outlast one day's allowance. */
export function createSampleQuestions(): PlayQuestion[] {
  return [samples, samples, samples, samples].flat().map(createQuestion);
}

/** "Topic 1", "Topic 2" and so on, each with the options "Right" and "Wrong". */
export function createNumberedQuestions(count: number): PlayQuestion[] {
  return Array.from({length: count}, (_, index) =>
    createQuestion(
      {
        category: categories[index % categories.length],
        topic: `Topic ${index + 1}`,
        stem: `Stem ${index + 1}`,
        options: ['Right', 'Wrong', 'Third option', 'Fourth option'],
        correctIndex: 0,
        explanation: `Explanation ${index + 1}`,
      },
      index,
    ),
  );
}

/** The same question as a due review. */
export function createReview(question: PlayQuestion): PlayQuestion {
  const lastReview = dayjs().subtract(8, 'day').toISOString();
  return {
    ...question,
    card: {...question.card, isReview: true, reps: 1, lastReview},
  };
}
