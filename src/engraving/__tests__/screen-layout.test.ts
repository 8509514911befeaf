import { range } from 'es-toolkit';

import { cycleNote } from '@/src/chart/edits/notes';
import type { ChartContent } from '@/src/chart/model';
import { buildChart, buildHairpin, buildMeasure, type MeasureSpec } from '@/test/chart-builders';

import { layoutScreen, type ScreenLayout } from '../screen-layout';
import { findBounds, findItems, findTexts, getCenterX } from './support/engrave';
import { FUNK, repeatSpec, ROCK, THIRTY_SECONDS } from './support/sample-measures';

const PHONE = { width: 61, isEditing: true };

function replaceMeasure(content: ChartContent, id: string, spec: MeasureSpec): ChartContent {
  return { ...content, measures: { ...content.measures, [id]: buildMeasure({ id, ...spec }) } };
}

function countMeasures({ systems }: ScreenLayout) {
  return systems.map((system) => system.measureCount);
}

function listDrawings(content: ChartContent) {
  const layout = layoutScreen(content, PHONE);
  return range(layout.systems.length).map(layout.getDrawing);
}

/** Returns, for each system, whether the change from `before` to `after` kept its drawing. */
function listReusedDrawings(before: ChartContent, after: ChartContent) {
  const drawings = listDrawings(before);
  return listDrawings(after).map((drawing, index) => drawing === drawings[index]);
}

describe('systems', () => {
  test('a phone shows two sixteenth-note grooves on a system', () => {
    expect(countMeasures(layoutScreen(buildChart(repeatSpec(FUNK, 5)), PHONE))).toEqual([2, 2, 1]);
  });

  test('a wider screen shows more', () => {
    expect(
      countMeasures(layoutScreen(buildChart(repeatSpec(FUNK, 5)), { ...PHONE, width: 120 })),
    ).toEqual([4, 1]);
  });

  test.each([
    [3, [3]],
    [4, [2, 2]],
    [8, [2, 2, 2, 2]],
  ])('where three measures fit, %i are divided as %j', (measureCount, expected) => {
    expect(countMeasures(layoutScreen(buildChart(repeatSpec(ROCK, measureCount)), PHONE))).toEqual(
      expected,
    );
  });

  test('a measure that outgrows its grid takes a system of its own', () => {
    const content = buildChart(repeatSpec(FUNK, 3));
    layoutScreen(content, PHONE);
    const edited = replaceMeasure(content, 'm1', { snare: 'd'.repeat(16) });
    expect(countMeasures(layoutScreen(edited, PHONE))).toEqual([1, 2]);
  });

  test('a tap reuses the line breaks of the previous layout', () => {
    const content = buildChart(repeatSpec(FUNK, 6));
    const { systems } = layoutScreen(content, PHONE);
    expect(layoutScreen(cycleNote(content, 3, 'tom1', 1), PHONE).systems).toBe(systems);
  });

  test('a section starts a system', () => {
    expect(countMeasures(layoutScreen(buildChart([{}, { section: 'Verse' }, {}]), PHONE))).toEqual([
      1, 2,
    ]);
  });

  test('filling an empty measure moves no system', () => {
    const content = buildChart(repeatSpec({}, 6));
    const filled = replaceMeasure(content, 'm1', {
      ...FUNK,
      crash: 'a',
      hhOpen: 'xxxx xxxx xxxx xxxx',
    });
    const listExtents = (chart: ChartContent) =>
      layoutScreen(chart, PHONE).systems.map(({ y, measureCount }) => [y, measureCount]);
    expect(listExtents(filled)).toEqual(listExtents(content));
  });

  test('a measure that is wider than the screen is scaled to fit', () => {
    const { scale, measures } = layoutScreen(buildChart([THIRTY_SECONDS]), {
      width: 40,
    }).getDrawing(0);
    expect(scale).toBeLessThan(1);
    expect(measures[0].right).toBeCloseTo(40);
  });

  test('a swing mark that is wider than the screen is scaled to fit', () => {
    const content = buildChart([{ timeSig: '1/4' }], { swing: { subdivision: 8, percent: 10 } });
    const drawing = layoutScreen(content, { width: 20 }).getDrawing(0);
    expect(findBounds(drawing, 'tempo')[1].right * drawing.scale).toBeCloseTo(20);
  });

  test.each([
    [-1, 0],
    [1, 0],
    [2, 1],
    [99, 2],
  ])('measure index %i is on system %i', (measureIndex, expected) => {
    expect(layoutScreen(buildChart(repeatSpec(FUNK, 5)), PHONE).findSystemIndex(measureIndex)).toBe(
      expected,
    );
  });

  test('every measure shows its number', () => {
    expect(findTexts(listDrawings(buildChart(repeatSpec(FUNK, 4)))[1], 'measureNumber')).toEqual([
      '3',
      '4',
    ]);
  });

  test('measure numbers of any length share a baseline and stay clear of a crash', () => {
    const drawing = layoutScreen(buildChart(repeatSpec({ crash: 'a' }, 102)), PHONE).getDrawing(50);
    const [first, second] = findBounds(drawing, 'measureNumber');
    expect(second.bottom).toBe(first.bottom);
    expect(second.right).toBeLessThan(findBounds(drawing, 'ledgerLine')[1].left);
  });

  test('a stem meets the tip of an x head', () => {
    const [drawing] = listDrawings(buildChart([{ ride: 'x' }]));
    expect(findItems(drawing, 'notehead')[0].y - findBounds(drawing, 'stem')[0].bottom).toBeCloseTo(
      0.444,
    );
  });
});

