import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Category} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {PageButton, type PageButtonProps} from './PageButton';
import {StreakButton} from './StreakButton';
import {SubjectFilter} from './SubjectFilter';

interface FeedFooterProps extends PageButtonProps {
  category: Category | undefined;
}

export function FeedFooter({
  category,
  ...pageButtonProps
}: FeedFooterProps): ReactElement {
  const styles = useStyleSheet();
  const {fontScale} = useWindowDimensions();
  // A subject's name or large text needs the room that centers the page button.
  const isCentered = category === undefined && fontScale <= 1;
  return (
    <View style={styles.footer}>
      <View style={styles.start}>
        <SubjectFilter category={category} />
      </View>
      <PageButton {...pageButtonProps} />
      <View style={isCentered && styles.end}>
        <StreakButton />
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter}) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gutter,
  },
  start: {flex: 1, flexDirection: 'row'},
  end: {flex: 1, alignItems: 'flex-end'},
}));
