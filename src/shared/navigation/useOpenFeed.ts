import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Category} from '../api';

/** Returns a function that shows the feed from any screen, filtered to `category` if given. */
export function useOpenFeed(): (category?: Category) => void {
  const navigation = useNavigation();
  return useCallback(
    category =>
      navigation.navigate(
        'Tabs',
        {screen: 'Feed', params: {category}},
        {pop: true},
      ),
    [navigation],
  );
}
