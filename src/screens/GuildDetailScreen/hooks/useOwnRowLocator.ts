import {type RefObject, useCallback, useRef, useState} from 'react';
import type {FlatList, FlatListProps, LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useAccount} from '../../../entities/session';
import type {LeaderboardEntry} from '../../../shared/api';
import {useRowHeight} from './useRowHeight';

const viewabilityConfig = {itemVisiblePercentThreshold: 80};

interface OwnRowLocator {
  listRef: RefObject<FlatList<LeaderboardEntry> | null>;
  listProps: Pick<
    FlatListProps<LeaderboardEntry>,
    'getItemLayout' | 'onViewableItemsChanged' | 'viewabilityConfig'
  >;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  /** The user's entry, while its row is outside the viewport. */
  offscreenEntry: LeaderboardEntry | undefined;
  scrollToOwnRow: () => void;
}

/** Tracks whether the user's row among `rows` is visible, and scrolls to it. */
export function useOwnRowLocator(rows: LeaderboardEntry[]): OwnRowLocator {
  const {userId} = useAccount();
  const rowHeight = useRowHeight();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<LeaderboardEntry>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isOwnRowVisible, setIsOwnRowVisible] = useState(false);
  const ownIndex = rows.findIndex(entry => entry.userId === userId);

  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: Array<{key: string}>}) =>
      setIsOwnRowVisible(viewableItems.some(({key}) => key === userId)),
    [userId],
  );

  return {
    listRef,
    listProps: {
      getItemLayout: (_, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      }),
      onViewableItemsChanged,
      viewabilityConfig,
    },
    handleHeaderLayout: event =>
      setHeaderHeight(event.nativeEvent.layout.height),
    offscreenEntry: isOwnRowVisible ? undefined : rows[ownIndex],
    scrollToOwnRow: () =>
      listRef.current?.scrollToIndex({
        index: ownIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      }),
  };
}
