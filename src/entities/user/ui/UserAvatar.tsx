import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Avatar} from '../../../shared/ui';
import {usePhotoUri} from '../api/photoQueries';

interface UserAvatarProps {
  userId: string;
  displayName: string | null;
  photoId: string | null;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** Any user's photo, or their initial while there is none. */
export function UserAvatar({
  userId,
  displayName,
  photoId,
  ...avatarProps
}: UserAvatarProps): ReactElement {
  return (
    <Avatar
      id={userId}
      name={displayName ?? ''}
      imageUri={usePhotoUri(userId, photoId)}
      {...avatarProps}
    />
  );
}
