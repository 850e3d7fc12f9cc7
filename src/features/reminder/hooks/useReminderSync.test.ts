import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  advanceTime,
  flushRequests,
  returnFromBackground,
  setAppState,
  setOnline,
} from '../../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  renderFeed,
} from '../../../../dev/testing/feed';

const STALE_TIME_MS = 31_000;

async function startWithReminder() {
  const environment = createFeedEnvironment({user: {reminderTime: '19:30'}});
  environment.services.push.permission = 'granted';
  await renderFeed(environment);
  return {...environment, push: environment.services.push};
}

beforeEach(() => jest.setSystemTime(dayjs().hour(9).toDate()));

it('schedules the user’s reminder on start', async () => {
  const {push} = await startWithReminder();

  expect(push.scheduledReminder).toMatchObject({
    time: '19:30',
    shouldSkipToday: false,
  });
});

it('renews the schedule once on foreground', async () => {
  const {push} = await startWithReminder();
  const scheduleDaily = jest.spyOn(push, 'scheduleDaily');

  await returnFromBackground();

  expect(scheduleDaily).toHaveBeenCalledTimes(1);
});

it('skips today after an offline answer', async () => {
  const environment = await startWithReminder();
  await setOnline(environment, false);

  await answerCard();

  expect(environment.push.scheduledReminder?.shouldSkipToday).toBe(true);
});

it('skips today after an answer on another device', async () => {
  const {account, push} = await startWithReminder();
  account.ratings.streak.isTodayComplete = true;

  await advanceTime(STALE_TIME_MS);
  await returnFromBackground();

  expect(push.scheduledReminder?.shouldSkipToday).toBe(true);
});

it('does not skip the day after an answer', async () => {
  const {push} = await startWithReminder();
  await answerCard();

  await setAppState('background');
  jest.setSystemTime(dayjs().add(1, 'day').toDate());
  await setAppState('active');
  await flushRequests();

  expect(push.scheduledReminder?.shouldSkipToday).toBe(false);
});

it('cancels the reminder when the permission is revoked', async () => {
  const {push} = await startWithReminder();

  push.permission = 'denied';
  await returnFromBackground();

  expect(push.scheduledReminder).toBeNull();
});

it('cancels the reminder when the session expires', async () => {
  const {api, push} = await startWithReminder();
  api.state.accessTokens.clear();
  api.state.refreshTokens.clear();

  await advanceTime(STALE_TIME_MS);
  await returnFromBackground();

  expect(push.scheduledReminder).toBeNull();
});

it('keeps the reminder when the React tree unmounts', async () => {
  const {push} = await startWithReminder();

  screen.unmount();
  await flushRequests();

  expect(push.scheduledReminder).not.toBeNull();
});
