import type { ChartContent, Hairpin } from './model';

export interface SlotPosition {
  measureIndex: number;
  slot: number;
}

/** A hairpin with its anchors resolved to measure indexes. Both ends are inclusive. */
export interface HairpinSpan {
  hairpin: Hairpin;
  start: SlotPosition;
  end: SlotPosition;
}

export function comparePositions(a: SlotPosition, b: SlotPosition): number {
  return a.measureIndex - b.measureIndex || a.slot - b.slot;
}

/** Sorted by start. An anchor whose measure is not in `measureOrder` has `measureIndex` -1. */
export function listHairpinSpans(content: ChartContent): HairpinSpan[] {
  if (content.hairpins.length === 0) return [];
  const indexById = new Map(content.measureOrder.map((measureId, index) => [measureId, index]));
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
