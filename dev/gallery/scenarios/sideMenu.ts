import {sampleLevel} from '../../samples/ratings';
import {createProfileTabState} from '../../testing/navigationStates';
import {
  type AppScenario,
  goOffline,
  type Scenario,
  type Step,
} from '../scenario';
import {answerSteps, waitForCard} from './profile/answerSteps';
import {createProfileScenario} from './profile/createProfileScenario';

const openMenu: Step = {action: 'press', name: 'Open menu'};

const sampleScenarios: AppScenario[] = [
  {
    name: 'menu/member',
    user: {isMember: true, memberNumber: 1042},
    steps: [openMenu],
  },
  {
    name: 'menu/lapsed-longest',
    user: {
      displayName: 'maya_krishnamurthy88',
      memberNumber: 1234567,
      level: 99,
      answersToNextLevel: null,
    },
    steps: [openMenu],
  },
  {
    name: 'menu/sign-out',
    steps: [openMenu, {action: 'press', name: 'Sign out'}],
  },
];

export const scenarios: Scenario[] = [
  ...sampleScenarios.map(createProfileScenario),
  {
    name: 'menu/sign-out-pending',
    user: sampleLevel,
    steps: [
      waitForCard,
      goOffline,
      ...answerSteps,
      openMenu,
      {action: 'press', name: 'Sign out'},
    ],
  },
  {
    name: 'menu/fresh',
    initialNavigationState: createProfileTabState(),
    steps: [openMenu],
  },
];
