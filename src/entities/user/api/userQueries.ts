import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ApiClient,
  persistedQueryOptions,
  readData,
  useApi,
  type User,
  type UserUpdateRequest,
} from '../../../shared/api';
import {addLevelAnswer} from '../model/level';

const CURRENT_USER_KEY = ['currentUser'];

export function useCurrentUserQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: CURRENT_USER_KEY,
    queryFn: () => readData(api.GET('/me')),
  });
}

/** For signed-in screens, which the app mounts only after the user has loaded. */
export function useCurrentUser(): User {
  const {data: user} = useCurrentUserQuery();
  if (user === undefined) {
    throw new Error('useCurrentUser was called before GET /me resolved');
  }
  return user;
}

export function invalidateCurrentUser(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: CURRENT_USER_KEY});
}

/** Counts a rated attempt in the cached user, without a request. */
export function countUserAttempt(queryClient: QueryClient): void {
  queryClient.setQueryData<User>(
    CURRENT_USER_KEY,
    user =>
      user && {...user, ...addLevelAnswer(user), answered: user.answered + 1},
  );
}

/** A mutation whose response is the changed user, which replaces the cached one. */
export function useUserMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<{data?: User}>,
): UseMutationResult<User, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope runs these mutations in series, so the last response is the newest.
    scope: {id: 'currentUser'},
    mutationFn: (variables: Variables) => readData(sendRequest(api, variables)),
    onSuccess: async user => {
      await queryClient.cancelQueries({queryKey: CURRENT_USER_KEY});
      queryClient.setQueryData(CURRENT_USER_KEY, user);
    },
  });
}

export function useUpdateUser(): UseMutationResult<
  User,
  Error,
  UserUpdateRequest
> {
  return useUserMutation((api, body) => api.PATCH('/me', {body}));
}

export function useSetDisplayName(): UseMutationResult<User, Error, string> {
  return useUserMutation((api, displayName) =>
    api.POST('/me/display-name', {body: {displayName}}),
  );
}
