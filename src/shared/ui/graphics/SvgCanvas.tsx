import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg from 'react-native-svg';

interface SvgCanvasProps {
  viewBox: string;
  /** Sizes and positions the drawing, which stretches to fill it. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A decorative drawing that touches and screen readers pass over. */
export function SvgCanvas({
  viewBox,
  style,
  children,
}: SvgCanvasProps): ReactElement {
  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {pointerEvents: 'none'},
});
