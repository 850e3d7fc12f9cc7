import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {describeNextLevel, UserLevelRing} from '../../../entities/user';
import type {User} from '../../../shared/api';
import {maxFontScales, spacing, useIsCompact} from '../../../shared/theme';
import {Text} from '../../../shared/ui';

export function ProfileHeading({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const detailProps = {
    variant: isCompact ? 'caption' : 'small',
    maxFontSizeMultiplier: maxFontScales.large,
  } as const;
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="onStage"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.large}>
          {user.displayName}
        </Text>
        <Text {...detailProps} color="onStageSecondary">
          <Text {...detailProps} font="bold" color="onStage">
            {t('common.level', {level: user.level})}
          </Text>
          {' · '}
          {describeNextLevel(t, user)}
        </Text>
      </View>
      <View style={styles.ring}>
        <UserLevelRing user={user} size={isCompact ? 60 : 72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', gap: spacing.xs},
  texts: {flex: 1, gap: spacing.xxs},
  ring: {marginTop: spacing.xs},
});
