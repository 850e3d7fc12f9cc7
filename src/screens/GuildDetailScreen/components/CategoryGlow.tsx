import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Category} from '../../../shared/api';
import {categoryPalettes, createGradient} from '../../../shared/theme';
import {RadialFill} from '../../../shared/ui';

const GLOW_HEIGHT = 560;
/** The part of the glow above the edge where the header meets the podium. */
const HEIGHT_IN_HEADER = 187;

interface CategoryGlowProps {
  category: Category;
  part: 'header' | 'podium';
}

/** Fills its parent. The fixed header and the scrolling podium each draw their part of one gradient. */
export function CategoryGlow({
  category,
  part,
}: CategoryGlowProps): ReactElement {
  const {base, dark} = categoryPalettes[category];
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.clip, {backgroundColor: dark}]}>
      <View style={[styles.glow, styles[part]]}>
        <RadialFill gradient={createGradient([base, dark])} radiusX={0.85} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  glow: {position: 'absolute', left: 0, right: 0, height: GLOW_HEIGHT},
  header: {bottom: HEIGHT_IN_HEADER - GLOW_HEIGHT},
  podium: {top: -HEIGHT_IN_HEADER},
});
