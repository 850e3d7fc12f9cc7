import {renderHook} from '@testing-library/react-native';

import {createTestEnvironment} from '../../../dev/testing/environment';
import {ServicesContext} from '../services';
import {useFormatTime} from './useFormatTime';

test.each([
  [false, '2027-01-08T00:00:00Z', '12:00 AM'],
  [false, '2027-01-08T19:30:00Z', '7:30 PM'],
  [true, '2027-01-08T00:00:00Z', '00:00'],
  [true, '2027-01-08T19:30:00Z', '19:30'],
])('with is24Hour=%s, %s reads "%s"', (is24Hour, time, expected) => {
  const {services} = createTestEnvironment();
  services.uses24HourClock = () => is24Hour;

  const {result} = renderHook(useFormatTime, {
    wrapper: props => <ServicesContext value={services} {...props} />,
  });

  expect(result.current(time)).toBe(expected);
});
