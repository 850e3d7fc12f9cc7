import {checkNameLength} from './displayName';

test.each([
  [2, 'tooShort'],
  [3, null],
  [20, null],
  [21, 'tooLong'],
])('a name of %d characters has the problem %s', (length, expectedProblem) => {
  expect(checkNameLength('🦉'.repeat(length))).toBe(expectedProblem);
});
