import {configureStore, type Dispatch} from '@reduxjs/toolkit';

import {createNumberedQuestions} from '../../../../dev/api/play';
import {sampleResult} from '../../../../dev/samples/questionCards';
import type {QueueEntry} from '../../../entities/answer-queue';
import {sessionEnded} from '../../../entities/session';
import type {FeedCard, FeedPage} from '../../../shared/api';
import {
  feedOutdated,
  feedRestored,
  feedSessionSlice,
  filterChanged,
  HISTORY_LIMIT,
  pageReceived,
  pageTurned,
  queueChanged,
} from './feedSessionSlice';
import {
  selectCounters,
  selectCurrentItem,
  selectNeedsPage,
  selectPageRequest,
} from './selectors';
import type {FeedRootState} from './types';

const NOW = '2027-01-04T12:00:00Z';
const RESETS_AT = '2027-01-05T00:00:00Z';
const cards = createNumberedQuestions(520).map(({card}) => card);

const openEntry = {
  kind: 'open',
  card: {...cards[0]!, isOpened: true},
  openedAt: NOW,
  timezone: 'UTC',
  resetsAt: RESETS_AT,
} as const;

function receivePage(
  fields: Partial<FeedPage>,
  concurrentEntries: QueueEntry[] = [],
) {
  const page = {
    cards: [],
    nextCursor: 'next',
    dailyLimit: 10,
    newRemainingCount: 10,
    dueReviewCount: 0,
    resetsAt: RESETS_AT,
    serverTime: NOW,
    ...fields,
  };
  return (dispatch: Dispatch, getState: () => FeedRootState) => {
    const requestId = selectPageRequest(getState()).id;
    return dispatch(pageReceived({requestId, page, concurrentEntries}));
  };
}

function rateCard(card: FeedCard) {
  const entry = {
    kind: 'attempt',
    card,
    clientId: card.questionId,
    chosenIndex: 0,
    answeredAt: NOW,
    localDate: '2027-01-04',
    timezone: 'UTC',
  } as const;
  return queueChanged({
    event: {type: 'rated', entry, result: sampleResult},
    entries: [],
  });
}

function createLoadedStore() {
  const store = configureStore({
    reducer: {feedSession: feedSessionSlice.reducer},
    middleware: getDefaults =>
      getDefaults({immutableCheck: false, serializableCheck: false}),
  });
  store.dispatch(feedRestored({cache: null, entries: []}));
  store.dispatch(receivePage({cards: cards.slice(0, 10)}));
  return store;
}

it('holds no more cards after 500 answers than after 100', () => {
  const {dispatch, getState} = createLoadedStore();
  const unissuedCards = cards.slice(10);
  const itemCounts = [];

  for (let position = 1; position <= 500; position++) {
    dispatch(rateCard(selectCurrentItem(getState())!.card));
    dispatch(pageTurned(position));
    if (selectNeedsPage(getState())) {
      dispatch(receivePage({cards: unissuedCards.splice(0, 10)}));
    }
    itemCounts[position] = getState().feedSession.items.length;
  }

  expect(selectCurrentItem(getState())?.card.topic).toBe('Topic 501');
  expect(itemCounts[500]).toBe(itemCounts[100]);
  expect(itemCounts[500]).toBe(HISTORY_LIMIT + 10);
});

it('counts an open once when a concurrent page already includes it', () => {
  const {dispatch, getState} = createLoadedStore();
  const event = {type: 'enqueued', entry: openEntry} as const;
  dispatch(queueChanged({event, entries: [openEntry]}));

  dispatch(receivePage({newRemainingCount: 9}, [openEntry]));

  expect(selectCounters(getState())?.newRemainingCount).toBe(9);
});

it('keeps an open counted when a concurrent page predates it', () => {
  const {dispatch, getState} = createLoadedStore();
  const result = {newRemainingCount: 9, resetsAt: RESETS_AT};
  const event = {type: 'opened', entry: openEntry, result} as const;
  dispatch(queueChanged({event, entries: []}));

  dispatch(receivePage({newRemainingCount: 10}, [openEntry]));

  expect(selectCounters(getState())?.newRemainingCount).toBe(9);
});

it('replaces only the cards ahead when a new chain arrives', () => {
  const {dispatch, getState} = createLoadedStore();
  dispatch(pageTurned(1));
  dispatch(feedOutdated());

  dispatch(receivePage({cards: [cards[20]!, cards[1]!, cards[0]!]}));

  expect(getState().feedSession.items.map(({card}) => card.topic)).toEqual([
    'Topic 1',
    'Topic 2',
    'Topic 21',
  ]);
});

it('removes a revealed card from the history when its review arrives', () => {
  const {dispatch, getState} = createLoadedStore();
  const review = {...cards[0]!, isReview: true, reps: 1};
  dispatch(rateCard(cards[0]!));
  dispatch(pageTurned(1));
  dispatch(feedOutdated());

  dispatch(receivePage({cards: [review]}));

  expect(getState().feedSession.items.map(({card}) => card)).toEqual([
    cards[1],
    review,
  ]);
});

it('starts a new chain when a later page reports more due reviews', () => {
  const {dispatch, getState} = createLoadedStore();

  dispatch(receivePage({dueReviewCount: 1}));

  expect(selectPageRequest(getState()).cursor).toBeUndefined();
});

it('ignores the page of an earlier request', () => {
  const {dispatch, getState} = createLoadedStore();
  const earlierAction = dispatch(receivePage({cards: cards.slice(10, 20)}));
  dispatch(filterChanged({category: 'history'}));

  dispatch(earlierAction);

  expect(getState().feedSession.items).toEqual([]);
});

it('is reset when the session ends', () => {
  const {dispatch, getState} = createLoadedStore();

  dispatch(sessionEnded({reason: null}));

  expect(getState().feedSession).toEqual(feedSessionSlice.getInitialState());
});
