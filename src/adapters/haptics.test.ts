import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['selection', 'selection'],
  ['lightImpact', 'impactLight'],
  ['mediumImpact', 'impactMedium'],
  ['heavyImpact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s as %s', (effect, expectedType) => {
  haptics.play(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
