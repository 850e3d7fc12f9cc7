import type {Category} from '../../../src/shared/api';
import {
  createSampleHistory,
  longestQuestion,
} from '../../samples/ratingHistory';
import {createSampleRatings} from '../../samples/ratings';
import {createProfileTabState} from '../../testing/navigationStates';
import type {AppScenario, Scenario} from '../scenario';
import {createProfileScenario} from './profile/createProfileScenario';
import {disconnectRoute} from './profile/disconnectRoute';

const HISTORY_ROUTE = 'GET /ratings/{category}/history';

function showCategory(category: Category): Omit<AppScenario, 'name'> {
  return {
    initialNavigationState: createProfileTabState({
      name: 'CategoryDetail',
      params: {category},
    }),
  };
}

function showHistory(
  category: Category,
  ...history: Parameters<typeof createSampleHistory>
): Omit<AppScenario, 'name'> {
  const [rating, answered] = history;
  return {
    ...showCategory(category),
    setUp: ({account}) => {
      account.ratings.categoryRatings = createSampleRatings({
        [category]: [rating, answered],
      });
      account.ratings.histories[category] = createSampleHistory(...history);
    },
  };
}

const usual = showCategory('history');
const longest = showHistory('psychology_and_social_sciences', 2314, 5000, [
  longestQuestion,
]);

const sampleScenarios: AppScenario[] = [
  {...usual, name: 'category/usual'},
  {
    ...usual,
    name: 'category/answers',
    steps: [
      {action: 'waitForText', text: 'Last 20 answers'},
      {action: 'scrollToEnd'},
    ],
  },
  {
    ...usual,
    name: 'category/explanation',
    steps: [{action: 'press', name: /^Wrong/}],
  },
  {...showHistory('music', 1220, 1), name: 'category/one-answer'},
  {...longest, name: 'category/longest'},
  {
    ...longest,
    name: 'category/longest-explanation',
    steps: [{action: 'press', name: /^Correct/}],
  },
  {...showCategory('lifestyle_and_culture'), name: 'category/unrated'},
  {
    ...usual,
    name: 'category/loading',
    setUp: ({api}) => api.stallRoute(HISTORY_ROUTE),
  },
  {
    ...usual,
    name: 'category/error',
    setUp: ({api}) => api.refuseRoute(HISTORY_ROUTE, 'internal_error'),
  },
  {
    ...usual,
    name: 'category/offline',
    setUp: ({api}) => disconnectRoute(api, HISTORY_ROUTE),
  },
];

export const scenarios: Scenario[] = sampleScenarios.map(createProfileScenario);
