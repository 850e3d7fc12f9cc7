import {renderHook} from '@testing-library/react-native';
import type {View} from 'react-native';

import {useCardLayout} from './useCardLayout';

const VIEWPORT_HEIGHT = 600;
const SAVING_PER_STEP = 50;

/** Stands in for the native layout pass, and returns the savings in force. */
function useSavings(fullContentHeight: number) {
  const {layout, viewportRef, contentRef} = useCardLayout(
    String(fullContentHeight),
  );
  const savings = Object.entries(layout).flatMap(([name, isApplied]) =>
    isApplied ? [name] : [],
  );
  viewportRef.current = {offsetHeight: VIEWPORT_HEIGHT} as View;
  contentRef.current = {
    offsetHeight: fullContentHeight - SAVING_PER_STEP * savings.length,
  } as View;
  return savings;
}

it.each([
  [600, []],
  [650, ['isHeaderCollapsed']],
  [700, ['isHeaderCollapsed', 'isTextDense']],
  [750, ['isHeaderCollapsed', 'isTextDense', 'hasMarkedOptionsOnly']],
])('content of %d points needs the savings %j', (height, expectedSavings) => {
  const {result} = renderHook(useSavings, {initialProps: height});

  expect(result.current).toEqual(expectedSavings);
});

it.each([
  [850, 'isResultPinned'],
  [2000, 'isScrolling'],
])('content of %d points ends at %s', (height, expectedLastSaving) => {
  const {result} = renderHook(useSavings, {initialProps: height});

  expect(result.current.at(-1)).toBe(expectedLastSaving);
});

it('returns to the full layout for new content that fits', () => {
  const {result, rerender} = renderHook(useSavings, {initialProps: 2000});

  rerender(600);

  expect(result.current).toEqual([]);
});
