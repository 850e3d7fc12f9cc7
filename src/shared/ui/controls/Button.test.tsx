import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../dev/testing';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {fixedColors} from '../../theme';
import {Button} from './Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} />);

  await pressControl('Save');

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{isLoading: true}, {isDisabled: true}])(
  'ignores a press with %j',
  async props => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await pressControl('Save');

    expect(onPress).not.toHaveBeenCalled();
  },
);

it.each(['ghostOnStage', 'ghostGold'] as const)(
  'gives a disabled %s button a stage color',
  kind => {
    renderComponent(
      <Button label="Save" kind={kind} isDisabled onPress={jest.fn()} />,
    );

    expect(screen.getByText('Save')).toHaveStyle({
      color: fixedColors.onStageSecondary,
    });
  },
);
