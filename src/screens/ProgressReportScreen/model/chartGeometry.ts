import type {RatingChange} from '../../../shared/api';

export type PeriodName = 'before' | 'after';

export const periodNames: PeriodName[] = ['before', 'after'];

type BoundName = 'lowerBound' | 'upperBound';

export const boundNames: BoundName[] = ['lowerBound', 'upperBound'];

/** The farthest bound lies this far from the center, which leaves room for its label. */
const MAX_CENTER_DISTANCE = 0.4;
export const LABEL_WIDTH_RATIO = 0.2;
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

/** The labels' centers: above their bounds, unless the range is too narrow for both. */
export function computeLabelPositions({
  lowerBound,
  upperBound,
}: Record<BoundName, number>): Record<BoundName, number> {
  const halfDistance = Math.max(upperBound - lowerBound, LABEL_WIDTH_RATIO) / 2;
  const maxOffset = MAX_CENTER_DISTANCE - halfDistance;
  const middle = Math.min(
    0.5 + maxOffset,
    Math.max(0.5 - maxOffset, (lowerBound + upperBound) / 2),
  );
  return {lowerBound: middle - halfDistance, upperBound: middle + halfDistance};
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
