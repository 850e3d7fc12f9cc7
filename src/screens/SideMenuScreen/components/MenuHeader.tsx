import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  countLevelAnswers,
  describeNextLevel,
  UserLevelRing,
} from '../../../entities/user';
import type {User} from '../../../shared/api';
import {defineStyles, maxFontScales, useIsCompact} from '../../../shared/theme';
import {LogoMark, MemberBadge, Stage, Text} from '../../../shared/ui';
import {LevelMeter} from './LevelMeter';

export function MenuHeader({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <Stage style={[styles.header, {paddingTop: insets.top}]}>
      <LogoMark size={190} color="white" style={styles.watermark} />
      <View style={styles.identity}>
        <UserLevelRing user={user} size={isCompact ? 64 : 84} />
        <View style={styles.names}>
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            color="onStage"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.large}>
            {user.displayName}
          </Text>
          {user.memberNumber !== null && (
            <MemberBadge
              memberNumber={user.memberNumber}
              style={styles.badge}
            />
          )}
        </View>
      </View>
      <View style={styles.level}>
        <Text
          variant="label"
          color="onStage"
          maxFontSizeMultiplier={maxFontScales.large}>
          {t('common.level', {level: user.level})}
        </Text>
        <Text
          variant="caption"
          color="onStageSecondary"
          maxFontSizeMultiplier={maxFontScales.large}>
          {describeNextLevel(t, user)}
        </Text>
      </View>
      <LevelMeter answerCount={countLevelAnswers(user)} />
    </Stage>
  );
}

const useStyleSheet = defineStyles(({formGutter, isCompact, spacing}) => ({
  header: {paddingHorizontal: formGutter, paddingBottom: formGutter},
  watermark: {
    position: 'absolute',
    top: isCompact ? 0 : 52,
    right: -24,
    opacity: 0.07,
  },
  identity: {
    flexDirection: isCompact ? 'row' : 'column',
    alignItems: isCompact ? 'center' : 'stretch',
    gap: spacing.lg,
    marginTop: isCompact ? spacing.md : spacing.xxl,
  },
  names: {flexShrink: 1, justifyContent: 'center', gap: 6},
  badge: {alignSelf: 'flex-start'},
  level: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: formGutter - spacing.xs,
    marginBottom: spacing.sm,
  },
}));
