import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { formatCount } from '@/src/chart/text';
import { findPattern } from '@/test/patterns';

import { seedCharts } from './storage';
import { dragTouch, getButton, getCenter, tapButton } from './touch';

/** The distance from the edges of a list at which a scrolling drag starts and ends. */
const DRAG_MARGIN = 20;
const MAX_DRAG_COUNT = 6;
/** A finger that rests this long before it lifts starts no momentum scroll. */
const DRAG_REST_MS = 150;

interface InsertOptions {
  tab?: 'Grooves' | 'Fills' | 'Rudiments';
  measureCount?: number;
}

/** Stores `content`, opens it in the Editor and returns the chart's id. */
export async function openEditor(page: Page, content: ChartContent): Promise<string> {
  const [chartId] = await seedCharts(page, [content]);
  await page.goto(`/chart/${chartId}`);
  await getMeasureHeading(page).waitFor();
  return chartId;
}

/** `count` is what the pad's label says after "beat", such as "2 e". */
export function getPad(page: Page, rowName: string, count: string): Locator {
  return page.getByLabel(new RegExp(`^${escapeRegExp(`${rowName}, beat ${count},`)}`));
}

export async function tapPad(page: Page, rowName: string, ...counts: string[]): Promise<void> {
  for (const count of counts) await getPad(page, rowName, count).tap();
}

export async function expectPad(
  page: Page,
  rowName: string,
  count: string,
  expectedValue: string,
): Promise<void> {
  await expect(getPad(page, rowName, count)).toHaveAttribute(
    'aria-label',
    `${rowName}, beat ${count}, ${expectedValue}`,
  );
}

export function getMeasureHeading(page: Page): Locator {
  return page.getByLabel(/^Measure \d+ of \d+,/);
}

export async function expectSelectedMeasure(
  page: Page,
  measureNumber: number,
  measureCount?: number,
): Promise<void> {
  const expectedLabel = new RegExp(`^Measure ${measureNumber} of ${measureCount ?? '\\d+'},`);
  await expect(getMeasureHeading(page)).toHaveAttribute('aria-label', expectedLabel);
}

/** On the last measure this adds one. */
export async function goToNextMeasure(page: Page): Promise<void> {
  await tapButton(page, /^(Next|Add) measure$/);
}

export async function undoEdit(page: Page): Promise<void> {
  await tapButton(page, 'Undo');
}

/** Taps a radio button, unless it is already selected. */
export async function selectRadio(page: Page, name: string): Promise<void> {
  const radio = page.getByRole('radio', { name, exact: true });
  if (!(await radio.isChecked())) await radio.tap();
}

/** Inserts from the built-in collection. A pattern that is not in view is reached by its category. */
export async function insertPattern(
  page: Page,
  name: string,
  { tab = 'Grooves', measureCount }: InsertOptions = {},
): Promise<void> {
  const list = page.getByTestId('pattern-list');
  await tapButton(page, 'Grooves');
  await expect(list).toBeInViewport({ ratio: 0.99 });
  await selectRadio(page, tab);
  // The render that checks a tab also replaces the list.
  await expect(page.getByRole('radio', { name: tab, exact: true })).toBeChecked();
  if (measureCount) await selectRadio(page, formatCount(measureCount, 'measure'));

  const insertButton = getButton(page, `Insert ${name}`);
  await getButton(page, /^Insert /)
    .first()
    .waitFor();
  if (!(await isInside(insertButton, list))) {
    const filter = page.getByRole('radiogroup', { name: 'Category' });
    const categoryChip = filter.getByRole('radio', {
      name: findPattern(name).category,
      exact: true,
    });
    await dragIntoView(categoryChip, filter, 'x');
    await categoryChip.tap();
    await dragIntoView(insertButton, list, 'y');
  }
  await insertButton.tap();
  await list.waitFor({ state: 'detached' });
}

/** Returns a function that reads how many times a finger has touched the screen since this call. */
export async function startTouchCount(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { touchCount: 0 };
    window.addEventListener('touchstart', () => state.touchCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ touchCount }) => touchCount);
}

async function isInside(element: Locator, container: Locator): Promise<boolean> {
  // Also waits until the container has stopped moving.
  await container.scrollIntoViewIfNeeded();
  if ((await element.count()) === 0) return false;
  const [inner, outer] = await Promise.all([element.boundingBox(), container.boundingBox()]);
  if (!inner || !outer) return false;
  return (
    inner.x + inner.width / 2 < outer.x + outer.width &&
    inner.y + inner.height / 2 < outer.y + outer.height
  );
}

/** Scrolls by touch, because the scrolling that `tap` does by itself would not be counted. */
async function dragIntoView(element: Locator, container: Locator, axis: 'x' | 'y'): Promise<void> {
  const page = container.page();
  const center = await getCenter(container);
  const size = await container.evaluate(({ clientWidth, clientHeight }) => ({
    x: clientWidth,
    y: clientHeight,
  }));
  const distance = size[axis] / 2 - DRAG_MARGIN;
  const [start, end] = [distance, -distance].map((offset) => ({
    ...center,
    [axis]: center[axis] + offset,
  }));

  for (let dragCount = 0; !(await isInside(element, container)); dragCount++) {
    if (dragCount === MAX_DRAG_COUNT)
      throw new Error(`${element} is not in view after ${dragCount} drags`);
    await dragTouch(page, start, end, { beforeRelease: () => page.waitForTimeout(DRAG_REST_MS) });
  }
}
