import fc from 'fast-check';

import {getPodiumSlots, listEntriesBelowPodium} from './podium';

function createEntries(ranks: number[]) {
  return ranks.map((rank, index) => ({
    rank,
    userId: String(index),
    displayName: `player_${index}`,
    rating: 2000 - rank,
    isMember: false,
    isProvisional: false,
  }));
}

/** Few distinct scores, so that ties are common. */
const leaderboards = fc
  .array(fc.nat(3))
  .map(scores => [...scores].sort())
  .map(scores => createEntries(scores.map(score => scores.indexOf(score) + 1)));

test.each([
  {ranks: [], expectedSteps: [2, 1, 3]},
  {ranks: [1, 2, 3, 4], expectedSteps: [2, 1, 3]},
  {ranks: [1, 1], expectedSteps: [1, 1, 3]},
  {ranks: [1, 2, 2], expectedSteps: [2, 1, 2]},
  {ranks: [1, 1, 1, 1], expectedSteps: [1, 1, 1]},
])(
  'the ranks $ranks have the steps $expectedSteps',
  ({ranks, expectedSteps}) => {
    expect(getPodiumSlots(createEntries(ranks)).map(({rank}) => rank)).toEqual(
      expectedSteps,
    );
  },
);

test('the center, left and right steps and then the rows list every entry in order', () => {
  fc.assert(
    fc.property(leaderboards, entries => {
      const [left, center, right] = getPodiumSlots(entries).map(
        ({entry}) => entry,
      );
      expect(
        [center, left, right, ...listEntriesBelowPodium(entries)].filter(
          Boolean,
        ),
      ).toEqual(entries);
    }),
    {seed: 1},
  );
});

test('every step has a rank from 1 to 3', () => {
  fc.assert(
    fc.property(leaderboards, entries => {
      for (const {rank} of getPodiumSlots(entries)) {
        expect([1, 2, 3]).toContain(rank);
      }
    }),
    {seed: 1},
  );
});
