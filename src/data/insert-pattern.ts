import {
  countMeasuresToInsert,
  getWriteRange,
  reserveMeasures,
} from '@/src/chart/edits/arrangement';
import { regridMeasure, setMeasurePattern, type MeasurePattern } from '@/src/chart/edits/grid';
import { setSectionName } from '@/src/chart/edits/marks';
import { getRangeLength, listRangeIndexes, type MeasureRange } from '@/src/chart/measure-range';
import { canAddMeasures, getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, CreateId, Subdivision, TimeSig } from '@/src/chart/model';
import { getMeasureTimeSig, TIME_SIGS } from '@/src/chart/time-signatures';

import { parsePatternMeasures, type Pattern } from './pattern';

export interface Insertion {
  pattern: Pattern;
  /** The selected measure. Writing starts there if it is empty, otherwise after it. */
  measureIndex: number;
  /** A pattern that is longer than this is written once, in full. */
  measureCount: number;
  /** Starts a section named after the pattern, unless the first measure already starts one. */
  isTitled?: boolean;
}

/** Returns the measures that `insertPattern` writes, as indexes into its result. */
export function getInsertionRange(content: ChartContent, insertion: Insertion): MeasureRange {
  const { pattern, measureIndex, measureCount } = insertion;
  return getWriteRange(content, measureIndex, Math.max(measureCount, pattern.measures.length));
}

/** False when the chart would exceed the measure limit. */
export function canInsertPattern(content: ChartContent, insertion: Insertion): boolean {
  const count = getRangeLength(getInsertionRange(content, insertion));
  return canAddMeasures(content, countMeasuresToInsert(content, insertion.measureIndex, count));
}

/**
 * Repeats a groove or rudiment over empty measures, which keep their marks, and adds the measures
 * that are missing. Does nothing when the chart would exceed the measure limit.
 */
export function insertPattern(
  content: ChartContent,
  insertion: Insertion,
  createId: CreateId,
): ChartContent {
  if (!canInsertPattern(content, insertion)) return content;
  const range = getInsertionRange(content, insertion);
  const sources = parsePatternMeasures(insertion.pattern);
  const inserted = listRangeIndexes(range).reduce(
    (written, measureIndex, offset) =>
      writeMeasure(written, measureIndex, sources[offset % sources.length]),
    reserveMeasures(content, insertion.measureIndex, getRangeLength(range), createId),
  );
  const needsTitle = insertion.isTitled && !getMeasureAt(inserted, range.startIndex).section;
  return needsTitle ? setSectionName(inserted, range.startIndex, insertion.pattern.name) : inserted;
}

/**
 * The measure takes the time signature of `source`, unless it has a shorter one of its own, to which
 * `source` is cut. While its time signature stays, its grid never becomes coarser.
 */
function writeMeasure(
  content: ChartContent,
  measureIndex: number,
  source: MeasurePattern,
): ChartContent {
  const target = getMeasureAt(content, measureIndex);
  const timeSig = getMeasureTimeSig(content, target);
  const written = setMeasurePattern(content, measureIndex, source);
  const isCut = target.timeSig !== undefined && hasFewerBeats(timeSig, source.timeSig);
  if (timeSig !== source.timeSig && !isCut) return written;

  const subdivision = Math.max(target.subdivision, source.subdivision) as Subdivision;
  return regridMeasure(written, measureIndex, { timeSig, subdivision });
}

/** False for time signatures with different beat units. */
function hasFewerBeats(timeSig: TimeSig, otherTimeSig: TimeSig): boolean {
  const [info, otherInfo] = [TIME_SIGS[timeSig], TIME_SIGS[otherTimeSig]];
  return info.beatUnit === otherInfo.beatUnit && info.beatCount < otherInfo.beatCount;
}
