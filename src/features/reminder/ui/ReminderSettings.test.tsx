import {screen, userEvent} from '@testing-library/react-native';

import {
  createTestEnvironment,
  fillField,
  flushRequests,
  pressControl,
  returnFromBackground,
  setOnline,
} from '../../../../dev/testing';
import {renderSettings} from '../../../../dev/testing/settings';
import type {PushPermission} from '../../../shared/services';

function renderReminder(
  permission: PushPermission,
  reminderTime: string | null = null,
) {
  const environment = createTestEnvironment({user: {reminderTime}});
  environment.services.push.permission = permission;
  return renderSettings(environment);
}

function getSwitch() {
  return screen.getByRole('switch', {name: 'Daily reminder'});
}

async function toggleReminder() {
  await userEvent.press(getSwitch());
  await flushRequests();
}

it('asks for permission and schedules the default time', async () => {
  const {services} = await renderReminder('undetermined');

  await toggleReminder();

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
  expect(services.push.scheduledReminder?.time).toBe('19:00');
});

it('keeps the time of another device once this one has permission', async () => {
  const {services} = await renderReminder('undetermined', '07:15');

  await toggleReminder();

  expect(services.push.scheduledReminder?.time).toBe('07:15');
});

it('saves no reminder when the user refuses the prompt', async () => {
  const {account, services} = await renderReminder('undetermined');
  services.push.promptResult = 'denied';

  await toggleReminder();

  expect(account.user.reminderTime).toBeNull();
  expect(getSwitch()).toBeDisabled();
});

it('links to the system settings while the permission is denied', async () => {
  const {services} = await renderReminder('denied');

  await pressControl('Open system settings');

  expect(services.links.systemSettingsOpenCount).toBe(1);
});

it('reads the permission again on foreground', async () => {
  const {services} = await renderReminder('denied', '07:15');

  services.push.permission = 'granted';
  await returnFromBackground();

  expect(getSwitch()).toBeChecked();
});

it('schedules a chosen time', async () => {
  const {services} = await renderReminder('granted', '19:30');

  await pressControl('Reminder time. 7:30 PM');
  await fillField('Time', '08:05');
  await pressControl('Done');

  expect(screen.getByText('8:05 AM')).toBeOnTheScreen();
  expect(services.push.scheduledReminder?.time).toBe('08:05');
});

it('cancels the reminder when switched off', async () => {
  const {services} = await renderReminder('granted', '19:30');

  await toggleReminder();

  expect(services.push.scheduledReminder).toBeNull();
});

it('keeps the time when switched off and on', async () => {
  const {account} = await renderReminder('granted', '07:15');

  await toggleReminder();
  await toggleReminder();

  expect(account.user.reminderTime).toBe('07:15');
});

it('shows a change before the server answers', async () => {
  const {api} = await renderReminder('granted');
  api.stallRoute('PATCH /me');

  await toggleReminder();

  expect(getSwitch()).toBeChecked();
});

it('reverts a change that cannot be saved', async () => {
  await setOnline(await renderReminder('granted', '19:30'), false);

  await toggleReminder();

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/reminder wasn’t changed/)).toBeOnTheScreen();
});

it('reports a schedule that the device refuses', async () => {
  const {services} = await renderReminder('granted');
  services.push.scheduleDaily = () => Promise.reject(new Error('refused'));

  await toggleReminder();

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t schedule/);
});
