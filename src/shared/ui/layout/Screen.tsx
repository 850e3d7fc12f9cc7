import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme, type ColorName} from '../../theme';
import {Stage} from '../graphics/Stage';
import {useIsScreenFocused} from './useIsScreenFocused';

interface ScreenProps extends ViewProps {
  /** The safe-area edges to pad. A tab omits "bottom": the tab bar covers it. */
  edges?: Array<'top' | 'bottom'>;
  /** "stage" draws the header gradient. */
  background?: ColorName;
  /** True when the top of the screen is dark in both themes. */
  hasLightStatusBar?: boolean;
}

export function Screen({
  edges = ['top', 'bottom'],
  background = 'background',
  hasLightStatusBar = background === 'stage',
  style,
  children,
  ...viewProps
}: ScreenProps): ReactElement {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const barStyle =
    hasLightStatusBar || isDark ? 'light-content' : 'dark-content';
  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors[background]},
        edges.includes('top') && {paddingTop: insets.top},
        edges.includes('bottom') && {paddingBottom: insets.bottom},
        style,
      ]}
      {...viewProps}>
      {/* Unfocused screens stay mounted, and must not set the status bar's style. */}
      {isFocused && <StatusBar barStyle={barStyle} />}
      {background === 'stage' && <Stage style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
