import type {RatingChange} from '../../../shared/api';

export type PeriodName = 'before' | 'after';

export const periodNames: PeriodName[] = ['before', 'after'];

/** The farthest bound lies this far from the center, which leaves room for its label. */
const MAX_CENTER_DISTANCE = 0.42;
/** One scale for every report, so that a small change looks small. */
const RATING_POINTS_PER_HEIGHT_UNIT = 6;
const MAX_EXTRA_HEIGHT = 64;

/** Positions from 0 to 1 on an axis whose center, 0.5, is no change. */
export function computeRangePositions(
  change: RatingChange,
): Record<keyof RatingChange, number> {
  const maxMagnitude = Math.max(1, ...Object.values(change).map(Math.abs));

  function getPosition(value: number): number {
    return 0.5 + (value / maxMagnitude) * MAX_CENTER_DISTANCE;
  }

  return {
    lowerBound: getPosition(change.lowerBound),
    estimate: getPosition(change.estimate),
    upperBound: getPosition(change.upperBound),
  };
}

/** How far each period's column rises above the shorter one. */
export function computeExtraHeights(
  estimate: number,
): Record<PeriodName, number> {
  const height = Math.min(
    MAX_EXTRA_HEIGHT,
    Math.abs(estimate) / RATING_POINTS_PER_HEIGHT_UNIT,
  );
  return estimate > 0 ? {before: 0, after: height} : {before: height, after: 0};
}
