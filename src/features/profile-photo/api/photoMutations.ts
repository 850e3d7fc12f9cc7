import type {UseMutationResult} from '@tanstack/react-query';

import {useUserMutation} from '../../../entities/user';
import {ApiError, type User} from '../../../shared/api';
import type {PickedImage} from '../../../shared/services';

export const MAX_PHOTO_MEGABYTES = 5;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** Refuses an oversized image as the server would, without sending it. */
export function useUploadPhoto(): UseMutationResult<User, Error, PickedImage> {
  return useUserMutation(async (api, {content, mediaType}) => {
    if (content.size > MAX_PHOTO_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `photo has size=${content.size}; the limit is ${MAX_PHOTO_BYTES} bytes`,
      );
    }
    return api.PUT('/me/photo', {
      headers: {'Content-Type': mediaType},
      // The generated type of a binary body is string, so the serializer supplies the Blob.
      body: '',
      bodySerializer: () => content,
    });
  });
}

export function useDeletePhoto(): UseMutationResult<User, Error, void> {
  return useUserMutation(api => api.DELETE('/me/photo'));
}
