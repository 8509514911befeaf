import fc from 'fast-check';

import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart, buildHairpin, buildMeasure } from '@/test/chart-builders';

import { ChartContentError, parseChartContent } from '../schema';

const SNARE_NOTE = { piece: 'snare', slot: 2, articulation: 'normal' };
const RIGHT_HAND = { slot: 1, hand: 'R' };
const TRIPLET = { beatIndex: 0, slotCount: 3 };

function buildChartWithFields(fields) {
  return buildChart([{}], { measures: { m1: { ...buildMeasure(), ...fields } } });
}

function buildChartWithHairpins(...hairpins) {
  return buildChart([{}, {}], { hairpins });
}

describe('parseChartContent', () => {
  it('returns every valid chart unchanged after a JSON round trip', () => {
    fc.assert(
      fc.property(chartArbitrary(), (chart) => {
        expect(parseChartContent(JSON.parse(JSON.stringify(chart)))).toStrictEqual(chart);
      }),
      { seed: PROPERTY_SEED },
    );
  });

  it('adds nothing to a chart that has none of the optional fields', () => {
    const json = JSON.stringify({
      title: 'Waltz',
      timeSig: '3/4',
      bpm: 100,
      defaultSubdivision: 8,
      measureOrder: ['a'],
      measures: {
        a: {
          id: 'a',
          subdivision: 8,
          notes: [SNARE_NOTE, { piece: 'kick', slot: 0, articulation: 'accent' }],
          repeatStart: true,
          repeatEnd: true,
          repeatCount: 3,
        },
      },
      hairpins: [
        { id: 'h', type: 'dim', startMeasureId: 'a', startSlot: 0, endMeasureId: 'a', endSlot: 5 },
      ],
    });

    const parsed = parseChartContent(JSON.parse(json));

    expect(parsed).toStrictEqual(JSON.parse(json));
  });

  it('measures the title in code points', () => {
    const title = '🥁'.repeat(80);

    expect(parseChartContent(buildChart([{}], { title })).title).toBe(title);
  });

  it('throws a ChartContentError for a value that is not an object', () => {
    expect(() => parseChartContent(null)).toThrow(ChartContentError);
  });

  it.each([
    ['bpm: Too big', { bpm: 301 }],
    ['title: Too big', { title: 'x'.repeat(81) }],
    ['title: must not be blank', { title: '  ' }],
    ['defaultSubdivision: 1/4 gives a fractional', { timeSig: '7/8', defaultSubdivision: 4 }],
    ['measureOrder: Too small', { measureOrder: [], measures: {} }],
    ['measureOrder: duplicate id m1', { measureOrder: ['m1', 'm2', 'm1'] }],
    ['measureOrder: id toString is not in measures', { measureOrder: ['m1', 'm2', 'toString'] }],
    ['measures.m2: is not in measureOrder', { measureOrder: ['m1'] }],
  ])('rejects a chart with "%s"', (message, overrides) => {
    expect(() => parseChartContent(buildChart([{}, {}], overrides))).toThrow(message);
  });

  it.each([
    ['id m9 differs from its key', { id: 'm9' }],
    ['subdivision: 1/4 gives a fractional slot count in 5/8', { timeSig: '5/8', subdivision: 4 }],
    ['notes: slot 16 is outside a measure of 16 slots', { notes: [{ ...SNARE_NOTE, slot: 16 }] }],
    ['notes: snare has two notes on slot 2', { notes: [SNARE_NOTE, SNARE_NOTE] }],
    ['notes: hhOpen and hhClosed share slot 0', buildMeasure({ hhOpen: 'x', hhClosed: 'x' })],
    ['notes: articulation rim is not valid on kick', buildMeasure({ kick: 'r' })],
    ['tuplets: not allowed in 6/8', { timeSig: '6/8', tuplets: [TRIPLET] }],
    ['tuplets: beatIndex 4 is outside a 4/4', { tuplets: [{ ...TRIPLET, beatIndex: 4 }] }],
    ['tuplets: duplicate beatIndex 0', { tuplets: [TRIPLET, TRIPLET] }],
    ['stickings: duplicate slot 1', { stickings: [RIGHT_HAND, RIGHT_HAND] }],
    ['stickings: slot 20 is outside', { stickings: [{ ...RIGHT_HAND, slot: 20 }] }],
  ])('rejects a measure with "%s"', (message, fields) => {
    expect(() => parseChartContent(buildChartWithFields(fields))).toThrow(message);
  });

  it.each([
    ['anchor measure does not exist', ['m1', 0], ['m3', 0]],
    ['slot 16 is outside', ['m1', 0], ['m2', 16]],
    ['start must precede end', ['m1', 4], ['m1', 4]],
    ['start must precede end', ['m2', 0], ['m1', 8]],
  ])('rejects a hairpin with "%s" from %j to %j', (message, start, end) => {
    const chart = buildChartWithHairpins(buildHairpin('cresc', start, end));

    expect(() => parseChartContent(chart)).toThrow(message);
  });

  it('rejects hairpins that share a slot', () => {
    const chart = buildChartWithHairpins(
      buildHairpin('dim', ['m1', 8], ['m2', 0]),
      buildHairpin('cresc', ['m1', 0], ['m1', 8]),
    );

    expect(() => parseChartContent(chart)).toThrow('hairpins.h-m1-8: overlaps hairpin h-m1-0');
  });
});
