import {screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../../../../dev/testing';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {Button} from '../controls/Button';
import {useSnackbar} from './Snackbar';

function SaveButton() {
  const showSnackbar = useSnackbar();
  return <Button label="Save" onPress={() => showSnackbar('Saved')} />;
}

it('hides a message after a few seconds', async () => {
  renderComponent(<SaveButton />);
  await pressControl('Save');
  const message = screen.getByText('Saved');

  await advanceTime(5000);

  expect(message).not.toBeOnTheScreen();
});

it('gives a second message its full duration', async () => {
  renderComponent(<SaveButton />);
  await pressControl('Save');
  await advanceTime(3000);

  await pressControl('Save');
  await advanceTime(3000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
