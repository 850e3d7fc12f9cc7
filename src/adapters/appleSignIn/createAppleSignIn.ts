import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleCredential, AppleSignIn} from '../../shared/services';
import {AppleSignInButton} from './AppleSignInButton';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce, sends Apple its hash and returns it raw.
    const {identityToken, nonce, authorizationCode} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken) {
      throw new Error('appleAuth.performRequest returned no identityToken');
    }
    return {
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

/** Returns null on Android, which lacks the native module. */
export function createAppleSignIn(): AppleSignIn | null {
  return appleAuth.isSupported
    ? {Button: AppleSignInButton, requestCredential}
    : null;
}
