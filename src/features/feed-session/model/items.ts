import type {FeedCard} from '../../../shared/api';
import {subtractPendingEntries} from './counters';
import type {Counters, FeedItem, FeedSession} from './types';

/** The number of unanswered cards that stay playable offline. */
export const SAVED_CARD_LIMIT = 5;

/** A question returns for review with a higher `reps`, as another card. */
function isSameCard(card: FeedCard, other: FeedCard): boolean {
  return card.questionId === other.questionId && card.reps === other.reps;
}

export function isEarlierCard(card: FeedCard, other: FeedCard): boolean {
  return card.questionId === other.questionId && card.reps < other.reps;
}

/** True if opening the card uses one of the day's new questions. */
export function needsAllowance(card: FeedCard): boolean {
  return !card.isReview && !card.isOpened;
}

export function isUnanswered({progress}: FeedItem): boolean {
  return progress.status === 'closed' || progress.status === 'open';
}

/** A refused item is never found, so the server can offer its card again. */
export function findItem(
  session: FeedSession,
  card: FeedCard,
): FeedItem | undefined {
  return session.items.find(
    item => isSameCard(item.card, card) && item.progress.status !== 'refused',
  );
}

export function getCounters(session: FeedSession): Counters | null {
  return (
    session.serverCounters &&
    subtractPendingEntries(session.serverCounters, session.pendingEntries)
  );
}

export function isAtLimit(session: FeedSession): boolean {
  return getCounters(session)?.newRemainingCount === 0;
}

/** At the daily limit, unopened new cards are hidden until the next allowance. */
export function listVisibleItems(session: FeedSession): FeedItem[] {
  return isAtLimit(session)
    ? session.items.filter(item => !needsAllowance(item.card))
    : session.items;
}

/** Undefined at the end card. */
export function getCurrentItem(session: FeedSession): FeedItem | undefined {
  return listVisibleItems(session).find(item => item.id >= session.cursorId);
}

/** The items that the user has not reached, hidden ones included. */
export function listUpcomingItems(session: FeedSession): FeedItem[] {
  const currentItem = getCurrentItem(session);
  return session.items.filter(
    item => item.id >= session.cursorId && item !== currentItem,
  );
}

/** The cards to keep for offline play: those ahead, then those skipped. */
export function listCardsToSave(session: FeedSession): FeedCard[] {
  const unansweredItems = session.items.filter(isUnanswered);
  return [
    ...unansweredItems.filter(item => item.id >= session.cursorId),
    ...unansweredItems.filter(item => item.id < session.cursorId),
  ]
    .map(item => item.card)
    .concat(session.savedCards)
    .slice(0, SAVED_CARD_LIMIT);
}
