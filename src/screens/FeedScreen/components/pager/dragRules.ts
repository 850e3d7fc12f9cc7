import {clamp} from 'react-native-reanimated';

// Distances (in points) and velocities are positive downward, toward the previous page.

interface Release {
  distance: number;
  velocity: number;
  durationMs: number;
}

export interface ScrollRange {
  hasTextAbove: boolean;
  hasTextBelow: boolean;
}

export const NO_SCROLL_RANGE: ScrollRange = {
  hasTextAbove: false,
  hasTextBelow: false,
};

const COMMIT_PAGE_FRACTION = 0.2;
/** In points per second. */
const COMMIT_VELOCITY = 500;
const BRIEF_TOUCH_MS = 300;
const BRIEF_TOUCH_COMMIT_DISTANCE = 40;
const OVERDRAG_FACTOR = 0.2;

/** Paging starts only from a scroll boundary. */
export function isScrollDrag(distance: number, range: ScrollRange): boolean {
  'worklet';
  return distance < 0 ? range.hasTextBelow : range.hasTextAbove;
}

/** Returns 1 for the next page, -1 for the previous one, and 0 to stay. */
export function getReleaseStep(
  {distance, velocity, durationMs}: Release,
  pageHeight: number,
): number {
  'worklet';
  const step = -Math.sign(distance);
  if (Math.abs(velocity) >= COMMIT_VELOCITY) {
    // A flick against the drag cancels it.
    return velocity * distance > 0 ? step : 0;
  }
  // A flick during dropped frames has too few samples to report its velocity.
  const commitDistance =
    durationMs <= BRIEF_TOUCH_MS
      ? BRIEF_TOUCH_COMMIT_DISTANCE
      : COMMIT_PAGE_FRACTION * pageHeight;
  return Math.abs(distance) >= commitDistance ? step : 0;
}

export function resistOverdrag(
  offset: number,
  bounds: {first: number; last: number},
): number {
  'worklet';
  const boundedOffset = clamp(offset, bounds.first, bounds.last);
  return boundedOffset + (offset - boundedOffset) * OVERDRAG_FACTOR;
}
