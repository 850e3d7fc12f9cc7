import {tiers, tierThresholds} from '../../../entities/rating';
import type {Tier} from '../../../shared/api';

/** Lengths are in a square of this size, with the origin at its center. */
export const RADAR_SIZE = 300;
export const RADAR_VIEW_BOX = `${-RADAR_SIZE / 2} ${-RADAR_SIZE / 2} ${RADAR_SIZE} ${RADAR_SIZE}`;
export const MAX_RADIUS = 116;
export const MIN_RADIUS = 14;

const CENTER_RATING = 400;
const MIN_OUTER_RATING = 1500;

export interface Point {
  x: number;
  y: number;
}

export interface RadarVertex extends Point {
  isRated: boolean;
}

export interface RadarRing {
  tier: Tier;
  radius: number;
}

export interface RadarGeometry {
  vertices: RadarVertex[];
  /** One ring for each tier threshold on the scale. */
  rings: RadarRing[];
  /** The axis with the lowest rating, which has the most room for the rings' emblems. */
  emblemAxisIndex: number;
}

/** Axis 0 points up, and the others follow clockwise. */
export function getAxisPoint(
  axisIndex: number,
  axisCount: number,
  radius: number,
): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

/** `ratings` has one entry per axis, null where it is unrated. */
export function computeRadarGeometry(
  ratings: Array<number | null>,
): RadarGeometry {
  const values = ratings.map(rating => rating ?? CENTER_RATING);
  const outerRating =
    Math.ceil(Math.max(MIN_OUTER_RATING, ...values) / 100) * 100;

  function getRadius(rating: number): number {
    const ratio = (rating - CENTER_RATING) / (outerRating - CENTER_RATING);
    return Math.max(MIN_RADIUS, ratio * MAX_RADIUS);
  }

  return {
    vertices: values.map((value, index) => ({
      ...getAxisPoint(index, values.length, getRadius(value)),
      isRated: ratings[index] !== null,
    })),
    rings: tiers
      .filter(tier => tier !== 'easy' && tierThresholds[tier] <= outerRating)
      .map(tier => ({tier, radius: getRadius(tierThresholds[tier])})),
    emblemAxisIndex: values.lastIndexOf(Math.min(...values)),
  };
}
