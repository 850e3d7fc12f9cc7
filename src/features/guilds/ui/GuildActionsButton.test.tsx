import {screen} from '@testing-library/react-native';

import {createMathematicsGuild} from '../../../../dev/samples/guilds';
import {pressControl} from '../../../../dev/testing';
import {
  createGuildEnvironment,
  renderGuild,
} from '../../../../dev/testing/guilds';

const ownedGuild = createMathematicsGuild({
  maya_k: null,
  tomasz: null,
  hana: 1900,
});
const joinedGuild = createMathematicsGuild({tomasz: null, maya_k: null});

async function openActions(sample = ownedGuild) {
  const environment = await renderGuild(createGuildEnvironment(sample));
  await pressControl('Guild options');
  return environment;
}

function listOwnerActions() {
  return screen.queryAllByRole('button', {
    name: /^(Rename|Regenerate code|Remove a member)$/,
  });
}

it('offers the three owner actions to the owner', async () => {
  await openActions();

  expect(listOwnerActions()).toHaveLength(3);
});

it('names the owner to others', async () => {
  await openActions(joinedGuild);

  expect(screen.getByText('Owned by tomasz')).toBeOnTheScreen();
});

it('offers no owner action to others', async () => {
  await openActions(joinedGuild);

  expect(listOwnerActions()).toHaveLength(0);
});

it('keeps the code when the regeneration is cancelled', async () => {
  const {guild} = await openActions();

  await pressControl('Regenerate code');
  await pressControl('Cancel');

  expect(guild.code).toBe('K7QM4X');
});

it('shows the new code after a regeneration', async () => {
  await openActions();

  await pressControl('Regenerate code');
  await pressControl('Make a new code');

  expect(screen.getByLabelText('Guild code: K 7 Q M 4 Y')).toBeOnTheScreen();
});

it('names the successor before the owner leaves', async () => {
  await openActions();

  await pressControl('Leave guild');

  expect(screen.getByText(/^tomasz becomes the owner\./)).toBeOnTheScreen();
});

it('warns the last guild member that leaving deletes the guild', async () => {
  await openActions(createMathematicsGuild({maya_k: null}));

  await pressControl('Leave guild');

  expect(
    screen.getByRole('button', {name: 'Leave and delete'}),
  ).toBeOnTheScreen();
});

it('returns to a list without the guild after leaving', async () => {
  await openActions(joinedGuild);

  await pressControl('Leave guild');
  await pressControl('Leave');

  expect(screen.getByText('No guilds yet')).toBeOnTheScreen();
});

it('shows a failure to leave in the confirmation', async () => {
  const {api} = await openActions(joinedGuild);
  api.refuseRoute('POST /guilds/{guildId}/leave', 'internal_error');

  await pressControl('Leave guild');
  await pressControl('Leave');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('closes when an action opens another screen', async () => {
  await openActions();

  await pressControl('Remove a member');

  expect(screen.getByRole('button', {name: 'Remove tomasz'})).toBeOnTheScreen();
});
