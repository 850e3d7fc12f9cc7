import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {UserAvatar} from '../../user';
import type {GuildMemberIdentity} from '../model/guildMemberName';

interface GuildMemberAvatarProps {
  guildMember: GuildMemberIdentity;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function GuildMemberAvatar({
  guildMember,
  ...avatarProps
}: GuildMemberAvatarProps): ReactElement {
  return (
    <UserAvatar
      userId={guildMember.userId}
      displayName={guildMember.displayName}
      photoId={guildMember.photoId ?? null}
      {...avatarProps}
    />
  );
}
