import {setNewRemainingCount} from '../../api/play';
import {createRootState} from '../../testing/navigationStates';
import {type AppScenario, goOffline, type Step} from '../scenario';
import {
  setUpLastCard,
  setUpLongText,
  setUpRegularPlayer,
  setUpReviews,
  storeQueueText,
} from './feed/setUp';

const waitForCard: Step = {action: 'waitForText', text: 'Double-tap to'};
const waitForOptions: Step = {action: 'waitForText', text: /^A$/};
const swipeUp: Step = {action: 'swipe', direction: 'up'};
const openCard: Step[] = [waitForCard, {action: 'doubleTap'}, waitForOptions];

function answerCard(option: string): Step[] {
  return [...openCard, {action: 'press', name: option}];
}

function chooseSubject(name: string): Step[] {
  return [
    {action: 'press', name: 'All subjects'},
    {action: 'press', name, role: 'radio'},
  ];
}

const feedScenarios: AppScenario[] = [
  {name: 'closed', steps: [waitForCard]},
  {name: 'coaching', user: {answered: 0}, steps: [waitForCard]},
  {name: 'open', steps: openCard},
  {name: 'reveal-correct', steps: answerCard('Actium')},
  {name: 'reveal-wrong', steps: answerCard('Zama')},
  {name: 'review', setUp: setUpReviews},
  {name: 'review-member', user: {isMember: true}, setUp: setUpReviews},
  {name: 'long-closed', setUp: setUpLongText},
  {name: 'long-open', setUp: setUpLongText, steps: openCard},
  {name: 'long-reveal', setUp: setUpLongText, steps: answerCard('Strong')},
  {name: 'subject-picker', steps: [{action: 'press', name: 'All subjects'}]},
  {name: 'subject', setUp: setUpLongText, steps: chooseSubject('Psychology')},
  {name: 'subject-exhausted', steps: chooseSubject('Gaming')},
  {name: 'bank-exhausted', setUp: ({account}) => (account.play.questions = [])},
  {
    name: 'limit-reached',
    setUp: setUpLastCard,
    steps: [...answerCard('Actium'), swipeUp],
  },
  {
    name: 'limit-reached-pending',
    setUp: setUpLastCard,
    steps: [...openCard, goOffline, {action: 'press', name: 'Zama'}, swipeUp],
  },
  {
    name: 'limit-reached-offline',
    setUp: setUpLastCard,
    steps: [waitForCard, goOffline, ...answerCard('Actium'), swipeUp],
  },
  {
    name: 'caught-up',
    setUp: ({account}) => setNewRemainingCount(account.play, 0),
  },
  {name: 'pending', steps: [waitForCard, goOffline, ...answerCard('Actium')]},
  {
    name: 'offline-no-cards',
    setUp: ({account}) => account.play.questions.splice(1),
    steps: [waitForCard, goOffline, ...answerCard('Actium'), swipeUp],
  },
  {
    name: 'offline-skipped-card',
    setUp: ({account}) => account.play.questions.splice(2),
    steps: [waitForCard, goOffline, ...answerCard('Actium'), swipeUp, swipeUp],
  },
  {
    name: 'refused',
    setUp: ({api}) => api.refuseRoute('POST /attempts', 'stale_attempt'),
    steps: answerCard('Actium'),
  },
  {
    name: 'refusal-notice',
    setUp: ({api}) => api.refuseRoute('POST /attempts', 'stale_attempt'),
    steps: [
      waitForCard,
      goOffline,
      ...answerCard('Actium'),
      swipeUp,
      {action: 'run', run: ({services}) => services.network.setOnline(true)},
    ],
  },
  {
    name: 'storage-full',
    steps: [
      ...openCard,
      {action: 'run', run: ({storage}) => (storage.isFull = true)},
      {action: 'press', name: 'Actium'},
    ],
  },
  {
    name: 'queue-newer-format',
    setUp: environment => storeQueueText(environment, '{"version":2}'),
  },
  {
    name: 'queue-unreadable',
    setUp: environment => storeQueueText(environment, '{'),
  },
  {name: 'loading', setUp: ({api}) => api.stallRoute('GET /feed')},
  {
    name: 'timeout',
    setUp: ({api}) => api.stallRoute('GET /feed'),
    steps: [{action: 'waitForText', text: 'That took too long'}],
  },
  {
    name: 'error',
    setUp: ({api}) => api.refuseRoute('GET /feed', 'internal_error'),
  },
  {
    name: 'report',
    steps: [
      ...answerCard('Zama'),
      {action: 'press', name: 'Report this question'},
      {action: 'press', name: 'Unclear', role: 'radio'},
    ],
  },
  {
    name: 'promotion',
    initialNavigationState: createRootState({
      name: 'TierPromotion',
      params: {category: 'mathematics', ratingAfter: 1407, delta: 16},
    }),
  },
];

export const scenarios = feedScenarios.map(
  ({name, user, setUp, ...scenario}): AppScenario => ({
    ...scenario,
    name: `feed/${name}`,
    user: {answered: 862, ...user},
    setUp: environment => {
      setUpRegularPlayer(environment);
      setUp?.(environment);
    },
  }),
);
