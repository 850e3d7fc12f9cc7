import {addLevelAnswer} from './level';

test.each([
  [35, 2, {level: 35, answersToNextLevel: 1}],
  [35, 1, {level: 36, answersToNextLevel: 25}],
  [98, 1, {level: 99, answersToNextLevel: null}],
  [99, null, {level: 99, answersToNextLevel: null}],
])(
  'an answer at level %d with answersToNextLevel=%s gives %j',
  (level, answersToNextLevel, expected) => {
    expect(addLevelAnswer({level, answersToNextLevel})).toEqual(expected);
  },
);
