import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, type Gradient} from '../../theme';
import {RadialFill} from './RadialFill';

interface DiscProps {
  size: number;
  gradient: Gradient;
  children: ReactNode;
}

/** A lit circle behind a small illustration, which may overflow it. */
export function Disc({size, gradient, children}: DiscProps): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size}]}>
      <RadialFill
        gradient={gradient}
        centerY={0.3}
        radiusX={0.86}
        radiusY={0.86}
        style={styles.fill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
  fill: {borderRadius: radii.pill, overflow: 'hidden'},
});
