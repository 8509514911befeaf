import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface DragOptions {
  /** Time between touching down and the first move. */
  holdMs?: number;
  stepCount?: number;
  /** Runs after `holdMs`, before the first move. */
  beforeMove?: () => Promise<unknown>;
  /** Runs while the finger is still down. */
  beforeRelease?: () => Promise<unknown>;
}

/** After a shorter touch, desktop Chromium also clicks whatever has appeared under the finger. */
const LONG_PRESS_MS = 1200;
/** A finger that rests this long before lifting starts no fling. */
const FLING_TIMEOUT_MS = 120;
/** Moves carry their own timestamps: on a busy machine their velocity would be measured as 0. */
const MOVE_INTERVAL_MS = 16;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}

/** For counted touches: `tap` alone would scroll to its target without a touch. */
export async function tapWithoutScrolling(locator: Locator): Promise<void> {
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  await locator.tap();
}

/** Waits until `locator` has stopped moving, then returns its centre. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragTouch(
  page: Page,
  start: Point,
  end: Point,
  { holdMs = 0, stepCount = 12, beforeMove, beforeRelease }: DragOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // The page's own timer: on a busy machine it fires after the app's long-press timer.
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), holdMs);
  await beforeMove?.();
  const startMs = Date.now();
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    const timestamp = (startMs + step * MOVE_INTERVAL_MS) / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
      timestamp,
    });
  }
  await beforeRelease?.();
  // Chromium ignores the next tap while a fling is running.
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function longPressElement(locator: Locator): Promise<void> {
  const center = await getCenter(locator);
  await dragTouch(locator.page(), center, center, { holdMs: LONG_PRESS_MS, stepCount: 0 });
}
