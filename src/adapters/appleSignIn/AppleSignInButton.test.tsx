import {AppleButton} from '@invertase/react-native-apple-authentication';
import {render} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {AppleSignInButton} from './AppleSignInButton';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  AppleButton: Object.assign(jest.fn(), {
    Style: {WHITE: 'White', BLACK: 'Black'},
    Type: {SIGN_IN: 'SignIn'},
  }),
}));

test.each([
  ['Black', 'light'],
  ['White', 'dark'],
] as const)('uses the %s style in the %s scheme', (buttonStyle, scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);

  render(<AppleSignInButton onPress={jest.fn()} />);

  expect(jest.mocked(AppleButton).mock.lastCall?.[0]).toMatchObject({
    buttonStyle,
  });
});
