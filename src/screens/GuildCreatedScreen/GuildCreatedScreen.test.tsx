import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../dev/testing';
import {renderGuildScreen} from '../../../dev/testing/guilds';

it('shares the code and the link', async () => {
  const {services} = await renderGuildScreen('GuildCreated');

  await pressControl('Share code');

  expect(services.shareSheet.sharedMessages).toEqual([
    'Join my guild “Tuesday Quiz Club” on Witmark. Enter the code K7QM4X in the Guilds tab, or open witmark://join/K7QM4X',
  ]);
});

it('reports a share sheet that fails to open', async () => {
  const {services} = await renderGuildScreen('GuildCreated');
  jest
    .spyOn(services.shareSheet, 'shareText')
    .mockRejectedValue(new Error('no activity'));

  await pressControl('Share code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn’t open the share sheet/,
  );
});

it('opens the guild above the guild list', async () => {
  await renderGuildScreen('GuildCreated');

  await pressControl('Open guild');
  expect(screen.getByLabelText('Guild options')).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByText('Your guilds')).toBeOnTheScreen();
});
