import dayjs from 'dayjs';

import {LONGEST_DISPLAY_NAME} from '../../samples/guilds';
import {createRootState} from '../../testing/navigationStates';
import {
  type AppScenario,
  goOffline,
  type Scenario,
  type Step,
} from '../scenario';

const pressBuy: Step = {action: 'press', name: 'Buy yearly'};
const pressRestore: Step = {action: 'press', name: 'Restore purchases'};

const appScenarios: AppScenario[] = [
  {name: 'membership/plans'},
  {
    name: 'membership/loading',
    setUp: ({services}) => {
      services.billing.getProducts = () => new Promise(() => undefined);
    },
  },
  {
    name: 'membership/purchasing',
    setUp: ({api}) => api.stallRoute('PUT /me/entitlement'),
    steps: [pressBuy],
  },
  {
    name: 'membership/cancelled',
    setUp: ({services}) => {
      services.billing.outcome = 'cancel';
    },
    steps: [pressBuy],
  },
  {
    name: 'membership/failed',
    setUp: ({services}) => {
      services.billing.outcome = 'fail';
    },
    steps: [pressBuy],
  },
  {
    name: 'membership/success',
    setUp: ({api}) => api.state.addAccount({memberNumber: 1041}),
    steps: [pressBuy],
  },
  {
    name: 'membership/active',
    user: {
      isMember: true,
      memberNumber: 1042,
      membershipExpiresAt: dayjs().add(8, 'month').toISOString(),
    },
  },
  {
    name: 'membership/lapsed',
    user: {
      memberNumber: 1042,
      membershipExpiresAt: dayjs().subtract(100, 'day').toISOString(),
    },
  },
  {name: 'membership/nothing-to-restore', steps: [pressRestore]},
  {
    name: 'membership/store-unavailable',
    setUp: ({services}) => {
      services.billing.outcome = 'unavailable';
    },
  },
  {
    name: 'membership/unconfirmed',
    setUp: ({api}) =>
      api.refuseRoute('PUT /me/entitlement', 'billing_unavailable'),
    steps: [pressBuy],
  },
  {
    name: 'membership/other-account',
    setUp: async ({api, services}) => {
      await services.billing.buy('monthly');
      api.refuseRoute('PUT /me/entitlement', 'receipt_in_use');
    },
  },
  {
    name: 'membership/offline',
    steps: [{action: 'waitForText', text: 'Best value'}, goOffline],
  },
  {
    name: 'membership/plans-longest',
    user: {displayName: LONGEST_DISPLAY_NAME},
    setUp: ({services}) => {
      const currencyCode = 'IDR';
      services.billing.getProducts = async () => [
        {
          id: 'monthly',
          price: 149e3,
          currencyCode,
          displayPrice: 'IDR 149,000',
        },
        {
          id: 'yearly',
          price: 12e5,
          currencyCode,
          displayPrice: 'IDR 1,200,000',
        },
      ];
    },
  },
  {
    name: 'membership/success-longest',
    user: {displayName: LONGEST_DISPLAY_NAME, memberNumber: 1234567},
    steps: [pressBuy],
  },
];

export const scenarios: Scenario[] = appScenarios.map(scenario => ({
  initialNavigationState: createRootState({name: 'Membership'}),
  ...scenario,
}));
