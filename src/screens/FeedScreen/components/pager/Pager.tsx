import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {Page} from './Page';
import type {PagerController} from './usePager';

interface PagerProps<Key> {
  controller: PagerController;
  pageKeys: Key[];
  currentIndex: number;
  /** The position of the page at `currentIndex`. */
  position: number;
  renderPage: (key: Key, isActive: boolean) => ReactElement;
}

/** Pages mounted on each side of the current one. */
const NEIGHBOR_COUNT = 2;

export function Pager<Key extends number | string>({
  controller,
  pageKeys,
  currentIndex,
  position,
  renderPage,
}: PagerProps<Key>): ReactElement {
  return (
    <GestureDetector gesture={controller.panGesture}>
      <View
        testID="feed-pager"
        collapsable={false}
        onLayout={event =>
          controller.pageHeight.set(event.nativeEvent.layout.height)
        }
        style={styles.viewport}>
        {pageKeys.map((key, index) => {
          const distance = index - currentIndex;
          return (
            Math.abs(distance) <= NEIGHBOR_COUNT && (
              <Page
                key={key}
                controller={controller}
                position={position + distance}
                isActive={distance === 0}>
                {renderPage(key, distance === 0)}
              </Page>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
