import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {QueueEntry, QueueEvent} from '../../../entities/answer-queue';
import {sessionEnded} from '../../../entities/session';
import type {FeedPage} from '../../../shared/api';
import type {CardCache} from './cardCache';
import {
  applyEventToCounters,
  mergePageCounters,
  resetAllowance,
} from './counters';
import {
  findItem,
  getCurrentItem,
  isUnanswered,
  listCardsToSave,
  listUpcomingItems,
  listVisibleItems,
  needsAllowance,
} from './items';
import {
  appendCards,
  removeItems,
  replaceItems,
  startChain,
} from './itemUpdates';
import {advanceProgress} from './progress';
import type {
  Coverage,
  FeedFilter,
  FeedItem,
  FeedSession,
  ReceivedPage,
} from './types';

/** The number of passed cards that a swipe down can reach. It bounds the memory used. */
export const HISTORY_LIMIT = 50;

const initialState: FeedSession = {
  isRestored: false,
  coverage: 'none',
  items: [],
  nextItemId: 0,
  cursorId: 0,
  position: 0,
  savedCards: [],
  serverCounters: null,
  pendingEntries: [],
  pageRequest: {id: 0},
};

function isClosed(item: FeedItem): boolean {
  return item.progress.status === 'closed';
}

function getCoverage(page: FeedPage): Coverage {
  if (page.nextCursor === null) {
    return 'allCards';
  }
  // New cards come last in a chain.
  return page.cards.some(needsAllowance) ? 'allReviews' : 'partial';
}

function applyEventToItem(session: FeedSession, event: QueueEvent): void {
  const item = findItem(session, event.entry.card);
  if (item) {
    item.card = event.entry.card;
    item.progress = advanceProgress(item.progress, event);
  }
}

export const feedSessionSlice = createSlice({
  name: 'feedSession',
  initialState,
  reducers: {
    /** Resumes at the last card that has an unsent open or attempt. */
    feedRestored(
      session,
      action: PayloadAction<{cache: CardCache | null; entries: QueueEntry[]}>,
    ) {
      const {cache, entries} = action.payload;
      session.isRestored = true;
      session.savedCards = cache?.cards ?? [];
      session.serverCounters = cache?.serverCounters ?? null;
      session.pendingEntries = entries;
      for (const entry of entries.filter(({kind}) => kind !== 'grade')) {
        appendCards(session, [entry.card]);
        applyEventToItem(session, {type: 'enqueued', entry});
        session.cursorId = session.nextItemId - 1;
      }
    },

    pageReceived(session, action: PayloadAction<ReceivedPage>) {
      const {requestId, page, concurrentEntries} = action.payload;
      if (requestId !== session.pageRequest.id) {
        return;
      }
      const known = session.serverCounters;
      const counters = mergePageCounters(known, page, concurrentEntries);
      const isFirstPage = session.pageRequest.cursor === undefined;
      if (isFirstPage) {
        removeItems(session, listUpcomingItems(session).filter(isClosed));
      }
      // A filtered page may be empty, and must not empty the cache.
      if (session.pageRequest.category === undefined) {
        session.savedCards = [];
      }
      appendCards(session, page.cards);
      session.serverCounters = counters;
      session.coverage = getCoverage(page);
      session.pageRequest.id++;
      session.pageRequest.cursor = page.nextCursor;

      // A chain holds only the reviews that were due at its first page.
      const hasMoreReviews =
        counters.dueReviewCount > (known?.dueReviewCount ?? 0);
      if (!isFirstPage && hasMoreReviews) {
        startChain(session);
      }
    },

    /** The device is offline, or the page failed or is slow. */
    pageUnavailable(session) {
      const {category, newOnly} = session.pageRequest;
      appendCards(
        session,
        session.savedCards
          .filter(card => category === undefined || card.category === category)
          .filter(card => !(newOnly && card.isReview)),
      );
      if (session.coverage === 'none') {
        session.coverage = 'partial';
      }
    },

    /** Of the cards ahead, only the saved ones stay playable. */
    connectionLost(session) {
      const keptCards = listCardsToSave(session);
      removeItems(
        session,
        listUpcomingItems(session).filter(
          item => isClosed(item) && !keptCards.includes(item.card),
        ),
      );
      session.savedCards = session.savedCards.filter(card =>
        keptCards.includes(card),
      );
      if (session.coverage !== 'none') {
        session.coverage = 'partial';
      }
      startChain(session);
    },

    /** The server may now have other cards or counters for the user. */
    feedOutdated: startChain,

    /** Leaves the answered cards as history, and moves to the filter's first card. */
    filterChanged(session, action: PayloadAction<FeedFilter>) {
      replaceItems(session, session.items.filter(isUnanswered));
      session.pageRequest = {id: session.pageRequest.id, ...action.payload};
      session.cursorId = session.nextItemId;
    },

    /** The skipped reviews follow the last new card. */
    newCardsFinished(session) {
      session.pageRequest.newOnly = false;
      session.coverage = 'partial';
      startChain(session);
    },

    /** Closed cards make way for the new day's reviews. The payload is the time. */
    dayEnded(session, action: PayloadAction<number>) {
      replaceItems(session, session.items.filter(isClosed));
      session.pageRequest.newOnly = false;
      session.serverCounters &&= resetAllowance(
        session.serverCounters,
        action.payload,
      );
    },

    /** The payload is the pager's new position. */
    pageTurned(session, action: PayloadAction<number>) {
      const items = listVisibleItems(session);
      const passedCount = items.filter(({id}) => id < session.cursorId).length;
      const stepCount = action.payload - session.position;
      const endId = (items.at(-1)?.id ?? -1) + 1;
      session.position = action.payload;
      session.cursorId =
        items[Math.max(0, passedCount + stepCount)]?.id ?? endId;

      const passedItems = session.items.filter(({id}) => id < session.cursorId);
      removeItems(session, passedItems.slice(0, -HISTORY_LIMIT));
    },

    /** Opens a review or an already opened card, which needs no request. */
    cardReopened(session, action: PayloadAction<number>) {
      const item = session.items.find(({id}) => id === action.payload);
      if (item && isClosed(item)) {
        item.progress = {status: 'open'};
      }
    },

    promotionSeen(session) {
      const progress = getCurrentItem(session)?.progress;
      if (progress?.status === 'rated') {
        progress.hasUnseenPromotion = false;
      }
    },

    queueChanged(
      session,
      action: PayloadAction<{event: QueueEvent; entries: QueueEntry[]}>,
    ) {
      const {event, entries} = action.payload;
      applyEventToItem(session, event);
      session.pendingEntries = entries;
      session.serverCounters &&= applyEventToCounters(
        session.serverCounters,
        event,
      );
      // The server knows something that this device does not, such as a revision.
      if (event.type === 'refused') {
        startChain(session);
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  cardReopened,
  connectionLost,
  dayEnded,
  feedOutdated,
  feedRestored,
  filterChanged,
  newCardsFinished,
  pageReceived,
  pageTurned,
  pageUnavailable,
  promotionSeen,
  queueChanged,
} = feedSessionSlice.actions;
