import {
  buildChart,
  buildHairpin,
  createIdSequence,
  listHairpinTexts,
  renumberMeasures,
} from '@/test/chart-builders';

import { createRange, getChartRange } from '../../measure-range';
import { copyMeasures } from '../clips';
import { duplicateMeasures, pasteMeasures, pasteOverRange } from '../paste';

const KICK = { kick: 'x' };
const SNARE = { snare: 'x' };
const RIDE = { ride: 'x' };
const createId = createIdSequence();

function copyChart(specs, overrides) {
  const chart = buildChart(specs, overrides);
  return copyMeasures(chart, getChartRange(chart));
}

function expectMeasures(chart, expectedSpecs) {
  expect(renumberMeasures(chart)).toStrictEqual(buildChart(expectedSpecs).measures);
}

describe('duplicateMeasures', () => {
  it('copies the rhythm of one measure without its marks', () => {
    const rhythm = {
      timeSig: '2/4',
      tuplets: [{ beatIndex: 0, slotCount: 3 }],
      snare: 'xgf',
      sticking: 'RLR',
    };
    const marked = { ...rhythm, repeatStart: true, repeatEnd: true, section: 'Tag', cue: 'loud' };

    const edited = duplicateMeasures(buildChart([marked, KICK]), createRange(0), createId);

    expectMeasures(edited, [marked, rhythm, KICK]);
  });

  it('copies only the hairpins that lie wholly inside the range', () => {
    const hairpins = [
      buildHairpin('dim', ['m1', 0], ['m2', 2]),
      buildHairpin('cresc', ['m2', 4], ['m2', 9]),
    ];

    const edited = duplicateMeasures(buildChart([{}, {}], { hairpins }), createRange(1), createId);

    expect(listHairpinTexts(edited)).toEqual(['dim 1:0-2:2', 'cresc 2:4-2:9', 'cresc 3:4-3:9']);
  });

  it('copies a whole repeat with its count, endings and cues', () => {
    const specs = [
      { repeatStart: true, cue: 'soft' },
      { ending: 1, repeatEnd: true, repeatCount: 4 },
      { ending: 2 },
    ];

    const edited = duplicateMeasures(buildChart(specs), createRange(0, 2), createId);

    expectMeasures(edited, [...specs, ...specs]);
  });

  it('leaves out the barline and endings of a repeat that starts before the range', () => {
    const specs = [{ repeatStart: true }, { ending: 1, repeatEnd: true }, { ending: 2 }];

    const edited = duplicateMeasures(buildChart(specs), createRange(1, 2), createId);

    expectMeasures(edited, [...specs, {}, {}]);
  });

  it('gives a start barline to the copy of a repeat from the start of the chart', () => {
    const end = { repeatEnd: true };

    const edited = duplicateMeasures(buildChart([{}, end]), createRange(0, 1), createId);

    expectMeasures(edited, [{}, end, { repeatStart: true }, end]);
  });

  it('lengthens a section without repeating its name', () => {
    const specs = [{ section: 'Verse' }, {}];

    const edited = duplicateMeasures(buildChart(specs), createRange(0, 1), createId);

    expectMeasures(edited, [...specs, {}, {}]);
  });

  it('copies the names of a range that spans several sections', () => {
    const specs = [{ section: 'Verse' }, { section: 'Chorus' }];

    const edited = duplicateMeasures(buildChart(specs), createRange(0, 1), createId);

    expectMeasures(edited, [...specs, ...specs]);
  });
});

describe('pasteMeasures', () => {
  it('inserts after a measure with notes', () => {
    const edited = pasteMeasures(buildChart([KICK, KICK]), 0, copyChart([SNARE, RIDE]), createId);

    expectMeasures(edited, [KICK, SNARE, RIDE, KICK]);
  });

  it('fills an empty measure and keeps its marks', () => {
    const chart = buildChart([{ section: 'Solo' }, KICK]);

    const edited = pasteMeasures(chart, 0, copyChart([SNARE, RIDE]), createId);

    expectMeasures(edited, [{ ...SNARE, section: 'Solo' }, RIDE, KICK]);
  });

  it('keeps the time signatures of measures from another chart', () => {
    const lastBeat = { subdivision: 4, snare: '----x' };
    const clip = copyChart([lastBeat, { ...RIDE, timeSig: '4/4' }], { timeSig: '5/4' });

    const edited = pasteMeasures(buildChart([{}]), 0, clip, createId);

    expectMeasures(edited, [{ ...lastBeat, timeSig: '5/4' }, RIDE]);
  });
});

describe('pasteOverRange', () => {
  it('repeats a short clip as often as it fits whole', () => {
    const chart = buildChart([KICK, KICK, KICK, KICK, KICK]);

    const edited = pasteOverRange(chart, createRange(0, 4), copyChart([SNARE, RIDE]), createId);

    expectMeasures(edited, [SNARE, RIDE, SNARE, RIDE, KICK]);
  });

  it('repeats the hairpins of the clip with it', () => {
    const clip = copyChart([SNARE], { hairpins: [buildHairpin('dim', ['m1', 0], ['m1', 7])] });

    const edited = pasteOverRange(buildChart(), createRange(0, 1), clip, createId);

    expect(listHairpinTexts(edited)).toEqual(['dim 1:0-1:7', 'dim 2:0-2:7']);
  });

  it('makes room for a long clip instead of overwriting the measures after the range', () => {
    const clip = copyChart([SNARE, RIDE]);

    const edited = pasteOverRange(buildChart([KICK, KICK]), createRange(0), clip, createId);

    expectMeasures(edited, [SNARE, RIDE, KICK]);
  });
});

describe('at the measure limit', () => {
  const clip = copyChart([SNARE, SNARE, SNARE]);

  it.each([
    ['duplicateMeasures', (chart) => duplicateMeasures(chart, createRange(0, 1), createId)],
    ['pasteMeasures', (chart) => pasteMeasures(chart, 0, clip, createId)],
    ['pasteOverRange', (chart) => pasteOverRange(chart, createRange(0), clip, createId)],
  ])('%s changes nothing', (_, edit) => {
    const chart = buildChart(Array(499).fill(KICK));

    expect(edit(chart)).toBe(chart);
  });
});
