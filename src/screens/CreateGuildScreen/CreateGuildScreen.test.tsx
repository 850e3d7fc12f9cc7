import {fireEvent, screen} from '@testing-library/react-native';

import {
  createRootState,
  createTestEnvironment,
  fillField,
  flushRequests,
  pressControl,
  renderApp,
} from '../../../dev/testing';

async function typeName(name: string) {
  const environment = createTestEnvironment();
  await renderApp(environment, createRootState({name: 'CreateGuild'}));
  await fillField('Guild name', name);
  return environment;
}

async function pressReturnKey() {
  fireEvent(screen.getByLabelText('Guild name'), 'submitEditing');
  await flushRequests();
}

it('shows the code of the created guild', async () => {
  await typeName('The Cousins');

  await pressControl('Create guild');

  expect(screen.getByLabelText('Guild code: K 7 Q M 4 X')).toBeOnTheScreen();
});

it('reports a short name only on submission', async () => {
  await typeName('Qz');
  expect(screen.queryByRole('alert')).toBeNull();

  await pressReturnKey();

  expect(screen.getByRole('alert')).toHaveTextContent(/too short/);
});

it('refuses a name of 31 characters', async () => {
  await typeName('Q'.repeat(31));

  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  expect(screen.getByRole('button', {name: 'Create guild'})).toBeDisabled();
});

it('keeps the name after a refusal', async () => {
  const {api} = await typeName('The Cousins');
  api.refuseRoute('POST /guilds', 'guild_limit_reached');

  await pressControl('Create guild');

  expect(screen.getByRole('alert')).toHaveTextContent(/20 guilds already/);
  expect(screen.getByLabelText('Guild name')).toHaveDisplayValue('The Cousins');
});

it('sends one request for two submissions', async () => {
  const {api} = await typeName('The Cousins');
  api.stallRoute('POST /guilds');

  await pressReturnKey();
  await pressReturnKey();

  expect(api.listRequests('POST /guilds')).toHaveLength(1);
});

it('retries a lost response with the same clientId', async () => {
  const {api} = await typeName('The Cousins');
  api.loseNextResponse('POST /guilds');

  await pressReturnKey();
  await pressReturnKey();

  const [first, retry] = api.listRequests('POST /guilds');
  expect(first?.body).toHaveProperty('clientId');
  expect(retry?.body).toEqual(first?.body);
});

it('asks before it discards a typed name', async () => {
  await typeName('The Cousins');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
