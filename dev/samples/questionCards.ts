import type {AnswerState} from '../../src/entities/question';
import type {AttemptResult, FeedCard} from '../../src/shared/api';

export const sampleCard: FeedCard = {
  questionId: 'sample-actium',
  category: 'history',
  topic: 'Ancient Rome',
  tier: 'medium',
  artKey: 'ancient-world',
  stem: 'At which battle did Octavian defeat Antony and Cleopatra?',
  options: ['Philippi', 'Actium', 'Pharsalus', 'Zama'],
  revision: 1,
  isReview: false,
  isOpened: false,
  reps: 0,
  lastReview: null,
};

export const sampleResult: AttemptResult = {
  correct: true,
  correctIndex: 1,
  explanation:
    'Octavian’s fleet, led by Agrippa, won off western Greece in 31 BC. Four years later the Senate named him Augustus.',
  category: 'history',
  isReview: false,
  delta: 14,
  ratingAfter: 1262,
  defaultGrade: 'good',
  intervalDays: {again: 1, hard: 2, good: 3, easy: 8},
};

/** The longest category name, with text near the bank's limits. */
export const longestCard: FeedCard = {
  ...sampleCard,
  questionId: 'sample-misinformation',
  category: 'psychology_and_social_sciences',
  topic: 'Developmental Psychology',
  tier: 'legendary',
  artKey: 'mind-and-memory',
  stem: 'In a 1974 study, people who watched a film of a car crash gave higher speed estimates when asked how fast the cars “smashed” than when asked how fast they “hit”. What did the researchers conclude?',
  options: [
    'Strong emotion narrows attention to the central details of an accident',
    'The wording of a later question can alter the memory of what was seen',
    'People recall the first and last moments of an event better than others',
    'Recall improves when it takes place in the same setting as the learning',
  ],
};

export const longestResult: AttemptResult = {
  ...sampleResult,
  category: longestCard.category,
  explanation:
    'Loftus and Palmer found that the verb changed more than the estimate. A week later, people who had been asked about “smashed” were over twice as likely to report seeing broken glass, although the film showed none. The finding shaped how the police now interview eyewitnesses.',
  ratingAfter: 2214,
  intervalDays: {again: 2, hard: 48, good: 320, easy: 900},
};

/** The revealed state for a pick. A wrong pick negates the result's delta. */
export function createRevealedAnswer(
  result: AttemptResult,
  chosenIndex: number,
): AnswerState {
  const correct = chosenIndex === result.correctIndex;
  const grade = correct ? 'good' : 'again';
  return {
    status: 'revealed',
    chosenIndex,
    grade,
    result: {
      ...result,
      correct,
      defaultGrade: grade,
      delta: correct ? result.delta : -result.delta,
    },
  };
}
