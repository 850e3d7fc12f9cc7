import {useCallback} from 'react';
import {shallowEqual, useDispatch} from 'react-redux';

import {
  pageTurned,
  selectCurrentItem,
  selectPosition,
  selectVisibleItemIds,
  useFeedSelector,
} from '../../../features/feed-session';
import {type PagerController, usePager} from '../components/pager/usePager';

/** A feed item's id, or the card that follows the last item. */
type PageKey = number | 'end';

interface FeedPager {
  controller: PagerController;
  pageKeys: PageKey[];
  currentIndex: number;
  position: number;
}

/** Connects the pager to the feed session. */
export function useFeedPager(): FeedPager {
  const dispatch = useDispatch();
  const itemIds = useFeedSelector(selectVisibleItemIds, shallowEqual);
  const currentItemId = useFeedSelector(state => selectCurrentItem(state)?.id);
  const position = useFeedSelector(selectPosition);

  const pageKeys: PageKey[] = [...itemIds, 'end'];
  const currentIndex = pageKeys.indexOf(currentItemId ?? 'end');
  const onPositionChange = useCallback(
    (nextPosition: number) => dispatch(pageTurned(nextPosition)),
    [dispatch],
  );
  const controller = usePager({
    position,
    previousPageCount: currentIndex,
    nextPageCount: itemIds.length - currentIndex,
    onPositionChange,
  });
  return {controller, pageKeys, currentIndex, position};
}
