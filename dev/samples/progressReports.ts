import type {
  ProgressPeriod,
  ProgressReport,
  TopicAccuracy,
} from '../../src/shared/api';

function createPeriod(
  correct: number,
  answered: number,
  performanceRating: number,
): ProgressPeriod {
  return {
    correct,
    answered,
    performanceRating,
    neededAnswerCount: Math.max(0, 15 - answered),
  };
}

export const improvedReport: ProgressReport = {
  verdict: 'improved',
  before: createPeriod(13, 28, 1148),
  after: createPeriod(23, 31, 1462),
  change: {estimate: 314, lowerBound: 96, upperBound: 540},
};

export const unchangedReport: ProgressReport = {
  verdict: 'no_clear_change',
  before: createPeriod(13, 28, 1148),
  after: createPeriod(17, 31, 1212),
  change: {estimate: 64, lowerBound: -152, upperBound: 284},
};

export const droppedReport: ProgressReport = {
  verdict: 'dropped',
  before: createPeriod(21, 28, 1436),
  after: createPeriod(12, 31, 1164),
  change: {estimate: -272, lowerBound: -528, upperBound: -24},
};

export function createEarlyReport(
  answeredBefore: number,
  answeredAfter: number,
): ProgressReport {
  return {
    verdict: 'too_early',
    before: createPeriod(Math.floor(answeredBefore / 2), answeredBefore, 1200),
    after: createPeriod(Math.floor(answeredAfter / 2), answeredAfter, 1200),
    change: null,
  };
}

export const medicineTopics: TopicAccuracy[] = [
  {
    topic: 'Drugs and Treatments',
    artKey: 'drugs-and-treatments',
    correct: 4,
    answered: 12,
  },
  {topic: 'Physiology', artKey: 'physiology', correct: 6, answered: 11},
  {topic: 'Diseases', artKey: 'diseases', correct: 9, answered: 14},
  {topic: 'Public Health', artKey: 'public-health', correct: 7, answered: 10},
  {topic: 'Anatomy', artKey: 'anatomy', correct: 10, answered: 12},
];
