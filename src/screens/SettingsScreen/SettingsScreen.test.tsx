import {screen, userEvent} from '@testing-library/react-native';

import {
  createTestEnvironment,
  fillField,
  pressControl,
} from '../../../dev/testing';
import {renderSettings} from '../../../dev/testing/settings';

it('shows a new display name after it is saved', async () => {
  await renderSettings();

  await pressControl('Display name, maya_k');
  await fillField('Display name', 'maya_r');
  await pressControl('Save');

  expect(screen.getByLabelText('Display name, maya_r')).toBeOnTheScreen();
});

it.each([
  [{}, 'Free plan'],
  [{isMember: true, memberNumber: 7}, 'Active'],
  [{memberNumber: 7}, 'Ended'],
])('shows the membership of %j as %s', async (user, expectedStatus) => {
  await renderSettings(createTestEnvironment({user}));

  expect(
    screen.getByRole('button', {name: `Membership, ${expectedStatus}`}),
  ).toBeOnTheScreen();
});

it('opens Membership', async () => {
  await renderSettings();

  await pressControl('Membership, Free plan');

  expect(screen.getByText('Play past the limit')).toBeOnTheScreen();
});

it('cancels the reminder on sign-out', async () => {
  const environment = createTestEnvironment({user: {reminderTime: '19:30'}});
  environment.services.push.permission = 'granted';
  await renderSettings(environment);

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(environment.services.push.scheduledReminder).toBeNull();
});

it('opens the privacy policy', async () => {
  const {services} = await renderSettings();

  await userEvent.press(screen.getByRole('link', {name: 'Privacy'}));

  expect(services.links.openedUrls).toEqual([services.config.privacyUrl]);
});

it('opens the full text of a license', async () => {
  await renderSettings();

  await userEvent.press(screen.getByRole('link', {name: 'Licenses'}));
  await pressControl('Figtree');

  expect(screen.getByText(/The Figtree Project Authors/)).toBeOnTheScreen();
});