describe('drawing identity', () => {
  test('an edit redraws only its own system', () => {
    const content = buildChart(repeatSpec(FUNK, 6));
    expect(listReusedDrawings(content, replaceMeasure(content, 'm4', { snare: 'x' }))).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('a new title or tempo redraws nothing', () => {
    const content = buildChart(repeatSpec(FUNK, 4));
    expect(listReusedDrawings(content, { ...content, title: 'Renamed', bpm: 60 })).toEqual([
      true,
      true,
    ]);
  });

  test('a hairpin redraws the systems that it crosses', () => {
    const content = buildChart(repeatSpec(FUNK, 6));
    const hairpins = [buildHairpin('cresc', ['m2', 0], ['m3', 0])];
    expect(listReusedDrawings(content, { ...content, hairpins })).toEqual([false, false, true]);
  });

  test('a repeat redraws the label of its section', () => {
    const content = buildChart([{ section: 'Verse' }, ...repeatSpec({}, 5)]);
    expect(listReusedDrawings(content, replaceMeasure(content, 'm6', { repeatEnd: true }))).toEqual(
      [false, true, false],
    );
  });

  test('a new time signature of the chart respells an unchanged measure', () => {
    const content = buildChart([{ subdivision: 8, hhClosed: 'xxxxxx' }], { timeSig: '3/4' });
    const charts: ChartContent[] = [content, { ...content, timeSig: '6/8' }];
    expect(charts.map((chart) => findItems(listDrawings(chart)[0], 'beam').length)).toEqual([3, 2]);
  });
});

describe('measure regions', () => {
  test('the x of a slot is the centre of its head', () => {
    const [drawing] = listDrawings(buildChart([{ snare: '---- -x' }]));
    expect(drawing.measures[0].slotXs[5]).toBeCloseTo(
      getCenterX(findBounds(drawing, 'notehead')[0]),
    );
  });

  test('the measures behind a compact sign share its range', () => {
    const { measures } = layoutScreen(buildChart(repeatSpec(ROCK, 4)), {
      width: 61,
      isCompact: true,
    }).getDrawing(0);
    const { left, right } = measures[1];
    expect(measures.slice(1)).toMatchObject(
      [1, 2, 3].map((measureIndex) => ({ measureIndex, left, right })),
    );
  });
});
