import {createRootState} from '../../testing/navigationStates';
import {
  goOffline,
  type AppScenario,
  type Scenario,
  type Step,
} from '../scenario';

const LONG_ADDRESS =
  'maya.krishnamurthy.quiz.account@students.university.example';

function defineSignInScenario(
  name: string,
  steps: Step[],
  setUp?: AppScenario['setUp'],
): Scenario {
  return {name: `sign-in/${name}`, isSignedIn: false, steps, setUp};
}

function defineNameScenario(name: string, steps: Step[]): Scenario {
  return {
    name: `display-name/${name}`,
    user: {displayName: null},
    setUp: ({api}) => api.state.addAccount({displayName: 'maya'}),
    steps,
  };
}

function enterAddress(text: string): Step[] {
  return [
    {action: 'press', name: 'Continue with e-mail'},
    {action: 'fill', label: 'E-mail address', text},
  ];
}

function enterName(text: string): Step {
  return {action: 'fill', label: 'Display name', text};
}

const sendCode: Step = {action: 'press', name: 'Send code'};
const enterSampleAddress = enterAddress('maya@example.com');
const enterWrongCode: Step[] = [
  ...enterSampleAddress,
  sendCode,
  {action: 'fill', label: '6-digit code', text: '482719'},
];

export const scenarios: Scenario[] = [
  defineSignInScenario('welcome', []),
  defineSignInScenario('without-apple', [], ({services}) => {
    services.appleSignIn = null;
  }),
  defineSignInScenario(
    'apple-failed',
    [{action: 'press', name: 'Sign in with Apple'}],
    ({api}) => api.refuseRoute('POST /auth/apple', 'apple_token_invalid'),
  ),
  {
    name: 'sign-in/session-expired',
    setUp: ({api}) => {
      api.state.accessTokens.clear();
      api.state.refreshTokens.clear();
    },
  },
  defineSignInScenario('email', enterSampleAddress),
  defineSignInScenario('email-malformed', [
    ...enterAddress('maya@example'),
    sendCode,
  ]),
  defineSignInScenario('email-offline', [
    ...enterSampleAddress,
    goOffline,
    sendCode,
  ]),
  defineSignInScenario('code', [...enterSampleAddress, sendCode]),
  defineSignInScenario('code-resent-longest', [
    ...enterAddress(LONG_ADDRESS),
    sendCode,
    {action: 'press', name: 'Send a new code'},
  ]),
  defineSignInScenario('code-wrong', enterWrongCode),
  defineSignInScenario('code-expired', enterWrongCode, ({api}) =>
    api.refuseRoute('POST /auth/email/verify', 'email_code_expired'),
  ),
  defineSignInScenario('code-verifying', enterWrongCode, ({api}) =>
    api.stallRoute('POST /auth/email/verify'),
  ),
  defineNameScenario('empty', []),
  defineNameScenario('taken', [
    enterName('maya'),
    {action: 'press', name: 'Continue'},
  ]),
  defineNameScenario('offline-longest', [
    enterName('maya_krishnamurthy88'),
    goOffline,
    {action: 'press', name: 'Continue'},
  ]),
  {
    name: 'display-name/discard-change',
    initialNavigationState: createRootState({name: 'EditDisplayName'}),
    steps: [enterName('maya_r'), {action: 'press', name: 'Back'}],
  },
];
