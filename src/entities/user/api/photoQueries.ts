import {useQuery} from '@tanstack/react-query';

import {readData, useApi} from '../../../shared/api';
import {readDataUrl} from '../../../shared/blob';

/**
 * Returns the photo as a data URL, or undefined while there is none to show.
 * The photo needs the access token, so it goes through the API client.
 */
export function usePhotoUri(
  userId: string,
  photoId: string | null | undefined,
): string | undefined {
  const api = useApi();
  const {data: photoUri} = useQuery({
    queryKey: ['photo', userId, photoId],
    queryFn: async () =>
      readDataUrl(
        await readData(
          api.GET('/users/{userId}/photo', {
            params: {path: {userId}},
            parseAs: 'blob',
          }),
        ),
      ),
    enabled: Boolean(photoId),
    // A new upload gets a new photoId.
    staleTime: Infinity,
  });
  return photoUri;
}
