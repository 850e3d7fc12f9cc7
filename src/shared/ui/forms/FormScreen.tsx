import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {defineStyles} from '../../theme';
import type {LeadingButtonProps} from '../layout/LeadingButton';
import {NavBar} from '../layout/NavBar';
import {Screen} from '../layout/Screen';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

interface FormScreenProps extends LeadingButtonProps {
  /** The main button, pinned above the keyboard. */
  action: ReactNode;
  children: ReactNode;
}

/** How far a FormIntro's art reaches into the navigation bar. */
export const NAV_BAR_OVERLAP = 24;

export function FormScreen({
  action,
  children,
  ...navBarProps
}: FormScreenProps): ReactElement {
  const styles = useStyleSheet();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const contentHeight = useRef(Infinity);

  // A form ends with its field and the field's error.
  function scrollToField(): void {
    if (isKeyboardVisible) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  // The content grows when an error appears.
  function handleContentSizeChange(_width: number, height: number): void {
    if (isKeyboardVisible || height > contentHeight.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    contentHeight.current = height;
  }

  return (
    <Screen>
      <View style={styles.navBar}>
        <NavBar {...navBarProps} />
      </View>
      {/* Android needs the padding too: an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToField}
          onContentSizeChange={handleContentSizeChange}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.action}>{action}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyleSheet = defineStyles(({formGutter, gutter, spacing}) => ({
  navBar: {zIndex: 1, marginBottom: -NAV_BAR_OVERLAP},
  body: {flex: 1},
  content: {
    paddingTop: NAV_BAR_OVERLAP,
    paddingHorizontal: formGutter,
    paddingBottom: spacing.md,
  },
  action: {
    gap: spacing.sm,
    paddingHorizontal: formGutter,
    paddingBottom: gutter,
  },
}));
