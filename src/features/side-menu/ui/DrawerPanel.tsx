import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import {defineStyles} from '../../../shared/theme';

interface DrawerPanelProps {
  width: number;
  progress: SharedValue<number>;
  onDismiss: () => void;
  children: ReactNode;
}

export function DrawerPanel({
  width,
  progress,
  onDismiss,
  children,
}: DrawerPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isMotionReduced = useReducedMotion();
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const panelStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? {opacity: progress.get()}
      : {transform: [{translateX: (progress.get() - 1) * width}]},
  );
  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        {/* A screen reader taps the button's center, which the panel must not cover. */}
        <Pressable
          role="button"
          aria-label={t('sideMenu.close')}
          onPress={onDismiss}
          style={[styles.scrimButton, {marginLeft: width}]}
        />
      </Animated.View>
      <Animated.View style={[styles.panel, {width}, panelStyle]}>
        {children}
      </Animated.View>
    </>
  );
}

const useStyleSheet = defineStyles(({colors, radii, shadows}) => ({
  scrim: {backgroundColor: colors.scrim},
  scrimButton: {flex: 1},
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.drawer,
  },
}));
