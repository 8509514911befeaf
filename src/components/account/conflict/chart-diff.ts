import { diffArrays } from 'diff/lib/diff/array.js';
import { isEqual, isUndefined, omitBy, zip } from 'es-toolkit';

import { getSpanRange, listHairpinSpans } from '@/src/chart/hairpin-spans';
import { isInRange } from '@/src/chart/measure-range';
import { listMeasures, sortNotes } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';

export const SIDES = ['mine', 'theirs'] as const;
const SETTING_KEYS = ['title', 'timeSig', 'bpm', 'swing', 'defaultSubdivision'] as const;

export type SettingKey = (typeof SETTING_KEYS)[number];
export type Side = (typeof SIDES)[number];

/** The index of a differing measure on each side. A side without it has its insertion index. */
export interface MeasureDifference extends Record<Side, number> {
  missingFrom?: Side;
}

export interface ChartDiff {
  settingKeys: SettingKey[];
  measures: MeasureDifference[];
}

export function diffCharts(mine: ChartContent, theirs: ChartContent): ChartDiff {
  const [myValues, theirValues] = [mine, theirs].map(listComparableMeasures);
  return {
    settingKeys: SETTING_KEYS.filter((key) => !isEqual(mine[key], theirs[key])),
    measures: alignMeasures(mine.measureOrder, theirs.measureOrder).filter(
      (pair) => pair.missingFrom || !isEqual(myValues[pair.mine], theirValues[pair.theirs]),
    ),
  };
}

/** Returns the indexes of the measures on `side` that differ or exist only there. */
export function listDifferingIndexes({ measures }: ChartDiff, side: Side): number[] {
  return measures.filter(({ missingFrom }) => missingFrom !== side).map((pair) => pair[side]);
}

/** Returns the measure's index in my version, or in theirs when only they have it. */
export function getDisplayIndex({ mine, theirs, missingFrom }: MeasureDifference): number {
  return missingFrom === 'mine' ? theirs : mine;
}

/**
 * Pairs measures by id, so that an insertion does not mark every later measure. Between two matched
 * runs, the remaining measures pair up by position.
 */
function alignMeasures(myIds: string[], theirIds: string[]): MeasureDifference[] {
  const changes = diffArrays(myIds, theirIds);
  const idPairs = changes.flatMap(({ added, removed, value }, index) => {
    // diffArrays reports a replacement as a removal followed by an addition.
    if (removed) return zip(value, changes[index + 1]?.added ? changes[index + 1].value : []);
    if (added) return changes[index - 1]?.removed ? [] : zip<string, string>([], value);
    return zip(value, value);
  });

  const position = { mine: 0, theirs: 0 };
  return idPairs.map(([myId, theirId]) => {
    const pair: MeasureDifference = { ...position };
    if (myId) position.mine += 1;
    else pair.missingFrom = 'mine';
    if (theirId) position.theirs += 1;
    else pair.missingFrom = 'theirs';
    return pair;
  });
}

/** Returns what is written in and under each measure, without ids. */
function listComparableMeasures(content: ChartContent): unknown[] {
  const spans = listHairpinSpans(content);
  return listMeasures(content).map((measure, index) => ({
    // A version that was read from JSON has no undefined fields.
    ...omitBy(measure, isUndefined),
    id: undefined,
    notes: sortNotes(measure.notes),
    hairpins: spans
      .filter((span) => isInRange(getSpanRange(span), index))
      .map(({ hairpin, start, end }) => ({
        type: hairpin.type,
        startSlot: start.measureIndex === index ? start.slot : null,
        endSlot: end.measureIndex === index ? end.slot : null,
      })),
  }));
}
