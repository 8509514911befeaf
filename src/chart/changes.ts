import { clamp, range } from 'es-toolkit';

import { listHairpinSpans, type HairpinSpan } from './hairpin-spans';
import { getMeasureAt } from './measures';
import type { ChartContent } from './model';

// These functions compare by identity: `before` and `after` must be related by edits.

/**
 * Returns the index in `after` of a measure that differs from `before`. That is `selectedIndex`
 * when the selected measure is one of several that changed, or when no measure changed.
 */
export function findChangedMeasureIndex(
  before: ChartContent,
  after: ChartContent,
  selectedIndex: number,
): number {
  if (after.measureOrder.length < before.measureOrder.length) {
    const removedIndex = before.measureOrder.findIndex((id) => !Object.hasOwn(after.measures, id));
    const [editedIndex = Infinity] = listChangedIndexes(before, after);
    return Math.max(0, Math.min(editedIndex, removedIndex - 1));
  }

  if (after.measureOrder.length > before.measureOrder.length) {
    return after.measureOrder.findIndex((id) => !Object.hasOwn(before.measures, id));
  }

  const changedIndexes = listChangedIndexes(before, after);
  if (changedIndexes.length > 0) {
    return changedIndexes.includes(selectedIndex) ? selectedIndex : changedIndexes[0];
  }

  const [span] = [...listChangedHairpins(before, after), ...listChangedHairpins(after, before)];
  return span
    ? clamp(selectedIndex, span.start.measureIndex, span.end.measureIndex)
    : selectedIndex;
}

/** Lists the hairpins of `before` whose id is not in `after`, with their positions in `before`. */
export function listRemovedHairpins(before: ChartContent, after: ChartContent): HairpinSpan[] {
  if (after.hairpins === before.hairpins) return [];
  const remainingIds = new Set(after.hairpins.map((hairpin) => hairpin.id));
  return listHairpinSpans(before).filter(({ hairpin }) => !remainingIds.has(hairpin.id));
}

function listChangedIndexes(before: ChartContent, after: ChartContent): number[] {
  return range(after.measureOrder.length).filter(
    (index) => getMeasureAt(after, index) !== getMeasureAt(before, index),
  );
}

function listChangedHairpins(before: ChartContent, after: ChartContent): HairpinSpan[] {
  const oldHairpins = new Set(before.hairpins);
  return listHairpinSpans(after).filter(({ hairpin }) => !oldHairpins.has(hairpin));
}
