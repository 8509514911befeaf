import { isEqual, takeWhile, xor } from 'es-toolkit';

import { getLastPosition, listHairpinSpans } from '../hairpin-spans';
import {
  createRangeOfLength,
  getRangeLength,
  isInRange,
  type MeasureRange,
} from '../measure-range';
import { canAddMeasures, createEmptyMeasure, getMeasureAt, listRangeMeasures } from '../measures';
import type { ChartContent, CreateId, Hairpin, Measure } from '../model';
import { listRepeats } from '../repeats';
import { getAnchors, setHairpins } from './hairpins';
import { setRepeatStart } from './marks';
import { produce, updateMeasure, updateMeasures } from './update';

/**
 * Measures inserted in the middle of an ending join it, and those between two endings join the
 * second. Does nothing when the chart would exceed the measure limit.
 */
export function insertEmptyMeasures(
  content: ChartContent,
  atIndex: number,
  count: number,
  createId: CreateId,
): ChartContent {
  if (count <= 0 || !canAddMeasures(content, count)) return content;
  const { measureOrder, defaultSubdivision } = content;
  const ids = Array.from({ length: count }, () => createId());
  const ending = findEnclosingEnding(content, atIndex);
  return produce(content, (draft) => {
    draft.measureOrder = measureOrder.toSpliced(atIndex, 0, ...ids);
    for (const id of ids) {
      draft.measures[id] = {
        ...createEmptyMeasure(id, defaultSubdivision),
        ...(ending && { ending }),
      };
    }
  });
}

export function canDeleteMeasures(content: ChartContent, range: MeasureRange): boolean {
  return getRangeLength(range) < content.measureOrder.length;
}

/**
 * Shortens the hairpins and repeats that have one end in `range`. A section that loses its first
 * measure keeps its name. Does nothing when no measure would remain.
 */
export function deleteMeasures(content: ChartContent, range: MeasureRange): ChartContent {
  if (!canDeleteMeasures(content, range)) return content;
  const deletedMeasures = listRangeMeasures(content, range);
  const deletedName = deletedMeasures.findLast((measure) => measure.section)?.section;
  const renamed = updateMeasure(trimRepeats(content, range), range.endIndex + 1, ({ section }) => ({
    section: section ?? deletedName,
  }));
  return produce(setHairpins(renamed, trimHairpins(content, range)), (draft) => {
    draft.measureOrder = content.measureOrder.filter((_, index) => !isInRange(range, index));
    for (const { id } of deletedMeasures) delete draft.measures[id];
  });
}

/** Removes notes and stickings, and keeps grids and marks. */
export function clearMeasures(content: ChartContent, range: MeasureRange): ChartContent {
  return updateMeasures(content, range, () => ({ notes: [], stickings: undefined }));
}

/** Does nothing unless `measureOrder` is a permutation of the current order. */
export function reorderMeasures(
  content: ChartContent,
  measureOrder: readonly string[],
): ChartContent {
  const isPermutation =
    measureOrder.length === content.measureOrder.length &&
    xor(measureOrder, content.measureOrder).length === 0;
  if (!isPermutation || isEqual(measureOrder, content.measureOrder)) return content;
  const reordered = produce(content, (draft) => {
    draft.measureOrder = [...measureOrder];
  });
  return setHairpins(reordered, content.hairpins);
}

/** Returns where `count` new measures go: from `measureIndex` if it is empty, otherwise after it. */
export function getWriteRange(
  content: ChartContent,
  measureIndex: number,
  count: number,
): MeasureRange {
  const isEmpty = getMeasureAt(content, measureIndex).notes.length === 0;
  return createRangeOfLength(isEmpty ? measureIndex : measureIndex + 1, count);
}

/** Returns how many measures of `getWriteRange` the empty measures of the section cannot supply. */
export function countMeasuresToInsert(
  content: ChartContent,
  measureIndex: number,
  count: number,
): number {
  const range = getWriteRange(content, measureIndex, count);
  const selectedId = content.measureOrder[measureIndex];
  const reusableMeasures = takeWhile(
    listRangeMeasures(content, range),
    ({ id, notes, section }) => notes.length === 0 && (section === undefined || id === selectedId),
  );
  return count - reusableMeasures.length;
}

/**
 * Inserts the measures that make all of `getWriteRange` empty. Does nothing when the chart would
 * exceed the measure limit.
 */
export function reserveMeasures(
  content: ChartContent,
  measureIndex: number,
  count: number,
  createId: CreateId,
): ChartContent {
  const { endIndex } = getWriteRange(content, measureIndex, count);
  const insertCount = countMeasuresToInsert(content, measureIndex, count);
  return insertEmptyMeasures(content, endIndex + 1 - insertCount, insertCount, createId);
}

function findEnclosingEnding(content: ChartContent, atIndex: number): Measure['ending'] {
  if (atIndex === 0 || atIndex >= content.measureOrder.length) return undefined;
  const { ending, repeatEnd } = getMeasureAt(content, atIndex - 1);
  const nextEnding = getMeasureAt(content, atIndex).ending;
  const isEnclosed = repeatEnd ? ending === 1 && nextEnding === 2 : ending === nextEnding;
  return isEnclosed ? nextEnding : undefined;
}

/** Moves the barline of each repeat that has one end in `range` to the measure beside `range`. */
function trimRepeats(content: ChartContent, range: MeasureRange): ChartContent {
  let trimmed = content;
  for (const { startIndex, endIndex, count } of listRepeats(content)) {
    const isStartInside = isInRange(range, startIndex);
    const isEndInside = isInRange(range, endIndex);
    if (isStartInside && !isEndInside && getMeasureAt(content, startIndex).repeatStart) {
      trimmed = setRepeatStart(trimmed, range.endIndex + 1, true);
    } else if (isEndInside && !isStartInside) {
      trimmed = updateMeasure(trimmed, range.startIndex - 1, ({ repeatEnd }) =>
        repeatEnd ? {} : { repeatEnd: true, repeatCount: count },
      );
    }
  }
  return trimmed;
}

/** Moves hairpin ends out of `range`, and drops the hairpins that lie wholly inside it. */
function trimHairpins(content: ChartContent, range: MeasureRange): Hairpin[] {
  return listHairpinSpans(content).flatMap(({ hairpin, start, end }) => {
    const isStartInside = isInRange(range, start.measureIndex);
    const isEndInside = isInRange(range, end.measureIndex);
    if (isStartInside && isEndInside) return [];
    const span = {
      start: isStartInside ? { measureIndex: range.endIndex + 1, slot: 0 } : start,
      end: isEndInside ? getLastPosition(content, range.startIndex - 1) : end,
    };
    return [{ ...hairpin, ...getAnchors(content, span) }];
  });
}
