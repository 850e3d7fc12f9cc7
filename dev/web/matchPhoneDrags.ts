const DRAG_THRESHOLD = 10;

/** Makes the browser treat a drag as a phone does. */
export function matchPhoneDrags(): void {
  keepUnscrollableDrags();
  cancelClickAfterDrag();
}

/**
 * A browser cancels the pointer when a touch drags a scroll view, even at its
 * boundary. On a phone, an enclosing gesture keeps receiving that drag.
 */
function keepUnscrollableDrags(): void {
  let start: Touch | undefined;
  document.addEventListener('touchstart', event => {
    start = event.touches[0];
  });
  document.addEventListener(
    'touchmove',
    event => {
      const touch = event.touches[0];
      if (!start || !touch || !event.cancelable) {
        return;
      }
      const distanceY = touch.clientY - start.clientY;
      const distanceX = touch.clientX - start.clientX;
      const canScroll = (target: EventTarget): boolean =>
        target instanceof Element &&
        (Math.abs(distanceY) > Math.abs(distanceX)
          ? canScrollVertically(target, distanceY)
          : isScrollable(getComputedStyle(target).overflowX));
      if (!event.composedPath().some(canScroll)) {
        event.preventDefault();
      }
    },
    {passive: false, capture: true},
  );
}

function isScrollable(overflow: string): boolean {
  return overflow === 'auto' || overflow === 'scroll';
}

function canScrollVertically(element: Element, distanceY: number): boolean {
  const {scrollTop, clientHeight, firstElementChild} = element;
  // scrollHeight would include an entering view's transform, which a phone does not scroll to.
  const contentHeight = firstElementChild?.clientHeight ?? 0;
  const range =
    distanceY > 0 ? scrollTop : contentHeight - clientHeight - scrollTop;
  return range > 1 && isScrollable(getComputedStyle(element).overflowY);
}

/** A mouse clicks whatever it has dragged, such as an option on a card. A finger does not. */
function cancelClickAfterDrag(): void {
  let start = {x: 0, y: 0};
  document.addEventListener('pointerdown', event => (start = event), true);
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isFromPointer && distance > DRAG_THRESHOLD) {
        event.stopPropagation();
      }
    },
    true,
  );
}
