import {setTimeout as sleep} from 'node:timers/promises';

import type {Locator, Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export type Direction = 'up' | 'down' | 'left' | 'right';

interface TimedTouch {
  type: 'touchStart' | 'touchMove' | 'touchEnd';
  touchPoints: Point[];
  offsetMs: number;
}

const frameMs = 16;
const tapDurationMs = 30;
const tapIntervalMs = 90;

const unitVectors: Record<Direction, Point> = {
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
};

/**
 * Sends each touch on schedule, with an explicit timestamp and without waiting
 * for the page, so that a busy machine changes neither velocity nor intervals.
 */
async function dispatchTouches(
  page: Page,
  touches: TimedTouch[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const acknowledgements = [];
  for (const {offsetMs, ...touch} of touches) {
    await sleep(Math.max(0, startMs + offsetMs - Date.now()));
    const timestamp = (startMs + offsetMs) / 1000;
    acknowledgements.push(
      session.send('Input.dispatchTouchEvent', {...touch, timestamp}),
    );
  }
  await Promise.all(acknowledgements);
  await session.detach();
}

function movePoint(from: Point, direction: Direction, distance: number): Point {
  const {x, y} = unitVectors[direction];
  return {x: from.x + x * distance, y: from.y + y * distance};
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

function getScreenCenter(page: Page): Promise<Point> {
  return getCenter(page.locator('#root'));
}

/** Taps `point`, by default the screen's center, in quick succession. */
export async function tapRepeatedly(
  page: Page,
  tapCount: number,
  point?: Point,
): Promise<void> {
  const touchPoints = [point ?? (await getScreenCenter(page))];
  const touches: TimedTouch[] = [];
  for (let index = 0; index < tapCount; index++) {
    const offsetMs = index * tapIntervalMs;
    touches.push(
      {type: 'touchStart', touchPoints, offsetMs},
      {type: 'touchEnd', touchPoints: [], offsetMs: offsetMs + tapDurationMs},
    );
  }
  await dispatchTouches(page, touches);
}

export function doubleTap(page: Page, point?: Point): Promise<void> {
  return tapRepeatedly(page, 2, point);
}

interface DragOptions {
  from: Point;
  direction: Direction;
  distance: number;
  durationMs: number;
}

/** Moves one finger at constant velocity, with one event per frame. */
export async function drag(
  page: Page,
  {from, direction, distance, durationMs}: DragOptions,
): Promise<void> {
  const moveCount = Math.ceil(durationMs / frameMs);
  const moves = Array.from({length: moveCount}, (_, index): TimedTouch => {
    const progress = (index + 1) / moveCount;
    return {
      type: 'touchMove',
      touchPoints: [movePoint(from, direction, distance * progress)],
      offsetMs: durationMs * progress,
    };
  });
  await dispatchTouches(page, [
    {type: 'touchStart', touchPoints: [from], offsetMs: 0},
    ...moves,
    {type: 'touchEnd', touchPoints: [], offsetMs: durationMs},
  ]);
}

/** A short, fast movement from the screen's center. */
export async function flick(page: Page, direction: Direction): Promise<void> {
  const from = await getScreenCenter(page);
  await drag(page, {from, direction, distance: 60, durationMs: 48});
}

/** A long movement through the center; a horizontal one starts at the edge. */
export async function swipe(page: Page, direction: Direction): Promise<void> {
  const edgeOffset = 8;
  const center = await getScreenCenter(page);
  const isVertical = direction === 'up' || direction === 'down';
  const distance = isVertical ? center.y : 2 * (center.x - edgeOffset);
  const from = movePoint(center, direction, -distance / 2);
  await drag(page, {from, direction, distance, durationMs: 240});
}
