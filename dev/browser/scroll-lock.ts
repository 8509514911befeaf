const SCROLLING_OVERFLOW = /auto|scroll/;

/**
 * A list disables its scrolling when a row is picked up. A phone obeys at once, but a browser reads
 * `touch-action` only when a touch starts, so it would begin a scroll and cancel the drag.
 */
export function applyScrollLocksMidTouch(): void {
  addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && isScrollLocked(event.target)) event.preventDefault();
    },
    { passive: false },
  );
}

/** True when `target` or an ancestor inside its nearest scroll container forbids panning. */
function isScrollLocked(target: EventTarget | null): boolean {
  if (!(target instanceof Element)) return false;
  const { touchAction, overflow } = getComputedStyle(target);
  if (SCROLLING_OVERFLOW.test(overflow)) return false;
  return touchAction === 'none' || isScrollLocked(target.parentElement);
}
