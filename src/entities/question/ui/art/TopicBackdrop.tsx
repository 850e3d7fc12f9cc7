import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {categoryPalettes, createFade} from '../../../../shared/theme';
import {RadialFill} from '../../../../shared/ui';
import {TopicArt, type TopicArtProps} from './TopicArt';

/** The scene at the right of a header, fading into the category's `dark` color. */
export function TopicBackdrop({
  artKey,
  category,
  style,
}: TopicArtProps): ReactElement {
  const vignette = createFade(
    categoryPalettes[category].dark,
    [0, 0.33, 0.82, 1],
    [0.66, 0.82, 0.94, 1],
  );
  return (
    <View style={[styles.backdrop, style]}>
      <TopicArt artKey={artKey} category={category} style={styles.art} />
      <RadialFill
        gradient={vignette}
        centerX={0.785}
        centerY={0.645}
        radiusX={0.775}
        radiusY={0.82}
        style={styles.vignette}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: '100%',
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The offsets keep pixel rounding from exposing the art's left edge.
  art: {marginLeft: 1},
  vignette: {left: -1},
});
