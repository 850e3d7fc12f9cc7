import {checkGuildNameLength} from './guildName';

test.each([
  [' ab ', 'tooShort'],
  ['abc', null],
  ['🦉'.repeat(30), null],
  ['a'.repeat(31), 'tooLong'],
])('the name "%s" has the problem %s', (name, expectedProblem) => {
  expect(checkGuildNameLength(name)).toBe(expectedProblem);
});
