import { deferAudioUntilGesture } from './audio';
import { applyScrollLocksMidTouch } from './scroll-lock';

const OVERLAY_SELECTOR = '[role=dialog]';

/** Removes browser behaviours that a phone does not have. */
export function emulatePhoneBehavior(): void {
  ignoreClickAfterLongPress();
  preventClippedViewScrolling();
  applyScrollLocksMidTouch();
  deferAudioUntilGesture();
}

/** On release, a browser clicks the sheet that a long press has just opened under the finger. */
function ignoreClickAfterLongPress(): void {
  const findOverlay = (event: Event): Element | null =>
    event.target instanceof Element ? event.target.closest(OVERLAY_SELECTOR) : null;
  let pressedOverlay: Element | null = null;

  addEventListener('pointerdown', (event) => (pressedOverlay = findOverlay(event)), true);
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && findOverlay(event) !== pressedOverlay) event.stopPropagation();
    },
    true,
  );
}

/** A browser scrolls `overflow: hidden` views to reveal a control in a sheet that is sliding in. */
function preventClippedViewScrolling(): void {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof Element) || getComputedStyle(target).overflow !== 'hidden') return;
      // A list scrolls itself while one of its rows is dragged.
      if (target.matches('[role=list]')) return;
      if (target.closest(OVERLAY_SELECTOR) || target.querySelector(OVERLAY_SELECTOR))
        target.scrollTop = 0;
    },
    true,
  );
}
