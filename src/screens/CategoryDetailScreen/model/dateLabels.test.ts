import {createI18n} from '../../../shared/i18n';
import {listDateLabels} from './dateLabels';

const {t} = createI18n();

test.each([
  [
    ['2027-03-01', '2027-03-10', '2027-03-20'],
    ['Mar 1', 'Mar 10', 'Today'],
  ],
  [
    ['2027-03-01', '2027-03-20'],
    ['Mar 1', '', 'Today'],
  ],
  [['2027-03-20'], ['', '', 'Today']],
])('attempts on %j are labelled %j', (dates, expectedLabels) => {
  const points = dates.map((at, index) => ({
    at,
    attemptNumber: index + 1,
    rating: 1200,
    firstAttemptRating: 1200,
  }));

  expect(listDateLabels(t, points, new Date('2027-03-20T12:00:00Z'))).toEqual(
    expectedLabels,
  );
});
