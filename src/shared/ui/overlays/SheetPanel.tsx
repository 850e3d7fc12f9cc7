import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, ScrollView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineStyles, spacing, useHasLargeText} from '../../theme';
import {Text} from '../content/Text';
import {useIsKeyboardVisible} from '../forms/useIsKeyboardVisible';
import {useSheetMotion} from './useSheetMotion';

export interface SheetContent {
  title?: string;
  /** Buttons, pinned below the scrolling content. */
  footer?: ReactNode;
  /** "narrow" suits list rows and grids, which have padding of their own. */
  gutter?: 'regular' | 'narrow';
  children: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  isVisible: boolean;
  onDismiss: () => void;
  onHidden: () => void;
}

export function SheetPanel({
  title,
  footer,
  gutter = 'regular',
  children,
  ...motionOptions
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const {dragGesture, scrimStyle, sheetStyle, handleSheetLayout} =
    useSheetMotion(motionOptions);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Content that fits leaves vertical drags to the sheet.
  const isScrollable = contentHeight > viewportHeight + 1;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={() => motionOptions.onDismiss()}
          style={styles.scrim}
        />
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          onLayout={handleSheetLayout}
          style={[
            styles.sheet,
            {paddingBottom: Math.max(bottomInset, spacing.md)},
            sheetStyle,
          ]}>
          <View style={styles.handle} />
          {title ? (
            <Text
              role="heading"
              variant={hasLargeText ? 'title' : 'heading'}
              style={styles.title}>
              {title}
            </Text>
          ) : null}
          <ScrollView
            scrollEnabled={isScrollable}
            keyboardShouldPersistTaps="handled"
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerStyle={[styles.content, styles[gutter]]}>
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, isScrollable && styles.dividedFooter]}>
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const useStyleSheet = defineStyles(
  ({colors, formGutter, isCompact, radii, shadows}) => ({
    container: {flex: 1, justifyContent: 'flex-end'},
    scrim: {flex: 1, backgroundColor: colors.scrim},
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      marginBottom: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    title: {
      paddingHorizontal: formGutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    content: {paddingVertical: spacing.xs},
    regular: {paddingHorizontal: formGutter},
    narrow: {paddingHorizontal: isCompact ? spacing.sm : spacing.md},
    footer: {
      gap: isCompact ? spacing.sm : spacing.md,
      paddingHorizontal: formGutter,
      paddingTop: isCompact ? spacing.sm : spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.transparent,
    },
    dividedFooter: {borderTopColor: colors.border},
  }),
);
