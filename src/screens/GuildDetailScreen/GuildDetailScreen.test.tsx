import {screen} from '@testing-library/react-native';

import {setRating} from '../../../dev/samples/guildChanges';
import {
  createFullGuild,
  createMathematicsGuild,
} from '../../../dev/samples/guilds';
import {pressControl, setOnline} from '../../../dev/testing';
import {
  changeServer,
  createGuildEnvironment,
  listEntryLabels,
  renderGuild,
} from '../../../dev/testing/guilds';

const LEADERBOARD_ROUTE = 'GET /guilds/{guildId}/leaderboard';

function renderRatings(ratings: Record<string, number | null>) {
  return renderGuild(createGuildEnvironment(createMathematicsGuild(ratings)));
}

it('counts the guild members, and those rated in the category', async () => {
  await renderGuild();

  expect(screen.getByText('14 members · 12 rated here')).toBeOnTheScreen();
});

it('describes the rank, rating, marks and movement of each entry', async () => {
  await renderGuild();

  expect(listEntryLabels()).toEqual(
    expect.arrayContaining([
      '1st. priya_n. 1,912. Member. Up 1',
      '2nd. tomasz. 1,764. Down 1',
      '5th. maya_k. You. 1,407. Member. Up 2',
      '11th. ravi. 1,164. Provisional',
    ]),
  );
});

it('marks a provisional rating with a question mark', async () => {
  await renderGuild();

  expect(screen.getByText('1,164?')).toBeOnTheScreen();
});

it('shows the leaderboard of a category from the picker', async () => {
  await renderGuild();

  await pressControl('All subjects');
  await pressControl('Sports', 'radio');

  expect(listEntryLabels()).toEqual(['1st. leo88. 1,733. Member']);
});

it.each([
  ['nobody', null],
  ['only another guild member', 1300],
])(
  'opens the feed on the category when %s is rated',
  async (_, otherRating) => {
    const {api} = await renderRatings({maya_k: null, tomasz: otherRating});

    await pressControl('Play this subject');

    expect(api.listRequests('GET /feed').at(-1)?.query.category).toBe(
      'mathematics',
    );
  },
);

it('does not ask a rated user to play', async () => {
  await renderRatings({maya_k: 1220, tomasz: null});

  expect(screen.queryByText('Play this subject')).toBeNull();
});

it('offers the code to the only guild member', async () => {
  await renderRatings({maya_k: 1220});

  expect(screen.getByRole('button', {name: 'Share code'})).toBeOnTheScreen();
});

it('renders only the first 13 of 200 entries', async () => {
  await renderGuild(createGuildEnvironment(createFullGuild(137)));

  expect(listEntryLabels()).toHaveLength(13);
});

it('pins the user’s row while it is out of view', async () => {
  await renderGuild(createGuildEnvironment(createFullGuild(137)));

  expect(screen.getByLabelText('Show your place, 137th')).toBeOnTheScreen();
});

it('loads the guild and the leaderboard on one retry', async () => {
  const environment = createGuildEnvironment();
  const restoreGuild = environment.api.refuseRoute(
    'GET /guilds/{guildId}',
    'internal_error',
  );
  const restoreLeaderboard = environment.api.refuseRoute(
    LEADERBOARD_ROUTE,
    'internal_error',
  );
  await renderGuild(environment);
  restoreGuild();
  restoreLeaderboard();

  await pressControl('Retry');

  expect(listEntryLabels()).toHaveLength(12);
  expect(screen.getByLabelText('Guild options')).toBeOnTheScreen();
});

it('keeps the leaderboard offline, with a notice', async () => {
  await setOnline(await renderRatings({maya_k: 1220}), false);

  expect(listEntryLabels()).toEqual(['1st. maya_k. You. 1,220']);
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
});

it('offers a retry after a live refetch fails', async () => {
  const environment = await renderRatings({maya_k: 1220});
  const restoreRoute = environment.api.refuseRoute(
    LEADERBOARD_ROUTE,
    'internal_error',
  );
  await changeServer(() => setRating(environment, 'maya_k', 1240));
  restoreRoute();

  await pressControl('Couldn’t update. Tap to retry.');

  expect(listEntryLabels()).toEqual(['1st. maya_k. You. 1,240']);
});
