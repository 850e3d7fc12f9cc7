import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {GestureDetector, useNativeGesture} from 'react-native-gesture-handler';

import {NO_SCROLL_RANGE} from './dragRules';
import {usePage} from './Page';

/** Absorbs the rounding of scroll offsets, in points. */
const BOUNDARY_TOLERANCE = 2;

/** A page's scroll view. It tells the pager which drags belong to its text. */
export function PageScrollView(props: ScrollViewProps): ReactElement {
  const {controller, isActive} = usePage();
  const {panGesture, scrollRange} = controller;
  const scrollGesture = useNativeGesture({
    simultaneousWith: panGesture,
    shouldCancelWhenOutside: false,
  });
  const metrics = useRef({offset: 0, viewportHeight: 0, contentHeight: 0});

  function reportMetrics(changes: Partial<typeof metrics.current>): void {
    metrics.current = {...metrics.current, ...changes};
    const {offset, viewportHeight, contentHeight} = metrics.current;
    if (isActive) {
      scrollRange.set({
        hasTextAbove: offset > BOUNDARY_TOLERANCE,
        hasTextBelow:
          contentHeight - viewportHeight - offset > BOUNDARY_TOLERANCE,
      });
    }
  }

  const reportActivation = useEffectEvent(() => reportMetrics({}));
  useEffect(() => {
    if (isActive) {
      reportActivation();
      return () => scrollRange.set(NO_SCROLL_RANGE);
    }
  }, [isActive, scrollRange]);

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView
        testID="feed-page-scroll"
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        {...props}
        onLayout={({nativeEvent}) =>
          reportMetrics({viewportHeight: nativeEvent.layout.height})
        }
        onContentSizeChange={(_, contentHeight) =>
          reportMetrics({contentHeight})
        }
        onScroll={({nativeEvent}) =>
          reportMetrics({offset: nativeEvent.contentOffset.y})
        }
      />
    </GestureDetector>
  );
}
