import type { MeasureRange } from './measure-range';
import { getMeasureAt, getMeasureIndexes } from './measures';
import type { ChartContent, Hairpin } from './model';
import { getMeasureGrid } from './slot-grid';

export interface SlotPosition {
  measureIndex: number;
  slot: number;
}

/** Both ends are inclusive. */
export interface SlotSpan {
  start: SlotPosition;
  end: SlotPosition;
}

/** A hairpin with its anchors resolved to measure indexes. */
export interface HairpinSpan extends SlotSpan {
  hairpin: Hairpin;
}

export function comparePositions(a: SlotPosition, b: SlotPosition): number {
  return a.measureIndex - b.measureIndex || a.slot - b.slot;
}

export function getLastPosition(content: ChartContent, measureIndex: number): SlotPosition {
  const { slots } = getMeasureGrid(content, getMeasureAt(content, measureIndex));
  return { measureIndex, slot: slots.length - 1 };
}

/** Returns the span from the first slot of `range` to its last. */
export function getRangeSpan(content: ChartContent, range: MeasureRange): SlotSpan {
  return {
    start: { measureIndex: range.startIndex, slot: 0 },
    end: getLastPosition(content, range.endIndex),
  };
}

/** Returns the measures that `span` touches. */
export function getSpanRange({ start, end }: SlotSpan): MeasureRange {
  return { startIndex: start.measureIndex, endIndex: end.measureIndex };
}

/** Sorted by start. An anchor whose measure is not in `measureOrder` has `measureIndex` -1. */
export function listHairpinSpans(content: ChartContent): HairpinSpan[] {
  if (content.hairpins.length === 0) return [];
  const indexById = getMeasureIndexes(content);
  const resolveAnchor = (measureId: string, slot: number): SlotPosition => ({
    measureIndex: indexById.get(measureId) ?? -1,
    slot,
  });
  return content.hairpins
    .map((hairpin) => ({
      hairpin,
      start: resolveAnchor(hairpin.startMeasureId, hairpin.startSlot),
      end: resolveAnchor(hairpin.endMeasureId, hairpin.endSlot),
    }))
    .sort((a, b) => comparePositions(a.start, b.start));
}

/** True when the spans share at least one slot. */
export function areOverlapping(a: SlotSpan, b: SlotSpan): boolean {
  return comparePositions(a.start, b.end) <= 0 && comparePositions(b.start, a.end) <= 0;
}
