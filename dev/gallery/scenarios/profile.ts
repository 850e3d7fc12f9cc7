import {
  createRatings,
  createSampleRatings,
  createSampleStreak,
  createUnbrokenStreak,
} from '../../samples/ratings';
import {createProfileTabState} from '../../testing/navigationStates';
import {type AppScenario, goOffline, type Scenario} from '../scenario';
import {answerSteps} from './profile/answerSteps';
import {createProfileScenario} from './profile/createProfileScenario';
import {disconnectRoute} from './profile/disconnectRoute';

const longest: Omit<AppScenario, 'name'> = {
  user: {
    displayName: 'maya_krishnamurthy88',
    level: 99,
    answered: 12862,
    answersToNextLevel: null,
  },
  setUp: ({account}) => {
    account.ratings.categoryRatings = createSampleRatings({
      physical_sciences: [2480, 10870],
      psychology_and_social_sciences: [2214, 1240],
    });
    account.ratings.streak = createUnbrokenStreak(365);
  },
};

const sampleScenarios: AppScenario[] = [
  {name: 'profile/usual'},
  {
    name: 'profile/first-day',
    user: {level: 1, answered: 6, answersToNextLevel: 19},
    setUp: ({account}) => {
      account.ratings.categoryRatings = createRatings({
        life_sciences: [1221, 1],
        physical_sciences: [1182, 1],
        history: [1239, 2],
        literature: [1178, 1],
        gaming: [1218, 1],
      });
      account.ratings.streak = createUnbrokenStreak(1);
    },
  },
  {
    name: 'profile/scrolled',
    steps: [
      {action: 'waitForText', text: '12-day streak'},
      {action: 'scrollToEnd'},
    ],
  },
  {name: 'profile/streak', steps: [{action: 'press', name: 'streak'}]},
  {
    name: 'profile/streak-today-open',
    setUp: ({account}) => (account.ratings.streak = createSampleStreak(false)),
    steps: [{action: 'press', name: 'streak'}],
  },
  {
    name: 'profile/streak-error',
    setUp: ({api}) => api.refuseRoute('GET /streak', 'internal_error'),
  },
  {name: 'profile/loading', setUp: ({api}) => api.stallRoute('GET /ratings')},
  {
    name: 'profile/error',
    setUp: ({api}) => api.refuseRoute('GET /ratings', 'internal_error'),
  },
  {
    name: 'profile/offline',
    setUp: ({api}) => disconnectRoute(api, 'GET /ratings'),
  },
  {
    name: 'profile/offline-with-data',
    steps: [
      {action: 'press', role: 'tab', name: 'Feed'},
      ...answerSteps,
      {action: 'waitForText', text: 'History, now'},
      goOffline,
      {action: 'press', role: 'tab', name: 'Profile'},
    ],
  },
  {...longest, name: 'profile/longest'},
  {
    ...longest,
    name: 'profile/longest-rows',
    steps: [{action: 'scrollToText', text: 'Psychology and'}],
  },
];

export const scenarios: Scenario[] = [
  {name: 'profile/fresh', initialNavigationState: createProfileTabState()},
  ...sampleScenarios.map(createProfileScenario),
];
