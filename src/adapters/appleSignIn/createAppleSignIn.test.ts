import {appleAuth} from '@invertase/react-native-apple-authentication';
import {createAppleSignIn} from './createAppleSignIn';

const performRequest = jest.fn();
const response = {
  identityToken: 'token',
  nonce: 'raw-nonce',
  authorizationCode: 'code',
  user: 'subject',
};

// Only the native module is replaced, so the library validates each request.
function setNativeModule(native: object | undefined) {
  Object.assign(appleAuth, {native});
}

beforeEach(() => {
  setNativeModule({isSupported: true, performRequest});
  performRequest.mockResolvedValue(response);
});

test('is null without the native module', () => {
  setNativeModule(undefined);

  expect(createAppleSignIn()).toBeNull();
});

test('resolves the identity token, raw nonce and authorization code', async () => {
  expect(await createAppleSignIn()?.requestCredential()).toEqual({
    identityToken: 'token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
  });
});

test('requests only the e-mail address, with a nonce', async () => {
  await createAppleSignIn()?.requestCredential();

  expect(performRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonceEnabled: true,
    }),
  );
});

test('resolves null when the user cancels', async () => {
  performRequest.mockRejectedValue(
    Object.assign(new Error('cancelled'), {code: '1001'}),
  );

  expect(await createAppleSignIn()?.requestCredential()).toBeNull();
});

test('rejects with any other error', async () => {
  performRequest.mockRejectedValue(
    Object.assign(new Error('failed'), {code: '1004'}),
  );

  await expect(createAppleSignIn()?.requestCredential()).rejects.toThrow(
    'failed',
  );
});

test('rejects a response without an identity token', async () => {
  performRequest.mockResolvedValue({...response, identityToken: null});

  await expect(createAppleSignIn()?.requestCredential()).rejects.toThrow(
    'no identityToken',
  );
});
