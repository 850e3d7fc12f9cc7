import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import {motion, radii, useTheme} from '../../theme';
import {Sheen} from '../motion/Sheen';

/** Wraps SkeletonBlocks in one shimmer and one "Loading" accessibility element. */
export function Skeleton({
  style,
  children,
  ...viewProps
}: ViewProps): ReactElement {
  const {t} = useTranslation();
  const {gradients} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style]}
      {...viewProps}>
      {children}
      <Sheen
        gradient={gradients.shimmer}
        durationMs={motion.durations.shimmer}
        isLooping
      />
    </View>
  );
}

interface SkeletonBlockProps extends ViewProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.pill,
  style,
  ...viewProps
}: SkeletonBlockProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.border},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {overflow: 'hidden'},
});
