import type {FeedCard} from '../../../shared/api';

const ORDER_COUNT = 24;
/** Coprime with ORDER_COUNT - 1, so that reviews visit every order before one repeats. */
const ORDER_STEP = 7;

/**
 * Returns the options' canonical indexes in display order. A review is shuffled,
 * so that the answer cannot be recalled by its position. The order depends on
 * the card alone, so it survives a restart.
 */
export function getOptionOrder(card: FeedCard): number[] {
  const remainingIndexes = card.options.map((_, index) => index);
  if (!card.isReview) {
    return remainingIndexes;
  }
  const seed = [...card.questionId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    card.reps * ORDER_STEP,
  );
  // Order number 0 is the canonical order of the first attempt.
  let orderNumber = 1 + (seed % (ORDER_COUNT - 1));
  const order: number[] = [];
  for (let count = remainingIndexes.length; count > 0; count--) {
    order.push(...remainingIndexes.splice(orderNumber % count, 1));
    orderNumber = Math.floor(orderNumber / count);
  }
  return order;
}
