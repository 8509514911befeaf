/**
 * A list disables its scrolling when a row is picked up. A phone obeys at once, but a browser decides
 * when a touch starts, so it would still begin a scroll gesture and cancel the drag.
 */
export function applyScrollLocksMidTouch(): void {
  let touchedList: Element | undefined;

  addEventListener(
    'touchstart',
    (event) => {
      const elements = event.composedPath().filter((target) => target instanceof Element);
      touchedList = elements.find(isScrollEnabled);
    },
    true,
  );
  addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && touchedList && !isScrollEnabled(touchedList)) event.preventDefault();
    },
    { passive: false },
  );
}

function isScrollEnabled(element: Element): boolean {
  return getComputedStyle(element).overflowY === 'auto';
}
