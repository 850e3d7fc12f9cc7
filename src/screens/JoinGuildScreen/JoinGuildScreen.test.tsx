import {screen} from '@testing-library/react-native';

import {removeGuildMember} from '../../../dev/api/guilds';
import {createMathematicsGuild} from '../../../dev/samples/guilds';
import {addSampleProfile} from '../../../dev/samples/profile';
import {createRootState, fillField, pressControl} from '../../../dev/testing';
import {createGuildDetailState} from '../../../dev/testing/guildNavigationStates';
import {
  changeServer,
  createGuildEnvironment,
  renderGuild,
} from '../../../dev/testing/guilds';

async function enterCode(text: string) {
  const environment = await renderGuild(
    createGuildEnvironment(createMathematicsGuild({tomasz: 1300})),
    createRootState({name: 'JoinGuild'}),
  );
  await fillField('Guild code', text);
  return environment;
}

it.each(['k7q-m4x', 'witmark://join/K7QM4X'])(
  'joins and opens the guild from "%s"',
  async text => {
    await enterCode(text);

    await pressControl('Join guild');

    expect(
      screen.getByRole('heading', {name: 'Tuesday Quiz Club'}),
    ).toBeOnTheScreen();
  },
);

it('opens the guild on the user’s strongest category', async () => {
  const environment = createGuildEnvironment();
  addSampleProfile(environment);
  await renderGuild(
    environment,
    createRootState({name: 'JoinGuild', params: {code: 'K7QM4X'}}),
  );

  await pressControl('Join guild');

  expect(screen.getByRole('tab', {name: 'Technology'})).toBeSelected();
});

it('cannot send an incomplete code', async () => {
  await enterCode('K7QM4');

  expect(screen.getByRole('button', {name: 'Join guild'})).toBeDisabled();
});

it.each([
  ['guild_code_not_found', 'No guild with that code'],
  ['guild_full', 'That guild is full'],
  ['guild_limit_reached', 'You’re in 20 guilds already'],
  ['rate_limited', 'Too many wrong codes'],
  ['service_unavailable', 'Something went wrong'],
] as const)('explains the refusal %s', async (code, expectedTitle) => {
  const {api} = await enterCode('K7QM4X');
  api.refuseRoute('POST /guilds/join', code);

  await pressControl('Join guild');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('accepts another submission only after a wrong code is edited', async () => {
  await enterCode('R4TW9B');

  await pressControl('Join guild');
  expect(screen.getByRole('button', {name: 'Join guild'})).toBeDisabled();

  await fillField('Guild code', 'K7QM4X');
  expect(screen.getByRole('button', {name: 'Join guild'})).toBeEnabled();
});

it('opens the guild on a retry after a lost response', async () => {
  const {api} = await enterCode('K7QM4X');
  api.loseNextResponse('POST /guilds/join');
  await pressControl('Join guild');

  await pressControl('Join guild');

  expect(screen.getByText(/^2 members/)).toBeOnTheScreen();
});

it('shows no earlier refusal to a user who rejoins', async () => {
  const {api, account, guild} = await renderGuild(
    createGuildEnvironment(),
    createGuildDetailState('general_knowledge'),
  );
  await changeServer(() =>
    removeGuildMember(api.state, guild, account.user.id),
  );
  await pressControl('Back to your guilds');
  await pressControl('Join with a code');
  await fillField('Guild code', guild.code);
  api.stallRoute('GET /guilds/{guildId}/leaderboard');

  await pressControl('Join guild');

  expect(screen.getByRole('heading', {name: guild.name})).toBeOnTheScreen();
});
