import {createSelector} from '@reduxjs/toolkit';

import type {FeedCard} from '../../../shared/api';
import {
  getCounters,
  getCurrentItem,
  isAtLimit,
  isUnanswered,
  listCardsToSave,
  listUpcomingItems,
  listVisibleItems,
  needsAllowance,
  SAVED_CARD_LIMIT,
} from './items';
import type {FeedItem, FeedRootState, FeedSession, PageRequest} from './types';

function selectFeedSession(state: FeedRootState): FeedSession {
  return state.feedSession;
}

export function selectPageRequest(state: FeedRootState): PageRequest {
  return state.feedSession.pageRequest;
}

export function selectPosition(state: FeedRootState): number {
  return state.feedSession.position;
}

/** The counters that the user sees, with the answer queue taken into account. */
export const selectCounters = createSelector(selectFeedSession, getCounters);

export const selectVisibleItemIds = createSelector(selectFeedSession, session =>
  listVisibleItems(session).map(item => item.id),
);

export function selectCardsToSave(state: FeedRootState): FeedCard[] {
  return listCardsToSave(state.feedSession);
}

export function selectCurrentItem(state: FeedRootState): FeedItem | undefined {
  return getCurrentItem(state.feedSession);
}

export function selectVisibleItem(
  state: FeedRootState,
  itemId: number,
): FeedItem | undefined {
  return listVisibleItems(state.feedSession).find(item => item.id === itemId);
}

/** The unanswered cards that the day's allowance lets the user play. */
export function selectPlayableCardCount({feedSession}: FeedRootState): number {
  const cards = feedSession.items.filter(isUnanswered).map(item => item.card);
  const newCardCount = cards.filter(needsAllowance).length;
  const allowance = getCounters(feedSession)?.newRemainingCount ?? Infinity;
  return cards.length - Math.max(0, newCardCount - allowance);
}

/** A page is fetched while the cards ahead can still fill the cache. */
export function selectNeedsPage({feedSession}: FeedRootState): boolean {
  const {cursor} = feedSession.pageRequest;
  if (!feedSession.isRestored || cursor === null) {
    return false;
  }
  const upcomingItems = listUpcomingItems(feedSession).filter(isUnanswered);
  return cursor === undefined || upcomingItems.length <= SAVED_CARD_LIMIT;
}

/** True when another page cannot add a visible card. */
function hasAllVisibleCards(session: FeedSession): boolean {
  return (
    session.coverage === 'allCards' ||
    (session.coverage === 'allReviews' && isAtLimit(session))
  );
}

/** True at the last card and at the end card. */
export function selectHasRunOut({feedSession}: FeedRootState): boolean {
  const remainingItems = listVisibleItems(feedSession).filter(
    item => item.id >= feedSession.cursorId,
  );
  return remainingItems.length <= 1 && hasAllVisibleCards(feedSession);
}

/** True when a feed of new cards alone has no further card to open. */
export function selectAreNewCardsFinished(state: FeedRootState): boolean {
  return (
    state.feedSession.pageRequest.newOnly === true &&
    (isAtLimit(state.feedSession) || selectHasRunOut(state))
  );
}

/** Why no card follows the last one. `incomplete` means that the server may have more. */
export type EndReason =
  'starting' | 'incomplete' | 'limitReached' | 'caughtUp' | 'exhausted';

export function selectEndReason({feedSession}: FeedRootState): EndReason {
  if (feedSession.coverage === 'none') {
    return 'starting';
  }
  const counters = getCounters(feedSession);
  const isDayDone =
    counters?.newRemainingCount === 0 && counters.dueReviewCount === 0;
  if (isDayDone) {
    const hasPlayed = listVisibleItems(feedSession).length > 0;
    return hasPlayed ? 'limitReached' : 'caughtUp';
  }
  if (!hasAllVisibleCards(feedSession)) {
    return 'incomplete';
  }
  return isAtLimit(feedSession) ? 'limitReached' : 'exhausted';
}
