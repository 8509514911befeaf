import { expect, type Page } from '@playwright/test';

import type { ChartContent } from '@/src/chart/model';

import { getMeasureHeading } from './editor';
import { readChartRecord } from './storage';
import {
  dragTouch,
  getCenter,
  tapButton,
  tapWithoutScrolling,
  type DragOptions,
  type Point,
} from './touch';

/** Opens the measure menu and taps one of its buttons. */
export async function tapMeasureAction(page: Page, name: string | RegExp): Promise<void> {
  await tapButton(page, 'Measure menu');
  await tapButton(page, name);
}

export async function nameSection(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Measure menu');
  await tapWithoutScrolling(page.getByRole('radio', { name, exact: true }));
}

/** Takes measure numbers, which must both be visible on the staff. */
export async function selectRange(
  page: Page,
  firstNumber: number,
  lastNumber: number,
): Promise<void> {
  await tapButton(page, `Measure ${firstNumber}`);
  await getMeasureHeading(page).tap();
  await tapButton(page, `Measure ${lastNumber}`);
}

export async function openReorderSheet(page: Page): Promise<void> {
  await tapMeasureAction(page, 'Reorder');
  await expect(page.getByRole('list')).toBeInViewport({ ratio: 0.99 });
}

export function getGripCenter(page: Page, measureNumber: number): Promise<Point> {
  return getCenter(page.getByTestId(`grip-${measureNumber}`));
}

/** Holds the Reorder row at `start` until it is picked up, then drags it vertically to `endY`. */
export async function dragRow(
  page: Page,
  start: Point,
  endY: number,
  options?: DragOptions,
): Promise<void> {
  const beforeMove = () => expect(page.getByRole('list')).toHaveCSS('overflow-y', 'hidden');
  await dragTouch(page, start, { x: start.x, y: endY }, { ...options, beforeMove });
}

/** Waits until `select` of the saved content equals `expected`. */
export async function expectSaved<Value>(
  page: Page,
  chartId: string,
  select: (content: ChartContent) => Value,
  expected: Value,
): Promise<void> {
  const readSelection = async (): Promise<unknown> => {
    const record = await readChartRecord(page, chartId);
    return record && select(record.content);
  };
  await expect.poll(readSelection).toEqual(expected);
}
