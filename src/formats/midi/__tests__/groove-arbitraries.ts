import type { ChartContent, Tuplet } from '@/src/chart/model';
import { buildChart, type MeasureSpec } from '@/test/chart-builders';
import fc from 'fast-check';

type BeatRows = Record<'hhClosed' | 'snare' | 'kick', string>;

const straightBeatArbitrary = fc.record({
  hhClosed: fc.constantFrom('x-x-', 'a-x-', 'xxxx', 'x---', 'x-xx'),
  snare: fc.constantFrom('----', 'a---', 'a--g', '-g--', '-gg-', 'f---', '--x-', 'xxxx'),
  kick: fc.constantFrom('----', 'x---', 'x-x-', 'x--x', '--x-', '-x--'),
});

const tripletBeatArbitrary = fc.record({
  hhClosed: fc.constantFrom('x-x', 'a-x', 'xxx'),
  snare: fc.constantFrom('---', 'a--', '-g-', 'ag-', 'f--', 'xxx'),
  kick: fc.constantFrom('---', 'x--', 'x-x', '--x'),
});

const straightFillArbitrary = fc.constant({ hhClosed: '----', snare: 'axxx', kick: 'x---' });
const tripletFillArbitrary = fc.constant({ hhClosed: '---', snare: 'axx', kick: 'x--' });

/** Generates four measures of 4/4 in which about one beat in ten is a fill in the other feel. */
export function grooveArbitrary(feel: 'straight' | 'triplet'): fc.Arbitrary<ChartContent> {
  const isStraight = feel === 'straight';
  const beatArbitrary = fc.oneof(
    { weight: 9, arbitrary: isStraight ? straightBeatArbitrary : tripletBeatArbitrary },
    { weight: 1, arbitrary: isStraight ? tripletFillArbitrary : straightFillArbitrary },
  );
  const measureArbitrary = fc.array(beatArbitrary, { minLength: 4, maxLength: 4 }).map(joinBeats);
  return fc
    .tuple(
      fc.array(measureArbitrary, { minLength: 4, maxLength: 4 }),
      fc.integer({ min: 60, max: 160 }),
    )
    .map(([measures, bpm]) => buildChart(measures, { bpm }));
}

/** Generates values from an approximately normal distribution with a standard deviation of 1. */
export const noiseArbitrary = fc.noBias(
  fc.array(
    fc.tuple(fc.nat(1000), fc.nat(1000), fc.nat(1000)).map(([a, b, c]) => (a + b + c) / 500 - 3),
    { minLength: 200, maxLength: 200 },
  ),
);

function joinBeats(beats: BeatRows[]): MeasureSpec {
  const tuplets = beats.flatMap((beat, beatIndex): Tuplet[] =>
    beat.kick.length === 3 ? [{ beatIndex, slotCount: 3 }] : [],
  );
  return {
    hhClosed: beats.map((beat) => beat.hhClosed).join(''),
    snare: beats.map((beat) => beat.snare).join(''),
    kick: beats.map((beat) => beat.kick).join(''),
    ...(tuplets.length > 0 && { tuplets }),
  };
}
