import {screen} from '@testing-library/react-native';

import {addSampleProfile} from '../../../dev/samples/profile';
import {
  createProfileTabState,
  createTestEnvironment,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import type {User} from '../../shared/api';

async function openMenu(user: Partial<User> = {}) {
  const environment = createTestEnvironment({user});
  addSampleProfile(environment);
  await renderApp(environment, createProfileTabState());
  await pressControl('Open menu');
}

it('shows the name and the level', async () => {
  await openMenu();

  expect(screen.getByText('maya_k')).toBeOnTheScreen();
  expect(screen.getByText('Level 35')).toBeOnTheScreen();
});

it('shows a free player no member number', async () => {
  await openMenu();

  expect(screen.getByText('Remove the daily limit')).toBeOnTheScreen();
  expect(screen.queryByText(/Member #/)).toBeNull();
});

it.each([
  [true, 'Active · no daily limit'],
  [false, 'Ended · your number is kept'],
])(
  'shows the member number with isMember=%s',
  async (isMember, expectedStatus) => {
    await openMenu({isMember, memberNumber: 1042});

    expect(screen.getByText('Member #1,042')).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  },
);

it('lists the three strongest subjects in order', async () => {
  await openMenu();

  const tiles = await screen.findAllByLabelText(/answered$/);

  expect(tiles.map(tile => tile.props['aria-label'])).toEqual([
    'Technology. 1,846. Expert. 148 answered',
    'Film and TV. 1,655. Hard. 61 answered',
    'Psychology and Social Sciences. 1,602. Hard. 69 answered',
  ]);
});
