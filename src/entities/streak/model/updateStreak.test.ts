import {updateStreak} from './updateStreak';

const streak = {
  currentDays: 1,
  longestDays: 1,
  today: '2027-01-07',
  isTodayComplete: true,
  completedDates: ['2027-01-07'],
};

test('an incomplete today does not end the streak', () => {
  expect(updateStreak(streak, [], '2027-01-08')).toEqual({
    ...streak,
    today: '2027-01-08',
    isTodayComplete: false,
  });
});

test('a missed day ends the streak', () => {
  expect(updateStreak(streak, [], '2027-01-09').currentDays).toBe(0);
});

test('an answer after a missed day starts a new streak', () => {
  expect(updateStreak(streak, ['2027-01-09'], '2027-01-09').currentDays).toBe(
    1,
  );
});

test('each offline day extends the streak', () => {
  expect(
    updateStreak(streak, ['2027-01-08', '2027-01-09'], '2027-01-09'),
  ).toEqual({
    currentDays: 3,
    longestDays: 3,
    today: '2027-01-09',
    isTodayComplete: true,
    completedDates: ['2027-01-07', '2027-01-08', '2027-01-09'],
  });
});

test('another answer on a completed date changes nothing', () => {
  expect(updateStreak(streak, ['2027-01-07'], '2027-01-07')).toEqual(streak);
});

test('a date completed before travel westward counts once', () => {
  const streakAfterTravel = {
    ...streak,
    currentDays: 2,
    completedDates: ['2027-01-07', '2027-01-08'],
  };

  expect(
    updateStreak(streakAfterTravel, ['2027-01-08'], '2027-01-08').currentDays,
  ).toBe(2);
});

test('a device date behind the server changes nothing', () => {
  expect(updateStreak(streak, [], '2027-01-06')).toEqual(streak);
});
