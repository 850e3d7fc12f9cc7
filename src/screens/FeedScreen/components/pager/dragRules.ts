import {clamp} from 'react-native-reanimated';

// Distances and velocities are positive downward, toward the previous page.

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
const OVERDRAG_FACTOR = 0.2;

/** Paging starts only from a scroll boundary. */
export function isScrollDrag(distance: number, range: ScrollRange): boolean {
  'worklet';
  return distance < 0 ? range.hasTextBelow : range.hasTextAbove;
}

/** Returns 1 for the next page, -1 for the previous one, and 0 to stay. */
export function getReleaseStep(pageFraction: number, velocity: number): number {
  'worklet';
  const isFlick = Math.abs(velocity) >= COMMIT_VELOCITY;
  // A flick against the drag cancels it.
  const isCommitted = isFlick
    ? velocity * pageFraction > 0
    : Math.abs(pageFraction) >= COMMIT_PAGE_FRACTION;
  return isCommitted ? -Math.sign(pageFraction) : 0;
}

export function resistOverdrag(
  offset: number,
  bounds: {first: number; last: number},
): number {
  'worklet';
  const boundedOffset = clamp(offset, bounds.first, bounds.last);
  return boundedOffset + (offset - boundedOffset) * OVERDRAG_FACTOR;
}
