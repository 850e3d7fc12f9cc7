import {screen} from '@testing-library/react-native';

import {advanceTime, setOnline} from '../../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  renderFeed,
} from '../../../../dev/testing/feed';
import {changeDeviceTimezone} from '../../../../dev/testing/timezone';

async function answerOffline() {
  jest.setSystemTime(new Date('2027-01-04T23:59:00Z'));
  const environment = createFeedEnvironment();
  environment.account.ratings.streak.currentDays = 4;
  await renderFeed(environment);
  await setOnline(environment, false);
  await answerCard();
  return environment;
}

it('counts an answer that is still queued', async () => {
  await answerOffline();

  expect(
    screen.getByRole('button', {name: '5-day streak. Today is done'}),
  ).toBeOnTheScreen();
});

it('counts the day once after a sync', async () => {
  await setOnline(await answerOffline(), true);

  expect(
    screen.getByRole('button', {name: '5-day streak. Today is done'}),
  ).toBeOnTheScreen();
});

it('does not count an answer that the server refuses', async () => {
  const environment = await answerOffline();
  environment.api.refuseRoute('POST /attempts', 'not_found');

  await setOnline(environment, true);

  expect(
    screen.getByRole('button', {name: /^4-day streak. One answer/}),
  ).toBeOnTheScreen();
});

it('starts an incomplete day at midnight', async () => {
  await setOnline(await answerOffline(), true);

  await advanceTime(60_000);

  expect(
    screen.getByRole('button', {name: /^5-day streak. One answer/}),
  ).toBeOnTheScreen();
});

it.each([
  ['queued', false],
  ['rated', true],
])(
  'keeps the date of a %s answer after travel eastward',
  async (_, isOnline) => {
    await setOnline(await answerOffline(), isOnline);

    changeDeviceTimezone('Asia/Tokyo');
    await advanceTime(60_000);

    expect(
      screen.getByRole('button', {name: /^5-day streak. One answer/}),
    ).toBeOnTheScreen();
  },
);
