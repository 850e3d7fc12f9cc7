import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles} from '../../theme';
import {Text} from '../content/Text';
import {ProgressRing} from '../graphics/ProgressRing';
import {Avatar, type AvatarProps} from './Avatar';

interface LevelRingProps extends Omit<AvatarProps, 'style'> {
  level: number;
  /** Progress toward the next level, from 0 to 1. */
  progress: number;
}

/** An avatar inside its level progress, for use on a stage. */
export function LevelRing({
  level,
  progress,
  size,
  ...avatarProps
}: LevelRingProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.level', {level})}
      style={{width: size}}>
      <ProgressRing
        size={size}
        strokeWidth={5}
        progress={progress}
        color="stageAccent"
        trackColor="stageTrack">
        <Avatar size={size - 18} {...avatarProps} />
      </ProgressRing>
      <View style={styles.badge}>
        <Text
          variant="label"
          font="displayExtraBold"
          color="stage"
          allowFontScaling={false}>
          {level}
        </Text>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, shadows}) => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
    boxShadow: shadows.badge,
  },
}));
