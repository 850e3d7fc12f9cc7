import type {ReactElement} from 'react';
import {View} from 'react-native';

import {UserLevelRing} from '../../../entities/user';
import type {User} from '../../../shared/api';
import {useTheme} from '../../../shared/theme';
import {LinearFill, LogoMark, MemberBadge, Text} from '../../../shared/ui';
import {useSettingsStyles} from '../styles';

export function ProfileCard({user}: {user: User}): ReactElement {
  const {gradients} = useTheme();
  const styles = useSettingsStyles();
  return (
    <View style={styles.profileCard}>
      <LinearFill gradient={gradients.headerCard} angle={100} />
      <LogoMark size={124} style={styles.watermark} />
      <UserLevelRing user={user} size={64} />
      <View accessible style={styles.identity}>
        <Text variant="heading" color="onStage" numberOfLines={1}>
          {user.displayName}
        </Text>
        {user.email !== null && (
          <Text
            variant="small"
            color="onStageSecondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {user.email}
          </Text>
        )}
        {user.memberNumber !== null && (
          <MemberBadge
            memberNumber={user.memberNumber}
            style={styles.memberBadge}
          />
        )}
      </View>
    </View>
  );
}
