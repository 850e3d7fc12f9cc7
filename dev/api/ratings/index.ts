import type {
  Category,
  CategoryRating,
  ProgressReport,
  RatingHistory,
  Streak,
  TopicAccuracy,
} from '../../../src/shared/api';
import {categoryPalettes} from '../../../src/shared/theme';
import {toLocalDate} from '../../../src/shared/time';
import type {Routes} from '../route';

/** A category that a map omits answers as if it had no attempts. */
export interface RatingState {
  categoryRatings: CategoryRating[];
  histories: Partial<Record<Category, RatingHistory>>;
  /** A category's report is the same for every `since`. */
  reports: Partial<Record<Category, ProgressReport>>;
  topics: Partial<Record<Category, TopicAccuracy[]>>;
  streak: Streak;
}

const emptyPeriod = {
  answered: 0,
  correct: 0,
  performanceRating: null,
  neededAnswerCount: 15,
};

const emptyReport: ProgressReport = {
  verdict: 'too_early',
  before: emptyPeriod,
  after: emptyPeriod,
  change: null,
};

export function createRatingState(): RatingState {
  return {
    categoryRatings: (Object.keys(categoryPalettes) as Category[]).map(
      category => ({
        category,
        rating: null,
        firstAttemptRating: null,
        tier: null,
        answered: 0,
        correct: 0,
        isProvisional: false,
      }),
    ),
    histories: {},
    reports: {},
    topics: {},
    streak: {
      currentDays: 0,
      longestDays: 0,
      today: toLocalDate(new Date()),
      isTodayComplete: false,
      completedDates: [],
    },
  };
}

export const ratingRoutes: Routes = {
  'GET /ratings': ({account}) => ({ratings: account.ratings.categoryRatings}),

  'GET /ratings/{category}/history': ({account, path}) =>
    account.ratings.histories[path.category] ?? {
      points: [],
      recentAttempts: [],
    },

  'GET /ratings/{category}/progress': ({account, path}) =>
    account.ratings.reports[path.category] ?? emptyReport,

  'GET /ratings/{category}/topics': ({account, path}) => ({
    topics: account.ratings.topics[path.category] ?? [],
  }),

  'GET /streak': ({account}) => account.ratings.streak,
};
