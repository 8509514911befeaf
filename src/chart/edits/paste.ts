import { getRangeLength, type MeasureRange } from '../measure-range';
import { canAddMeasures } from '../measures';
import type { ChartContent, CreateId } from '../model';
import {
  countMeasuresToInsert,
  getWriteRange,
  insertEmptyMeasures,
  reserveMeasures,
} from './arrangement';
import { copyMeasures, repeatClip, writeClip, type MeasureClip } from './clips';

// Every edit in this file does nothing when the chart would exceed the measure limit.

/** Inserts a copy of `range` directly after it. */
export function duplicateMeasures(
  content: ChartContent,
  range: MeasureRange,
  createId: CreateId,
): ChartContent {
  return insertClip(content, range.endIndex + 1, copyMeasures(content, range), createId);
}

export function insertClip(
  content: ChartContent,
  atIndex: number,
  clip: MeasureClip,
  createId: CreateId,
): ChartContent {
  const count = clip.patterns.length;
  if (!canAddMeasures(content, count)) return content;
  return writeClip(insertEmptyMeasures(content, atIndex, count, createId), atIndex, clip, createId);
}

export function canPasteMeasures(
  content: ChartContent,
  measureIndex: number,
  clip: MeasureClip,
): boolean {
  const insertCount = countMeasuresToInsert(content, measureIndex, clip.patterns.length);
  return canAddMeasures(content, insertCount);
}

/** Writes `clip` to `getWriteRange`: into empty measures first, and never over a note. */
export function pasteMeasures(
  content: ChartContent,
  measureIndex: number,
  clip: MeasureClip,
  createId: CreateId,
): ChartContent {
  if (!canPasteMeasures(content, measureIndex, clip)) return content;
  const count = clip.patterns.length;
  const { startIndex } = getWriteRange(content, measureIndex, count);
  const reserved = reserveMeasures(content, measureIndex, count, createId);
  return writeClip(reserved, startIndex, clip, createId);
}

export function canPasteOverRange(
  content: ChartContent,
  range: MeasureRange,
  clip: MeasureClip,
): boolean {
  return canAddMeasures(content, clip.patterns.length - getRangeLength(range));
}

/**
 * Overwrites `range` with as many whole copies of `clip` as fit. A clip that is longer than
 * `range` lengthens it, so no measure outside `range` is overwritten.
 */
export function pasteOverRange(
  content: ChartContent,
  range: MeasureRange,
  clip: MeasureClip,
  createId: CreateId,
): ChartContent {
  if (!canPasteOverRange(content, range, clip)) return content;
  const clipLength = clip.patterns.length;
  const rangeLength = getRangeLength(range);
  const copyCount = Math.max(1, Math.floor(rangeLength / clipLength));
  const missingCount = clipLength - rangeLength;
  const lengthened = insertEmptyMeasures(content, range.endIndex + 1, missingCount, createId);
  return writeClip(lengthened, range.startIndex, repeatClip(clip, copyCount), createId);
}
