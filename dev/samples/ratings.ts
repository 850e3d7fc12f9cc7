import dayjs from 'dayjs';

import {categories, getTierForRating} from '../../src/entities/rating';
import type {
  Category,
  CategoryRating,
  Streak,
  User,
} from '../../src/shared/api';
import {toLocalDate} from '../../src/shared/time';

export const sampleLevel: Partial<User> = {
  level: 35,
  answered: 862,
  answersToNextLevel: 13,
};

/** Rating and answer count. Lifestyle and Culture is unrated. */
const sampleStats: Partial<Record<Category, [number, number]>> = {
  life_sciences: [1512, 64],
  physical_sciences: [1318, 41],
  medicine_and_health: [1164, 18],
  mathematics: [1407, 72],
  technology: [1846, 148],
  engineering: [1275, 16],
  history: [1262, 46],
  geography: [1578, 83],
  law_and_government: [1121, 12],
  business_and_economics: [1236, 14],
  psychology_and_social_sciences: [1602, 69],
  philosophy_and_religion: [1190, 9],
  language_and_linguistics: [1471, 44],
  literature: [1349, 27],
  arts: [1082, 15],
  film_and_tv: [1655, 61],
  music: [1294, 22],
  gaming: [1380, 25],
  sports: [948, 31],
  food_and_drink: [1228, 13],
  general_knowledge: [1362, 32],
};

/** A category that `stats` omits is unrated. */
export function createRatings(stats: typeof sampleStats): CategoryRating[] {
  return categories.map(category => {
    const [rating, answered] = stats[category] ?? [null, 0];
    return {
      category,
      rating,
      firstAttemptRating: rating,
      tier: rating === null ? null : getTierForRating(rating),
      answered,
      correct: Math.round(0.59 * answered),
      isProvisional: answered > 0 && answered < 20,
    };
  });
}

export function createSampleRatings(
  overrides: typeof sampleStats = {},
): CategoryRating[] {
  return createRatings({...sampleStats, ...overrides});
}

/** A streak of `dayCount` days up to today, with no earlier answers. */
export function createUnbrokenStreak(dayCount: number): Streak {
  return {
    currentDays: dayCount,
    longestDays: dayCount,
    today: toLocalDate(dayjs()),
    isTodayComplete: true,
    completedDates: Array.from({length: dayCount}, (_, index) =>
      toLocalDate(dayjs().subtract(dayCount - 1 - index, 'day')),
    ),
  };
}

/** 12 days up to today, or 11 up to yesterday, after an earlier streak of 20. */
export function createSampleStreak(isTodayComplete = true): Streak {
  const missedDaysAgo = [12, 13, 34, 35, 38];
  const completedDaysAgo = Array.from(
    {length: 45},
    (_, index) => 44 - index,
  ).filter(
    daysAgo =>
      !missedDaysAgo.includes(daysAgo) && (daysAgo > 0 || isTodayComplete),
  );
  return {
    currentDays: isTodayComplete ? 12 : 11,
    longestDays: 20,
    today: toLocalDate(dayjs()),
    isTodayComplete,
    completedDates: completedDaysAgo.map(daysAgo =>
      toLocalDate(dayjs().subtract(daysAgo, 'day')),
    ),
  };
}
