import type {ProgressReport} from '../../../src/shared/api';
import {
  createEarlyReport,
  droppedReport,
  improvedReport,
  unchangedReport,
} from '../../samples/progressReports';
import {createRootState} from '../../testing/navigationStates';
import {
  type AppScenario,
  goOffline,
  type Scenario,
  type Step,
} from '../scenario';
import {createProfileScenario} from './profile/createProfileScenario';

const REPORT_ROUTE = 'GET /ratings/{category}/progress';
const TOPICS_ROUTE = 'GET /ratings/{category}/topics';

const pickDate: Step = {action: 'press', name: 'A month ago'};

function stubReport(report: ProgressReport): AppScenario['setUp'] {
  return ({api}) => api.stubRoute(REPORT_ROUTE, report);
}

const sampleScenarios: AppScenario[] = [
  {name: 'progress/start', steps: []},
  {name: 'progress/improved'},
  {
    name: 'progress/topics',
    steps: [
      pickDate,
      {action: 'waitForText', text: 'Anatomy'},
      {action: 'scrollToEnd'},
    ],
  },
  {name: 'progress/no-clear-change', setUp: stubReport(unchangedReport)},
  {name: 'progress/dropped', setUp: stubReport(droppedReport)},
  {name: 'progress/short-after', setUp: stubReport(createEarlyReport(22, 6))},
  {name: 'progress/short-before', setUp: stubReport(createEarlyReport(4, 30))},
  {
    name: 'progress/empty',
    initialNavigationState: createRootState({
      name: 'ProgressReport',
      params: {category: 'psychology_and_social_sciences'},
    }),
  },
  {
    name: 'progress/change-date',
    steps: [pickDate, {action: 'press', name: 'Start date'}],
  },
  {
    name: 'progress/longest',
    setUp: stubReport({
      ...improvedReport,
      before: {
        answered: 100,
        correct: 38,
        performanceRating: 860,
        neededAnswerCount: 0,
      },
      after: {
        answered: 100,
        correct: 100,
        performanceRating: 2140,
        neededAnswerCount: 0,
      },
      change: {estimate: 1280, lowerBound: 1160, upperBound: 1400},
    }),
  },
  {name: 'progress/loading', setUp: ({api}) => api.stallRoute(REPORT_ROUTE)},
  {
    name: 'progress/error',
    setUp: ({api}) => api.refuseRoute(REPORT_ROUTE, 'internal_error'),
  },
  {
    name: 'progress/topics-error',
    setUp: ({api}) => api.refuseRoute(TOPICS_ROUTE, 'internal_error'),
    steps: [
      pickDate,
      {action: 'waitForText', text: 'Retry'},
      {action: 'scrollToEnd'},
    ],
  },
  {name: 'progress/offline', steps: [goOffline, pickDate]},
];

export const scenarios: Scenario[] = sampleScenarios.map(scenario =>
  createProfileScenario({
    initialNavigationState: createRootState({
      name: 'ProgressReport',
      params: {category: 'medicine_and_health'},
    }),
    steps: [pickDate],
    ...scenario,
  }),
);
