import type {TFunction} from 'i18next';

import type {RatingPoint} from '../../../shared/api';
import {formatRelativeDate} from '../../../shared/format';

/** Labels for the graph's start, middle and end. One that repeats another is empty. */
export function listDateLabels(
  t: TFunction,
  points: RatingPoint[],
  now: Date,
): string[] {
  function formatPointDate(index: number): string {
    return formatRelativeDate(t, points[index]?.at ?? now, now);
  }

  const start = formatPointDate(0);
  const middle = formatPointDate(Math.floor((points.length - 1) / 2));
  const end = formatPointDate(points.length - 1);
  return [
    start === end ? '' : start,
    middle === start || middle === end ? '' : middle,
    end,
  ];
}
