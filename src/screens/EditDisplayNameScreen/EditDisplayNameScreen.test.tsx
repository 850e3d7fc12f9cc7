import {screen} from '@testing-library/react-native';

import {
  createRootState,
  createTestEnvironment,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing';

async function editName(name: string) {
  const environment = createTestEnvironment();
  await renderApp(environment, createRootState({name: 'EditDisplayName'}));
  await screen.findByDisplayValue('maya_k');
  await fillField('Display name', name);
  return environment;
}

it('cannot save an unchanged name', async () => {
  await editName('maya_k ');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('saves a new name and closes', async () => {
  const {account} = await editName('maya_r');

  await pressControl('Save');

  expect(account.user.displayName).toBe('maya_r');
  expect(
    screen.queryByText('Change your name', {includeHiddenElements: true}),
  ).toBeNull();
});

it('keeps an unsaved name when the user declines to discard it', async () => {
  await editName('maya_r');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('maya_r');
});

it('closes without saving when the user discards the name', async () => {
  const {account} = await editName('maya_r');

  await pressControl('Back');
  await pressControl('Discard');

  expect(account.user.displayName).toBe('maya_k');
  expect(
    screen.queryByText('Change your name', {includeHiddenElements: true}),
  ).toBeNull();
});
