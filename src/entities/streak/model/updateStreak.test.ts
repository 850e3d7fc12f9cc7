import {updateStreak} from './updateStreak';

const streak = {
  currentDays: 1,
  longestDays: 1,
  today: '2027-01-07',
  isTodayComplete: true,
  completedDates: ['2027-01-07'],
};

test('a response from yesterday leaves today incomplete', () => {
  expect(
    updateStreak(
      streak,
      {currentDays: 1, isTodayComplete: false},
      '2027-01-08',
    ),
  ).toEqual({...streak, today: '2027-01-08', isTodayComplete: false});
});

test('an unsent answer completes today and can extend the longest streak', () => {
  expect(
    updateStreak(streak, {currentDays: 2, isTodayComplete: true}, '2027-01-08'),
  ).toMatchObject({
    longestDays: 2,
    completedDates: ['2027-01-07', '2027-01-08'],
  });
});

test('a device date behind the server changes nothing', () => {
  expect(
    updateStreak(streak, {currentDays: 1, isTodayComplete: true}, '2027-01-06'),
  ).toEqual(streak);
});
