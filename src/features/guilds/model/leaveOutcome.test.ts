import fc from 'fast-check';

import {getLeaveOutcome} from './leaveOutcome';

/** A guild whose user ids are their roster indexes. */
function createGuild(guildMemberCount: number) {
  const roster = Array.from({length: guildMemberCount}, (_, index) => ({
    userId: String(index),
    displayName: `player_${index}`,
    isMember: false,
    joinedAt: new Date(index).toISOString(),
  }));
  return {ownerId: '0', roster};
}

const sharedGuilds = fc.integer({min: 2, max: 200}).map(createGuild);

test('the last guild member deletes the guild by leaving', () => {
  expect(getLeaveOutcome(createGuild(1), '0')).toEqual({kind: 'deletesGuild'});
});

test('an owner passes the guild to the earliest other guild member', () => {
  fc.assert(
    fc.property(sharedGuilds, guild => {
      expect(getLeaveOutcome(guild, '0')).toMatchObject({
        kind: 'transfersOwnership',
        successor: {userId: '1'},
      });
    }),
    {seed: 1},
  );
});

test('anyone else leaves the ownership unchanged', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 199}), index => {
      expect(getLeaveOutcome(createGuild(200), String(index))).toEqual({
        kind: 'keepsGuild',
      });
    }),
    {seed: 1},
  );
});
