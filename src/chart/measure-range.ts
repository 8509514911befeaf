import { range } from 'es-toolkit';

import type { ChartContent } from './model';

/** Consecutive measures, by zero-based index. Both ends are inclusive. */
export interface MeasureRange {
  startIndex: number;
  endIndex: number;
}

/** Accepts the two ends in either order. One index gives a range of one measure. */
export function createRange(index: number, otherIndex: number = index): MeasureRange {
  return { startIndex: Math.min(index, otherIndex), endIndex: Math.max(index, otherIndex) };
}

export function createRangeOfLength(startIndex: number, length: number): MeasureRange {
  return { startIndex, endIndex: startIndex + length - 1 };
}

export function getChartRange(content: ChartContent): MeasureRange {
  return createRangeOfLength(0, content.measureOrder.length);
}

export function getRangeLength({ startIndex, endIndex }: MeasureRange): number {
  return endIndex - startIndex + 1;
}

export function isInRange({ startIndex, endIndex }: MeasureRange, measureIndex: number): boolean {
  return measureIndex >= startIndex && measureIndex <= endIndex;
}

export function listRangeIndexes({ startIndex, endIndex }: MeasureRange): number[] {
  return range(startIndex, endIndex + 1);
}

/** Returns "Measure 2" or "Measures 2–5". */
export function formatRange({ startIndex, endIndex }: MeasureRange): string {
  return startIndex === endIndex
    ? `Measure ${startIndex + 1}`
    : `Measures ${startIndex + 1}–${endIndex + 1}`;
}
