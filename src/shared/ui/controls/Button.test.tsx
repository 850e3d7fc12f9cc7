import {pressButton} from '../../../../dev/testing/interactions';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {Button} from './Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{isLoading: true}, {isDisabled: true}])(
  'ignores a press with %j',
  async props => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  },
);
