import {createEarlyReport} from '../../../../dev/samples/progressReports';
import {getNextStep} from './nextStep';

test.each([
  [15, 0, 'answerMore', 15],
  [40, 14, 'answerMore', 1],
  [4, 30, 'pickLaterDate', 11],
  [4, 11, 'pickLaterDate', 11],
  [4, 10, 'setBaseline', 1],
  [0, 0, 'setBaseline', 15],
])(
  'with %d answers before and %d after, the step is %s with %d answers',
  (answeredBefore, answeredAfter, kind, answerCount) => {
    expect(
      getNextStep(createEarlyReport(answeredBefore, answeredAfter)),
    ).toEqual({kind, answerCount});
  },
);
