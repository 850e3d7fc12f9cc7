import type {ReactElement} from 'react';
import {View} from 'react-native';

import {categoryArtKeys} from '../../../../assets/topics';
import {TopicBackdrop} from '../../../entities/question';
import type {Category} from '../../../shared/api';
import {
  categoryPalettes,
  createFade,
  defineStyles,
} from '../../../shared/theme';
import {LinearFill} from '../../../shared/ui';

/** Sits in the header's lower right corner, clear of a long or enlarged title. */
export function CategoryArt({category}: {category: Category}): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.art}>
      <TopicBackdrop artKey={categoryArtKeys[category]} category={category} />
      <LinearFill
        gradient={createFade(
          categoryPalettes[category].dark,
          [1, 0.85, 0.25, 0],
          [0.1, 0.35, 0.7, 1],
        )}
        style={styles.topFade}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact}) => {
  const size = isCompact ? 176 : 216;
  return {
    art: {position: 'absolute', right: 0, bottom: 0, width: size, height: size},
    topFade: {top: -1, height: 0.3 * size},
  };
});
