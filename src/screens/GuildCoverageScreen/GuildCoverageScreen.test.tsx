import {screen} from '@testing-library/react-native';

import {setRating} from '../../../dev/samples/guildChanges';
import {
  createMathematicsGuild,
  longestGuild,
} from '../../../dev/samples/guilds';
import {pressControl} from '../../../dev/testing';
import {changeServer, renderGuildScreen} from '../../../dev/testing/guilds';

function renderCoverage(
  sample = createMathematicsGuild({tomasz: 1300, maya_k: 1400}),
) {
  return renderGuildScreen('GuildCoverage', sample);
}

it('summarizes the coverage and the user’s part in it', async () => {
  await renderCoverage();

  expect(
    screen.getByLabelText(
      '1 of 22 subjects covered. 21 gaps to fill. You lead in 1 subject.',
    ),
  ).toBeOnTheScreen();
});

it('opens the leaderboard of a covered category', async () => {
  await renderCoverage();

  await pressControl('Mathematics. maya_k. 1,400');

  expect(screen.getByRole('tab', {name: 'Mathematics'})).toBeSelected();
});

it('opens the feed on an uncovered category', async () => {
  const {api} = await renderCoverage();

  await pressControl('Play Music');

  expect(api.listRequests('GET /feed').at(-1)?.query.category).toBe('music');
});

it('fills a gap when a guild member answers', async () => {
  const environment = await renderCoverage();

  await changeServer(() => setRating(environment, 'tomasz', 1220, 'music'));

  expect(screen.getByLabelText('Music. tomasz. 1,220')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Play Music')).toBeNull();
});

it('lists no gaps when every category is covered', async () => {
  await renderCoverage(longestGuild);

  expect(screen.getByText('Every subject is covered')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody covers these')).toBeNull();
});
