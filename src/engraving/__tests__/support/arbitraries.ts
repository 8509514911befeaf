import { keyBy, omit, range } from 'es-toolkit';
import fc from 'fast-check';

import { PIECE_ORDER, PIECES } from '@/src/chart/kit';
import { listMeasures } from '@/src/chart/measures';
import type { ChartContent, Measure } from '@/src/chart/model';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';

/** PROPERTY_RUN_FACTOR=100 checks a hundred times as many cases. */
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

export function assertProperty<Values>(property: fc.IProperty<Values>, runCount = 40): void {
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount * RUN_FACTOR });
}

export const pageOptionsArbitrary = fc.record({
  paperSize: fc.constantFrom('a4', 'letter'),
  isCompact: fc.boolean(),
  showCounts: fc.boolean(),
  showDrumKey: fc.boolean(),
  measuresPerSystem: fc.constantFrom(2, 4),
});

export const screenOptionsArbitrary = fc.record({
  width: fc.integer({ min: 20, max: 240 }),
  isCompact: fc.boolean(),
  isEditing: fc.boolean(),
});

const runArbitrary = fc.record({
  length: fc.constantFrom(1, 1, 1, 1, 2, 3, 5),
  /** Keeps every nth note. Infinity empties the measure. */
  noteStride: fc.constantFrom(1, 1, 1, 5, Infinity),
});

/** Adds the sparse, empty and equal measures that independent random measures rarely have. */
export const songArbitrary = fc
  .tuple(chartArbitrary({ maxMeasureCount: 12 }), fc.infiniteStream(runArbitrary))
  .map(([content, runs]): ChartContent => {
    const measures = listMeasures(content).flatMap((measure) => {
      const { length, noteStride } = runs.next().value;
      const notes = measure.notes.filter((_, index) => (index + 1) % noteStride === 0);
      return repeatMeasure({ ...measure, notes }, length);
    });
    const measureOrder = measures.map((measure) => measure.id);
    return { ...content, measureOrder, measures: keyBy(measures, (measure) => measure.id) };
  });

/** The notes of slot 0, on up to all pieces at once. */
export const chordArbitrary = fc
  .subarray(
    PIECE_ORDER.filter((piece) => piece !== 'hhClosed'),
    { minLength: 1 },
  )
  .chain((pieces) =>
    fc.tuple(
      ...pieces.map((piece) =>
        fc
          .constantFrom(...PIECES[piece].articulations)
          .map((articulation) => ({ piece, articulation, slot: 0 })),
      ),
    ),
  );

/** Keeps the opening marks on the first copy and moves an end repeat to the last. */
function repeatMeasure(measure: Measure, count: number): Measure[] {
  return range(count).map((index) => ({
    ...(index === 0
      ? measure
      : { ...omit(measure, ['section', 'cue']), id: `${measure.id}-${index}`, repeatStart: false }),
    repeatEnd: measure.repeatEnd && index === count - 1,
  }));
}
