import { isEqual } from 'es-toolkit';

import {
  areOverlapping,
  comparePositions,
  listHairpinSpans,
  type HairpinSpan,
  type SlotPosition,
  type SlotSpan,
} from '../hairpin-spans';
import { getChartRange, isInRange } from '../measure-range';
import { getMeasureAt } from '../measures';
import type { ChartContent, Hairpin, HairpinType } from '../model';
import { getMeasureGrid, hasSlot } from '../slot-grid';
import { produce } from './update';

export interface HairpinInput {
  id: string;
  type: HairpinType;
  span: SlotSpan;
}

/**
 * Each of `inputs` replaces the hairpin with its id and those that it overlaps. An input whose span
 * fails `isHairpinSpanValid` is ignored.
 */
export function addHairpins(content: ChartContent, inputs: readonly HairpinInput[]): ChartContent {
  const validInputs = inputs.filter(({ span }) => isHairpinSpanValid(content, span));
  const isReplaced = (stored: HairpinSpan): boolean =>
    validInputs.some(({ id, span }) => id === stored.hairpin.id || areOverlapping(span, stored));
  const keptSpans = listHairpinSpans(content).filter((stored) => !isReplaced(stored));
  return setHairpins(content, [
    ...keptSpans.map(({ hairpin }) => hairpin),
    ...validInputs.map(({ id, type, span }) => ({ id, type, ...getAnchors(content, span) })),
  ]);
}

export function removeHairpin(content: ChartContent, id: string): ChartContent {
  const hairpins = content.hairpins.filter((hairpin) => hairpin.id !== id);
  return setHairpins(content, hairpins);
}

/** True when both ends exist in `content` and the start precedes the end. */
export function isHairpinSpanValid(content: ChartContent, { start, end }: SlotSpan): boolean {
  return (
    hasPosition(content, start) && hasPosition(content, end) && comparePositions(start, end) < 0
  );
}

/**
 * Stores `hairpins` in chart order, without those whose ends meet or are swapped and those that
 * overlap an earlier one.
 */
export function setHairpins(content: ChartContent, hairpins: Hairpin[]): ChartContent {
  const keptSpans: HairpinSpan[] = [];
  for (const span of listHairpinSpans({ ...content, hairpins })) {
    const previous = keptSpans.at(-1);
    const isOverlapping = previous !== undefined && areOverlapping(previous, span);
    if (!isOverlapping && comparePositions(span.start, span.end) < 0) keptSpans.push(span);
  }

  // Reusing unchanged hairpins keeps undo steps small and lets a no-op be detected by identity.
  const storedById = new Map(content.hairpins.map((hairpin) => [hairpin.id, hairpin]));
  const kept = keptSpans.map(({ hairpin }) => {
    const stored = storedById.get(hairpin.id);
    return stored && isEqual(stored, hairpin) ? stored : hairpin;
  });
  const isUnchanged =
    kept.length === storedById.size && kept.every((item) => item === storedById.get(item.id));
  if (isUnchanged) return content;
  return produce(content, (draft) => {
    draft.hairpins = kept;
  });
}

export function getAnchors(
  { measureOrder }: ChartContent,
  { start, end }: SlotSpan,
): Omit<Hairpin, 'id' | 'type'> {
  return {
    startMeasureId: measureOrder[start.measureIndex],
    startSlot: start.slot,
    endMeasureId: measureOrder[end.measureIndex],
    endSlot: end.slot,
  };
}

function hasPosition(content: ChartContent, { measureIndex, slot }: SlotPosition): boolean {
  return (
    isInRange(getChartRange(content), measureIndex) &&
    hasSlot(getMeasureGrid(content, getMeasureAt(content, measureIndex)), slot)
  );
}
