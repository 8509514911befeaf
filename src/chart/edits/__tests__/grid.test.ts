import { buildChart, buildMeasure } from '@/test/chart-builders';

import { createRange } from '../../measure-range';
import {
  countRemovedNotes,
  setBeatGrid,
  setChartTimeSig,
  setMeasurePattern,
  setRangeTimeSig,
  setSubdivision,
} from '../grid';

const FIRST_BEAT_TRIPLET = [{ beatIndex: 0, slotCount: 3 }];

describe('setSubdivision', () => {
  it('rescales notes and stickings exactly on a finer grid', () => {
    const chart = buildChart([{ subdivision: 8, snare: 'xa', sticking: 'RL' }]);

    expect(setSubdivision(chart, 0, 32)).toStrictEqual(
      buildChart([{ subdivision: 32, snare: 'x---a', sticking: 'R---L' }]),
    );
  });

  it('keeps only the notes on a coarser grid, and counts the others', () => {
    const chart = buildChart([{ subdivision: 32, snare: 'x-ag' }]);

    const edited = setSubdivision(chart, 0, 16);

    expect(edited).toStrictEqual(buildChart([{ snare: 'xa' }]));
    expect(countRemovedNotes(chart, edited)).toBe(1);
  });

  it('leaves a triplet beat as it is', () => {
    const chart = buildChart([{ tuplets: FIRST_BEAT_TRIPLET, snare: 'xxx x-a-' }]);

    expect(setSubdivision(chart, 0, 8)).toStrictEqual(
      buildChart([{ subdivision: 8, tuplets: FIRST_BEAT_TRIPLET, snare: 'xxx xa' }]),
    );
  });

  it('refuses quarters in 7/8', () => {
    const chart = buildChart([{}], { timeSig: '7/8' });

    expect(setSubdivision(chart, 0, 4)).toBe(chart);
  });
});

describe('setBeatGrid', () => {
  it.each([
    [3, 'x-- a'],
    [6, 'x--x-- a'],
  ])('keeps the onsets that %i slots share with sixteenths', (slotCount, snare) => {
    expect(setBeatGrid(buildChart([{ snare: 'xxxx a' }]), 0, 0, slotCount)).toStrictEqual(
      buildChart([{ tuplets: [{ beatIndex: 0, slotCount }], snare }]),
    );
  });

  it('returns a beat to the subdivision of its measure', () => {
    const chart = buildChart([{ tuplets: FIRST_BEAT_TRIPLET, snare: 'xxx a' }]);

    expect(setBeatGrid(chart, 0, 0, undefined)).toStrictEqual(buildChart([{ snare: 'x--- a' }]));
  });

  it('changes all beats at once', () => {
    const { tuplets } = setBeatGrid(buildChart([{ timeSig: '3/4' }]), 0, 'all', 3).measures.m1;

    expect(tuplets.map((tuplet) => tuplet.beatIndex)).toEqual([0, 1, 2]);
  });

  it('refuses triplets in 6/8', () => {
    const chart = buildChart([{}], { timeSig: '6/8' });

    expect(setBeatGrid(chart, 0, 'all', 3)).toBe(chart);
  });
});

describe('setChartTimeSig', () => {
  it('drops the notes beyond the new measure length', () => {
    const chart = buildChart([{ kick: 'x--- x--- x--- x-x-' }]);

    const edited = setChartTimeSig(chart, '3/4');

    expect(edited).toStrictEqual(buildChart([{ kick: 'x--- x--- x---' }], { timeSig: '3/4' }));
    expect(countRemovedNotes(chart, edited)).toBe(2);
  });

  it('rescales quarter grids and the default subdivision to eighths for 7/8', () => {
    const chart = buildChart([{ subdivision: 4, kick: 'xxxx' }], { defaultSubdivision: 4 });

    expect(setChartTimeSig(chart, '7/8')).toStrictEqual(
      buildChart([{ subdivision: 8, kick: 'x-x-x-x' }], { timeSig: '7/8', defaultSubdivision: 8 }),
    );
  });

  it('straightens triplet beats for 6/8', () => {
    const chart = buildChart([{ tuplets: FIRST_BEAT_TRIPLET, snare: 'xxx a' }]);

    expect(setChartTimeSig(chart, '6/8')).toStrictEqual(
      buildChart([{ snare: 'x--- a' }], { timeSig: '6/8' }),
    );
  });

  it('drops a triplet beat beyond the new measure length', () => {
    const chart = buildChart([{ tuplets: [{ beatIndex: 3, slotCount: 6 }] }]);

    expect(setChartTimeSig(chart, '3/4')).toStrictEqual(buildChart([{}], { timeSig: '3/4' }));
  });

  it("keeps a measure's own time signature unless it becomes the chart's", () => {
    const chart = buildChart([{ timeSig: '2/4' }, { timeSig: '3/4' }]);

    expect(setChartTimeSig(chart, '3/4')).toStrictEqual(
      buildChart([{ timeSig: '2/4' }, {}], { timeSig: '3/4' }),
    );
  });
});

describe('setRangeTimeSig', () => {
  it('changes only the measures of the range', () => {
    const edited = setRangeTimeSig(buildChart([{}, {}, {}, {}]), createRange(1, 2), '5/8');

    expect(edited).toStrictEqual(buildChart([{}, { timeSig: '5/8' }, { timeSig: '5/8' }, {}]));
  });

  it("removes the field when given the chart's time signature", () => {
    const edited = setRangeTimeSig(buildChart([{ timeSig: '2/4' }]), createRange(0), '4/4');

    expect(edited).toStrictEqual(buildChart([{}]));
  });
});

describe('setMeasurePattern', () => {
  it('replaces the grid, notes and stickings, and keeps the marks', () => {
    const marks = { section: 'Verse', cue: 'soft', repeatEnd: true };
    const chart = buildChart([
      { ...marks, tuplets: FIRST_BEAT_TRIPLET, snare: 'x', sticking: 'R' },
    ]);
    const rhythm = { timeSig: '3/4', subdivision: 8, kick: 'x-x' };

    expect(setMeasurePattern(chart, 0, buildMeasure(rhythm))).toStrictEqual(
      buildChart([{ ...marks, ...rhythm }]),
    );
  });
});
