import {useLayoutEffect, useRef, useState, type RefObject} from 'react';
import {useWindowDimensions, type View} from 'react-native';

/** The space savings in force. Each one includes those before it. */
export interface CardLayout {
  /** The art shrinks to a 52-point header. */
  isHeaderCollapsed: boolean;
  /** The stem and options use smaller text. */
  isTextDense: boolean;
  /** Options that are neither picked nor correct are hidden after the answer. */
  hasMarkedOptionsOnly: boolean;
  /** Option labels and prompts are hidden, and the explanation uses smaller text. */
  isAbridged: boolean;
  /** The result is one line, pinned with the grades below the body. */
  isResultPinned: boolean;
  /** The body still overflows, so a hint says to scroll it. */
  isScrolling: boolean;
}

interface CardLayoutResult {
  layout: CardLayout;
  viewportRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
  /** For the content's `onLayout`. */
  fitContent: () => void;
}

const LAST_STEP = 6;

/**
 * Applies space savings, one step at a time, until the content fits the
 * viewport. The steps run in layout effects, so only the last one is painted.
 * A new `contentKey` starts again from the full layout.
 */
export function useCardLayout(contentKey: string): CardLayoutResult {
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const {width, height, fontScale} = useWindowDimensions();
  const key = [contentKey, width, height, fontScale].join();
  const [fit, setFit] = useState({key, step: 0});
  const step = fit.key === key ? fit.step : 0;

  function fitContent(): void {
    const viewportHeight = viewportRef.current?.offsetHeight ?? 0;
    const contentHeight = contentRef.current?.offsetHeight ?? 0;
    // Both heights are rounded, so they can differ by a point without overflow.
    if (
      step < LAST_STEP &&
      viewportHeight > 0 &&
      contentHeight > viewportHeight + 1
    ) {
      setFit({key, step: step + 1});
    }
  }

  useLayoutEffect(fitContent, [key, step]);

  return {
    layout: {
      isHeaderCollapsed: step >= 1,
      isTextDense: step >= 2,
      hasMarkedOptionsOnly: step >= 3,
      isAbridged: step >= 4,
      isResultPinned: step >= 5,
      isScrolling: step >= LAST_STEP,
    },
    viewportRef,
    contentRef,
    fitContent,
  };
}
