import {screen, userEvent} from '@testing-library/react-native';

import {renderComponent} from '../../../../dev/testing/renderComponent';
import {Switch} from './Switch';

it.each([true, false])('reports the opposite of isOn=%s', async isOn => {
  const onChange = jest.fn();
  renderComponent(<Switch label="Reminder" isOn={isOn} onChange={onChange} />);

  await userEvent.press(
    screen.getByRole('switch', {name: 'Reminder', checked: isOn}),
  );

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
