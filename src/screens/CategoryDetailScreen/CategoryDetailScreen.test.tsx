import {screen, userEvent} from '@testing-library/react-native';

import {addSampleProfile} from '../../../dev/samples/profile';
import {createSampleHistory} from '../../../dev/samples/ratingHistory';
import {
  advanceTime,
  createProfileTabState,
  createTestEnvironment,
  flushRequests,
  pressControl,
  renderApp,
  type TestEnvironment,
} from '../../../dev/testing';
import {
  type Category,
  type PastAttempt,
  REQUEST_TIMEOUT_MS,
} from '../../shared/api';

let environment: TestEnvironment;

async function renderCategory(category: Category) {
  await renderApp(
    environment,
    createProfileTabState({name: 'CategoryDetail', params: {category}}),
  );
  await screen.findByLabelText('Back');
  await flushRequests();
}

async function openLatestAttempt(fields: Partial<PastAttempt>) {
  const [attempt] =
    environment.account.ratings.histories.history!.recentAttempts;
  Object.assign(attempt!, fields);
  await renderCategory('history');
  const [row] = await screen.findAllByHintText('Shows the explanation');
  await userEvent.press(row!);
}

beforeEach(() => {
  environment = createTestEnvironment();
  addSampleProfile(environment);
});

it('shows the distance to the next tier', async () => {
  await renderCategory('history');

  expect(await screen.findByText('138 to Hard')).toBeOnTheScreen();
});

it('shows the accuracy', async () => {
  await renderCategory('history');

  expect(
    await screen.findByText('46 answered · 59% correct'),
  ).toBeOnTheScreen();
});

it('describes the graph to screen readers', async () => {
  await renderCategory('history');

  expect(
    await screen.findByLabelText(/started at 1,200 and is now 1,262/),
  ).toBeOnTheScreen();
});

it('shows and explains the first-try rating', async () => {
  await renderCategory('history');

  expect(await screen.findByText('1,172')).toBeOnTheScreen();
  expect(screen.getByText(/leaves out reviews/)).toBeOnTheScreen();
});

it('explains a provisional rating', async () => {
  environment.account.ratings.histories.arts = createSampleHistory(1082, 15);

  await renderCategory('arts');

  expect(await screen.findByText(/is provisional/)).toBeOnTheScreen();
});

it('lists the last 20 answers', async () => {
  await renderCategory('history');

  expect(await screen.findAllByHintText('Shows the explanation')).toHaveLength(
    20,
  );
});

it('opens an answer with its pick, the correct option and the explanation', async () => {
  await openLatestAttempt({chosenIndex: 3, correct: false, delta: -11});

  expect(screen.getByLabelText('Zama. Your pick')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actium. Correct answer')).toBeOnTheScreen();
  expect(screen.getByText(/led by Agrippa/)).toBeOnTheScreen();
});

it('says why the pick is missing after the options changed', async () => {
  await openLatestAttempt({chosenIndex: null});

  expect(screen.queryByText('Your pick')).toBeNull();
  expect(screen.getByText(/The options have changed/)).toBeOnTheScreen();
});

it('invites a first answer in an unrated subject', async () => {
  await renderCategory('lifestyle_and_culture');

  expect(await screen.findByText('Make your first mark')).toBeOnTheScreen();
  expect(screen.queryByText('Rating history')).toBeNull();
});

it('opens the feed filtered to the subject', async () => {
  await renderCategory('history');

  await pressControl('Play this subject');

  expect(environment.api.listRequests('GET /feed').at(-1)?.query).toMatchObject(
    {category: 'history'},
  );
});

it('opens the progress report', async () => {
  await renderCategory('history');

  await pressControl('Did studying work?');

  expect(
    await screen.findByText('When did you start studying?'),
  ).toBeOnTheScreen();
});

it('recovers from a timeout with Retry', async () => {
  const restoreRoute = environment.api.stallRoute(
    'GET /ratings/{category}/history',
  );
  await renderCategory('history');
  await advanceTime(REQUEST_TIMEOUT_MS);
  restoreRoute();

  await pressControl('Retry');

  expect(await screen.findByText('Rating history')).toBeOnTheScreen();
});
