import fc from 'fast-check';

import {sampleCard} from '../../../../dev/samples/questionCards';
import {getOptionOrder} from './optionOrder';

const reviewCard = fc
  .record({questionId: fc.string(), reps: fc.integer({min: 1, max: 1000})})
  .map(fields => ({...sampleCard, ...fields, isReview: true}));

fc.configureGlobal({seed: 20270108});

it('keeps the canonical order for a new card', () => {
  expect(getOptionOrder(sampleCard)).toEqual([0, 1, 2, 3]);
});

it('shows each option of a review once', () => {
  fc.assert(
    fc.property(reviewCard, card => {
      expect(getOptionOrder(card).sort()).toEqual([0, 1, 2, 3]);
    }),
  );
});

it('orders a review unlike the first attempt and the next review', () => {
  fc.assert(
    fc.property(reviewCard, card => {
      const nextOrder = getOptionOrder({...card, reps: card.reps + 1});

      expect([[0, 1, 2, 3], nextOrder]).not.toContainEqual(
        getOptionOrder(card),
      );
    }),
  );
});
