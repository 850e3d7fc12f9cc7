import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStartSession} from '../../../entities/session';
import {readData, useApi} from '../../../shared/api';
import type {AppleSignIn} from '../../../shared/services';
import {sendWithTimezone} from '../../../shared/time';

/** The mutation's variable is the e-mail address. */
export function useSendEmailCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.POST('/auth/email/start', {body: {email}}),
  });
}

/** The mutation's variable is the code. Success starts the session. */
export function useVerifyEmailCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const api = useApi();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const response = sendWithTimezone(timezone =>
        api.POST('/auth/email/verify', {body: {email, code, timezone}}),
      );
      await startSession(await readData(response));
    },
  });
}

/** Succeeds without a session when the user cancels Apple's dialog. */
export function useSignInWithApple(): UseMutationResult<
  void,
  Error,
  AppleSignIn
> {
  const api = useApi();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (appleSignIn: AppleSignIn) => {
      const credential = await appleSignIn.requestCredential();
      if (credential) {
        const response = sendWithTimezone(timezone =>
          api.POST('/auth/apple', {body: {...credential, timezone}}),
        );
        await startSession(await readData(response));
      }
    },
  });
}
