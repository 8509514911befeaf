import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { formatCount } from '@/src/chart/text';

import { seedCharts } from './storage';
import { dragTouch, getButton, getCenter, tapButton } from './touch';

/** The distance from the edges of the Grooves list at which a scrolling drag starts and ends. */
const DRAG_MARGIN = 20;
const MAX_DRAG_COUNT = 20;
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

/** Inserts from the built-in collection with the fewest touches, scrolling its list by drags. */
export async function insertPattern(
  page: Page,
  name: string,
  { tab = 'Grooves', measureCount }: InsertOptions = {},
): Promise<void> {
  await tapButton(page, 'Grooves');
  await selectRadio(page, tab);
  if (measureCount) await selectRadio(page, formatCount(measureCount, 'measure'));

  const list = page.getByTestId('pattern-list');
  const insertButton = getButton(page, `Insert ${name}`);
  await expect(list).toBeInViewport({ ratio: 0.99 });
  await getButton(page, /^Insert /)
    .nth(4)
    .waitFor();
  for (let dragCount = 0; !(await isInside(insertButton, list)); dragCount++) {
    if (dragCount === MAX_DRAG_COUNT) throw new Error(`The ${tab} tab has no pattern "${name}"`);
    await dragListUp(list);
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
  if ((await element.count()) === 0) return false;
  const [inner, outer] = await Promise.all([element.boundingBox(), container.boundingBox()]);
  return inner !== null && outer !== null && inner.y + inner.height <= outer.y + outer.height;
}

async function dragListUp(list: Locator): Promise<void> {
  const page = list.page();
  const { x, y } = await getCenter(list);
  const distance = (await list.evaluate((element) => element.clientHeight)) / 2 - DRAG_MARGIN;
  await dragTouch(
    page,
    { x, y: y + distance },
    { x, y: y - distance },
    { beforeRelease: () => page.waitForTimeout(DRAG_REST_MS) },
  );
}
