import {screen} from '@testing-library/react-native';

import {removeGuildMember} from '../../../dev/api/guilds';
import {getGuildMember} from '../../../dev/samples/guildChanges';
import {createMathematicsGuild} from '../../../dev/samples/guilds';
import {pressControl} from '../../../dev/testing';
import {changeServer, renderGuildScreen} from '../../../dev/testing/guilds';

const REMOVAL_ROUTE = 'DELETE /guilds/{guildId}/members/{userId}';

function renderRoster(
  ratings: Record<string, number | null> = {maya_k: 1400, tomasz: null},
) {
  return renderGuildScreen('GuildRoster', createMathematicsGuild(ratings));
}

async function confirmRemoval() {
  await pressControl('Remove tomasz');
  await pressControl('Remove');
}

it('lets the owner remove everyone else', async () => {
  await renderRoster();

  expect(screen.getByLabelText('Remove tomasz')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove maya_k')).toBeNull();
});

it('lets other guild members remove nobody', async () => {
  await renderRoster({tomasz: null, maya_k: null, hana: null});

  expect(screen.getByText('hana')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Remove/)).toBeNull();
});

it('names a guild member who has no display name yet', async () => {
  await renderRoster({maya_k: null, '': null});

  expect(screen.getByText('New player')).toBeOnTheScreen();
});

it('removes nobody before the confirmation', async () => {
  const {api} = await renderRoster();

  await pressControl('Remove tomasz');

  expect(api.listRequests(REMOVAL_ROUTE)).toEqual([]);
});

it('removes a guild member after the confirmation', async () => {
  await renderRoster();

  await confirmRemoval();

  expect(screen.getByText('1 of 200')).toBeOnTheScreen();
});

it('shows a failed removal in the confirmation', async () => {
  const {api} = await renderRoster();
  api.refuseRoute(REMOVAL_ROUTE, 'guild_owner_required');

  await confirmRemoval();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Only the owner can do that/,
  );
});

it('reports no failure for a guild member who has already left', async () => {
  const {api} = await renderRoster();
  api.refuseRoute(REMOVAL_ROUTE, 'not_found');

  await confirmRemoval();

  expect(screen.getByText('tomasz was removed')).toBeOnTheScreen();
});

it('gives the successor the owner’s controls when the owner leaves', async () => {
  const {api, guild} = await renderRoster({
    tomasz: null,
    maya_k: null,
    hana: null,
  });

  await changeServer(() =>
    removeGuildMember(api.state, guild, getGuildMember(guild, 'tomasz').userId),
  );

  expect(screen.getByLabelText('Remove hana')).toBeOnTheScreen();
});

it('shows nothing of a guild that the user is not in', async () => {
  await renderRoster({tomasz: null});

  expect(screen.getByText('You’re not in this guild')).toBeOnTheScreen();
});
