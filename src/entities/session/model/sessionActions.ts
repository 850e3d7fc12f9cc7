import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';

import type {TokenPair} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {useAccount} from './account';
import {sessionEnded, sessionStarted} from './sessionSlice';

/** Resumes the keychain's session at launch. It needs no network. */
export function useRestoreSession(): void {
  const {tokenStorage} = useServices();
  const dispatch = useDispatch();
  useEffect(() => {
    tokenStorage
      .load()
      // An unreadable keychain entry leads to sign-in, which replaces it.
      .catch(() => null)
      .then(tokens =>
        dispatch(
          tokens
            ? sessionStarted({userId: tokens.userId})
            : sessionEnded({reason: null}),
        ),
      );
  }, [dispatch, tokenStorage]);
}

export function useStartSession(): (tokens: TokenPair) => Promise<void> {
  const {tokenStorage} = useServices();
  const dispatch = useDispatch();
  return useCallback(
    async tokens => {
      await tokenStorage.save(tokens);
      dispatch(sessionStarted({userId: tokens.userId}));
    },
    [dispatch, tokenStorage],
  );
}

/** Returns the function that signs out. The account's storage is kept. */
export function useEndSession(): () => Promise<void> {
  const {tokenManager} = useAccount();
  const dispatch = useDispatch();
  return useCallback(async () => {
    await tokenManager.revokeTokens();
    dispatch(sessionEnded({reason: null}));
  }, [dispatch, tokenManager]);
}
