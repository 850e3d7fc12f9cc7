export {usePhotoUri} from './api/photoQueries';
export {
  invalidateCurrentUser,
  useCurrentUser,
  useCurrentUserQuery,
  useSetDisplayName,
  useUpdateUser,
  useUserMutation,
} from './api/userQueries';
export {useTimezoneSync} from './model/useTimezoneSync';
