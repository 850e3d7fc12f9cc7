import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {categoryPalettes} from '../../../../shared/theme';
import {TopicArt, type TopicArtProps} from './TopicArt';

/** The scene cropped to its main object. `style` sets the size and radius. */
export function TopicThumbnail({
  artKey,
  category,
  style,
}: TopicArtProps): ReactElement {
  return (
    <View
      style={[
        styles.thumbnail,
        {backgroundColor: categoryPalettes[category].dark},
        style,
      ]}>
      <TopicArt artKey={artKey} category={category} style={styles.art} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  art: {width: '134%'},
});
