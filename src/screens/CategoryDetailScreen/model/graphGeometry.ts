import {INITIAL_RATING, tiers, tierThresholds} from '../../../entities/rating';
import type {RatingPoint, Tier} from '../../../shared/api';

export const PLOT_HEIGHT = 176;
export const BAND_LABEL_HEIGHT = 24;

const BAND_LABEL_WIDTH = 96;
const LEFT_PADDING = 8;
/** Room for the marker at the end of the line. */
const RIGHT_PADDING = 16;
/** Room above the top tick and below the bottom one for a neighboring tier's label. */
const VERTICAL_PADDING = 26;
const MIN_TICK_INTERVAL = 200;
const MAX_TICK_COUNT = 5;

export interface Point {
  x: number;
  y: number;
}

export interface TierBand {
  tier: Tier;
  top: number;
  bottom: number;
  /** A lower corner that no line crosses, or null if the label fits nowhere. */
  labelSide: 'left' | 'right' | null;
}

export interface GraphGeometry {
  ratingLine: Point[];
  firstAttemptLine: Point[];
  ticks: Array<{rating: number; y: number}>;
  bands: TierBand[];
}

type Sample = Omit<RatingPoint, 'at'>;

const initialSample: Sample = {
  attemptNumber: 0,
  rating: INITIAL_RATING,
  firstAttemptRating: INITIAL_RATING,
};

/** Ascending round ratings that strictly enclose the range and align with the tier thresholds. */
function listTickRatings(
  minRating: number,
  maxRating: number,
  interval = MIN_TICK_INTERVAL,
): number[] {
  const origin = tierThresholds.medium;
  const firstIndex = Math.ceil((minRating - origin) / interval) - 1;
  const lastIndex = Math.floor((maxRating - origin) / interval) + 1;
  const tickCount = lastIndex - firstIndex + 1;
  return tickCount > MAX_TICK_COUNT
    ? listTickRatings(minRating, maxRating, 2 * interval)
    : Array.from(
        {length: tickCount},
        (_, index) => origin + (firstIndex + index) * interval,
      );
}

function findLabelSide(
  top: number,
  bottom: number,
  linePoints: Point[],
  width: number,
): TierBand['labelSide'] {
  if (bottom - top < BAND_LABEL_HEIGHT) {
    return null;
  }
  const pointsInLabelRow = linePoints.filter(
    ({y}) => y > bottom - BAND_LABEL_HEIGHT && y < bottom,
  );
  if (pointsInLabelRow.every(({x}) => x > BAND_LABEL_WIDTH)) {
    return 'left';
  }
  return pointsInLabelRow.every(({x}) => x < width - BAND_LABEL_WIDTH)
    ? 'right'
    : null;
}

function listTierBands(
  getY: (rating: number) => number,
  linePoints: Point[],
  width: number,
): TierBand[] {
  return tiers.flatMap((tier, index) => {
    const nextTier = tiers[index + 1];
    const top = nextTier ? Math.max(0, getY(tierThresholds[nextTier])) : 0;
    const bottom =
      tier === 'easy'
        ? PLOT_HEIGHT
        : Math.min(PLOT_HEIGHT, getY(tierThresholds[tier]));
    return bottom > top
      ? {
          tier,
          top,
          bottom,
          labelSide: findLabelSide(top, bottom, linePoints, width),
        }
      : [];
  });
}

/** Lays out at least one point by attempt number. Both lines start at the initial rating. */
export function computeGraphGeometry(
  points: RatingPoint[],
  width: number,
): GraphGeometry {
  const samples = [initialSample, ...points];
  const ratings = samples.flatMap(sample => [
    sample.rating,
    sample.firstAttemptRating,
  ]);
  const attemptCount = Math.max(...samples.map(sample => sample.attemptNumber));
  const tickRatings = listTickRatings(
    Math.min(...ratings),
    Math.max(...ratings),
  );
  const topRating = Math.max(...tickRatings);
  const ratingSpan = topRating - Math.min(...tickRatings);

  function getY(rating: number): number {
    return (
      VERTICAL_PADDING +
      ((topRating - rating) / ratingSpan) * (PLOT_HEIGHT - 2 * VERTICAL_PADDING)
    );
  }

  function createLine(field: 'rating' | 'firstAttemptRating'): Point[] {
    return samples.map(sample => ({
      x:
        LEFT_PADDING +
        (sample.attemptNumber / attemptCount) *
          (width - LEFT_PADDING - RIGHT_PADDING),
      y: getY(sample[field]),
    }));
  }

  const ratingLine = createLine('rating');
  const firstAttemptLine = createLine('firstAttemptRating');
  return {
    ratingLine,
    firstAttemptLine,
    ticks: tickRatings.map(rating => ({rating, y: getY(rating)})),
    bands: listTierBands(getY, [...ratingLine, ...firstAttemptLine], width),
  };
}
