import {screen} from '@testing-library/react-native';

import {
  addSampleGuild,
  createMathematicsGuild,
} from '../../../dev/samples/guilds';
import {createGuildsTabState, pressControl} from '../../../dev/testing';
import {createGuildEnvironment, renderGuild} from '../../../dev/testing/guilds';

const QUIZ_CLUB = 'Tuesday Quiz Club. 14 members. Owner. 1st in Technology';
const unratedGuild = createMathematicsGuild({tomasz: 1300, maya_k: null});

function renderList(environment = createGuildEnvironment()) {
  return renderGuild(environment, createGuildsTabState());
}

it('opens a guild on the category of the best rank', async () => {
  await renderList();

  await pressControl(QUIZ_CLUB);

  expect(screen.getByRole('tab', {name: 'Technology'})).toBeSelected();
});

it('tells an unrated user how to get a rank', async () => {
  await renderList(createGuildEnvironment(unratedGuild));

  expect(screen.getByText('Answer a question to get a rank')).toBeOnTheScreen();
});

it.each([
  ['Create a guild', 'Guild name'],
  ['Join with a code', 'Guild code'],
])('opens a form from "%s" on the empty list', async (button, fieldLabel) => {
  await renderList(
    createGuildEnvironment(createMathematicsGuild({tomasz: null})),
  );

  await pressControl(button);

  expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
});

it('explains why Create and Join are disabled at 20 guilds', async () => {
  const environment = createGuildEnvironment();
  for (let guildCount = 1; guildCount < 20; guildCount++) {
    addSampleGuild(environment, unratedGuild);
  }

  await renderList(environment);

  expect(screen.getByText('You’re in 20 guilds already')).toBeOnTheScreen();
  expect(screen.getByLabelText('Create')).toBeDisabled();
  expect(screen.getByLabelText('Join')).toBeDisabled();
});

it('loads the list on a retry', async () => {
  const environment = createGuildEnvironment();
  const restoreRoute = environment.api.refuseRoute(
    'GET /guilds',
    'internal_error',
  );
  await renderList(environment);
  restoreRoute();

  await pressControl('Retry');

  expect(screen.getByLabelText(QUIZ_CLUB)).toBeOnTheScreen();
});

it('shows the stored list after an offline start', async () => {
  const environment = await renderList();
  screen.unmount();
  environment.services.network.setOnline(false);

  await renderList(environment);

  expect(screen.getByLabelText(QUIZ_CLUB)).toBeOnTheScreen();
});

it('does not reopen a closed guild when the tab is selected again', async () => {
  await renderList();
  await pressControl(QUIZ_CLUB);
  await pressControl('Back');

  await pressControl('Feed', 'tab');
  await pressControl('Guilds', 'tab');

  expect(screen.getByLabelText(QUIZ_CLUB)).toBeOnTheScreen();
});

it('shows a change that was made while it was hidden', async () => {
  const {guild} = await renderList();
  await pressControl('Feed', 'tab');
  guild.name = 'Friday Quiz Club';

  await pressControl('Guilds', 'tab');

  expect(screen.getByText('Friday Quiz Club')).toBeOnTheScreen();
});
