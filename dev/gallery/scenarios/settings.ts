import {
  addSampleGuild,
  LONGEST_DISPLAY_NAME,
  sampleGuilds,
} from '../../samples/guilds';
import type {TestEnvironment} from '../../testing/environment';
import {createRootState} from '../../testing/navigationStates';
import {
  type AppScenario,
  goOffline,
  type Scenario,
  type Step,
} from '../scenario';
import {createProfileScenario} from './profile/createProfileScenario';

const member = {isMember: true, memberNumber: 1042};
const reminderTime = '19:30';

const pressPhoto: Step = {action: 'press', name: /^Photo/};
const pressExport: Step = {action: 'press', name: 'Export my data'};
const pressDelete: Step = {action: 'press', name: 'Delete account'};

function grantPermission({services}: TestEnvironment): void {
  services.push.permission = 'granted';
}

async function preparePickedImage({services}: TestEnvironment): Promise<void> {
  const response = await fetch('/assets/assets/topics/ancient-world.webp');
  const content = await response.blob();
  services.imagePicker.nextImage = {content, mediaType: 'image/webp'};
}

const appScenarios: AppScenario[] = [
  {name: 'settings/usual', user: {reminderTime}, setUp: grantPermission},
  {name: 'settings/end', steps: [{action: 'scrollToText', text: 'Licenses'}]},
  {
    name: 'settings/permission-denied',
    setUp: ({services}) => {
      services.push.permission = 'denied';
    },
    steps: [{action: 'scrollToText', text: 'Open system settings'}],
  },
  {
    name: 'settings/longest',
    user: {
      ...member,
      memberNumber: 1234567,
      displayName: LONGEST_DISPLAY_NAME,
      email: 'maya.krishnamurthy.1988@privaterelay.example.com',
      reminderTime: '22:45',
    },
    setUp: grantPermission,
  },
  {
    name: 'settings/offline',
    setUp: grantPermission,
    steps: [
      {action: 'waitForText', text: 'Allowed'},
      goOffline,
      {action: 'press', role: 'switch', name: 'Daily reminder'},
    ],
  },
  {
    name: 'settings/schedule-failed',
    user: {reminderTime},
    setUp: environment => {
      grantPermission(environment);
      environment.services.push.scheduleDaily = () =>
        Promise.reject(new Error('scripted scheduleDaily failure'));
    },
    steps: [{action: 'scrollToText', text: 'couldn’t schedule'}],
  },
  {
    name: 'settings/photo-saving',
    setUp: environment => {
      environment.api.stallRoute('PUT /me/photo');
      return preparePickedImage(environment);
    },
    steps: [pressPhoto],
  },
  {
    name: 'settings/photo-sheet',
    setUp: preparePickedImage,
    steps: [pressPhoto, {action: 'press', name: 'Photo, Change'}],
  },
  {
    name: 'settings/export-preparing',
    setUp: ({account}) => {
      account.files.exportOutcome = 'pending';
    },
    steps: [pressExport],
  },
  {
    name: 'settings/export-failed',
    setUp: ({api}) => api.refuseRoute('POST /me/export', 'rate_limited'),
    steps: [pressExport],
  },
  {
    name: 'settings/delete',
    setUp: environment =>
      sampleGuilds.forEach(guild => addSampleGuild(environment, guild)),
    steps: [pressDelete],
  },
  {
    name: 'settings/delete-done',
    steps: [
      pressDelete,
      {action: 'waitForText', text: 'Delete your account?'},
      pressDelete,
    ],
  },
  {name: 'settings/delete-member', user: member, steps: [pressDelete]},
  {
    name: 'settings/delete-offline',
    steps: [pressDelete, goOffline, pressDelete],
  },
  {
    name: 'settings/licenses',
    initialNavigationState: createRootState({name: 'Licenses'}),
  },
  {
    name: 'settings/licenses-text',
    initialNavigationState: createRootState({name: 'Licenses'}),
    steps: [{action: 'press', name: 'Material Design Icons'}],
  },
];

export const scenarios: Scenario[] = appScenarios.map(scenario =>
  createProfileScenario({
    initialNavigationState: createRootState({name: 'Settings'}),
    ...scenario,
  }),
);
