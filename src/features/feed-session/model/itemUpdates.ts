import type {FeedCard} from '../../../shared/api';
import {findItem, isEarlierCard, listCardsToSave} from './items';
import type {FeedItem, FeedSession} from './types';

// These functions change a reducer's draft of the session.

/** Appends each card that the feed does not hold yet, closed. */
export function appendCards(session: FeedSession, cards: FeedCard[]): void {
  for (const card of cards) {
    session.savedCards = session.savedCards.filter(
      ({questionId}) => questionId !== card.questionId,
    );
    // An earlier card would reveal the answer, and its grades would reschedule the review.
    session.items = session.items.filter(
      item => !isEarlierCard(item.card, card),
    );
    if (!findItem(session, card)) {
      const id = session.nextItemId++;
      session.items.push({id, card, progress: {status: 'closed'}});
    }
  }
}

export function removeItems(session: FeedSession, items: FeedItem[]): void {
  session.items = session.items.filter(item => !items.includes(item));
}

/** Starts a cursor chain. The upcoming cards stay until its first page replaces them. */
export function startChain(session: FeedSession): void {
  session.pageRequest.id++;
  session.pageRequest.cursor = undefined;
}

/** Starts a cursor chain, and removes `items` at once. Their cards return if it fails. */
export function replaceItems(session: FeedSession, items: FeedItem[]): void {
  session.savedCards = listCardsToSave(session);
  removeItems(session, items);
  session.savedCards = session.savedCards.filter(
    card => !findItem(session, card),
  );
  session.coverage = 'none';
  startChain(session);
}
