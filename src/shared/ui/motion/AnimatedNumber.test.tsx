import {render, screen} from '@testing-library/react-native';

import {advanceTime} from '../../../../dev/testing';
import {motion} from '../../theme';
import {AnimatedNumber} from './AnimatedNumber';

it('gives screen readers the final value while it shows the initial one', () => {
  render(<AnimatedNumber initialValue={1248} value={1262} />);

  expect(screen.getByLabelText('1,262')).toHaveTextContent('1,248');
});

it('ends on a value that changed during the count', async () => {
  render(<AnimatedNumber initialValue={1248} value={1262} />);
  await advanceTime(motion.durations.count / 2);

  screen.rerender(<AnimatedNumber initialValue={1248} value={1200} />);
  await advanceTime(2 * motion.durations.count);

  expect(screen.getByText('1,200')).toBeOnTheScreen();
});
