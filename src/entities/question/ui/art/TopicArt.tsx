import type {ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {categoryArtKeys, topicImages} from '../../../../../assets/topics';
import type {Category} from '../../../../shared/api';

export interface TopicArtProps {
  artKey: string;
  /** Selects the image when this release does not bundle `artKey`. */
  category: Category;
  style?: StyleProp<ViewStyle>;
}

/** The whole 4:5 scene. Its bottom edge has the category's `dark` color. */
export function TopicArt({
  artKey,
  category,
  style,
}: TopicArtProps): ReactElement {
  const bundledArtKey = Object.hasOwn(topicImages, artKey)
    ? artKey
    : categoryArtKeys[category];
  return (
    <View aria-hidden style={[styles.art, style]}>
      <Image
        source={topicImages[bundledArtKey]}
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  art: {width: '100%', aspectRatio: 4 / 5, pointerEvents: 'none'},
  image: {position: 'absolute', width: '100%', height: '100%'},
});
