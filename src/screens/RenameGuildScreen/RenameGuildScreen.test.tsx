import {screen} from '@testing-library/react-native';

import {fillField, pressControl} from '../../../dev/testing';
import {renderGuild, renderGuildScreen} from '../../../dev/testing/guilds';

it('starts with the current name, which cannot be saved', async () => {
  await renderGuildScreen('RenameGuild');

  expect(screen.getByLabelText('Guild name')).toHaveDisplayValue(
    'Tuesday Quiz Club',
  );
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('shows the new name on the guild and in the list', async () => {
  await renderGuild();
  await pressControl('Guild options');
  await pressControl('Rename');
  await fillField('Guild name', ' Friday Quiz Club ');

  await pressControl('Save');
  expect(
    screen.getByRole('heading', {name: 'Friday Quiz Club'}),
  ).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByLabelText(/^Friday Quiz Club\./)).toBeOnTheScreen();
});

it.each([
  ['invalid_name', 'That name can’t be used'],
  ['guild_owner_required', 'Only the owner can do that'],
] as const)('explains the refusal %s', async (code, expectedTitle) => {
  const {api} = await renderGuildScreen('RenameGuild');
  api.refuseRoute('PATCH /guilds/{guildId}', code);
  await fillField('Guild name', 'Friday Quiz Club');

  await pressControl('Save');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('confirms a rename whose response was lost', async () => {
  const {api} = await renderGuildScreen('RenameGuild');
  api.loseNextResponse('PATCH /guilds/{guildId}');
  await fillField('Guild name', 'Friday Quiz Club');

  await pressControl('Save');

  expect(screen.getByText('Guild renamed')).toBeOnTheScreen();
});
