import type { Measure, Note, TimeSig } from '@/src/chart/model';
import { getSlotGrid } from '@/src/chart/slot-grid';

/** What stands between two barlines: one measure, or a compact sign for one or more. */
export interface StaffMeasure {
  /** Every measure that it stands for, from `measure` at `measureIndex` to `lastMeasure`. */
  readonly measures: readonly Measure[];
  readonly measure: Measure;
  readonly lastMeasure: Measure;
  readonly measureIndex: number;
  readonly timeSig: TimeSig;
  /** Undefined when the notes are written out. */
  readonly sign: 'measureRepeat' | 'multiMeasureRest' | undefined;
  /** The n of "Play n". The sign that follows such a measure must be on the same system. */
  readonly playCount: number | undefined;
}

const MIN_PLAY_COUNT = 4;

export function createStaffMeasure(
  measure: Measure,
  measureIndex: number,
  timeSig: TimeSig,
): StaffMeasure {
  return {
    measures: [measure],
    measure,
    lastMeasure: measure,
    measureIndex,
    timeSig,
    sign: undefined,
    playCount: undefined,
  };
}

/** Replaces each run of equal measures with repeat signs, or with a multi-measure rest. */
export function compactStaffMeasures(
  staffMeasures: readonly StaffMeasure[],
  hasHairpin: readonly boolean[],
): StaffMeasure[] {
  const runs: StaffMeasure[][] = [];
  staffMeasures.forEach((current, index) => {
    const previous = staffMeasures[index - 1];
    const continuesRun =
      index > 0 &&
      !hasHairpin[index - 1] &&
      !hasHairpin[index] &&
      !hasMarkBetween(previous, current) &&
      hasEqualNotes(previous.measure, current.measure, current.timeSig);
    if (continuesRun) runs[runs.length - 1].push(current);
    else runs.push([current]);
  });
  return runs.flatMap(compactRun);
}

function compactRun(run: readonly StaffMeasure[]): readonly StaffMeasure[] {
  if (run.length === 1) return run;
  const [first, ...others] = run;
  if (first.measure.notes.length === 0) return [createSign('multiMeasureRest', run)];
  if (run.length < MIN_PLAY_COUNT) {
    return [first, ...others.map((other) => createSign('measureRepeat', [other]))];
  }
  return [{ ...first, playCount: run.length }, createSign('measureRepeat', others)];
}

function createSign(sign: StaffMeasure['sign'], run: readonly StaffMeasure[]): StaffMeasure {
  const measures = run.map(({ measure }) => measure);
  return { ...run[0], sign, measures, lastMeasure: measures[measures.length - 1] };
}

function hasMarkBetween(previous: StaffMeasure, { measure, timeSig }: StaffMeasure): boolean {
  return (
    previous.timeSig !== timeSig ||
    previous.measure.repeatEnd ||
    previous.measure.ending !== measure.ending ||
    measure.repeatStart ||
    measure.section !== undefined ||
    measure.cue !== undefined
  );
}

/** Compares notes and printed stickings by tick, so the two measures may have different grids. */
function hasEqualNotes(a: Measure, b: Measure, timeSig: TimeSig): boolean {
  if (a.notes.length !== b.notes.length) return false;
  const slotsA = getSlotGrid(timeSig, a.subdivision, a.tuplets).slots;
  const slotsB = getSlotGrid(timeSig, b.subdivision, b.tuplets).slots;
  const areEqual = (noteA: Note, noteB: Note): boolean =>
    noteA.piece === noteB.piece &&
    noteA.articulation === noteB.articulation &&
    slotsA[noteA.slot].tick === slotsB[noteB.slot].tick &&
    getHand(a, noteA) === getHand(b, noteB);
  // Notes are usually in canonical order, which makes the search unnecessary.
  return a.notes.every(
    (note, index) =>
      areEqual(note, b.notes[index]) || b.notes.some((other) => areEqual(note, other)),
  );
}

function getHand(measure: Measure, note: Note): string | undefined {
  return measure.stickings?.find((sticking) => sticking.slot === note.slot)?.hand;
}
