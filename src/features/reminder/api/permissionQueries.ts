import {useQuery, useQueryClient} from '@tanstack/react-query';

import {type PushPermission, useServices} from '../../../shared/services';

const PERMISSION_KEY = ['pushPermission'];

/** Undefined until the first read. */
export function usePushPermission(): PushPermission | undefined {
  const {push} = useServices();
  const {data: permission} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    // The user can change it in the system settings, so each foreground reads it again.
    staleTime: 0,
  });
  return permission;
}

/** Returns the function that shows the system's prompt, if the user has not answered it. */
export function useRequestPushPermission(): () => Promise<PushPermission> {
  const {push} = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await push.requestPermission();
    // On Android, closing the prompt is a foreground event, whose read may be older.
    await queryClient.cancelQueries({queryKey: PERMISSION_KEY});
    queryClient.setQueryData(PERMISSION_KEY, permission);
    return permission;
  };
}
