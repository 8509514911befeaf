import { buildChart, buildHairpin, listHairpinTexts } from '@/test/chart-builders';

import { createRange } from '../../measure-range';
import { deleteMeasures, insertEmptyMeasures, reorderMeasures } from '../arrangement';
import { setBeatGrid, setChartTimeSig, setSubdivision } from '../grid';
import { addHairpins, removeHairpin } from '../hairpins';

/** Takes spans such as "1:0-2:15", which are measure numbers and slots. */
function buildChartWithSpans(...spans) {
  const hairpins = spans.map((span) => {
    const { start, end } = parseSpan(span);
    const toAnchor = ({ measureIndex, slot }) => [`m${measureIndex + 1}`, slot];
    return buildHairpin('cresc', toAnchor(start), toAnchor(end));
  });
  return buildChart([{}, {}, {}], { hairpins });
}

function parseSpan(text) {
  const [start, end] = text.split('-').map((anchor) => {
    const [measureNumber, slot] = anchor.split(':').map(Number);
    return { measureIndex: measureNumber - 1, slot };
  });
  return { start, end };
}

function addDiminuendo(chart, span, id = 'new') {
  return addHairpins(chart, [{ id, type: 'dim', span: parseSpan(span) }]);
}

describe('addHairpins', () => {
  it('replaces the hairpins that share a slot with the new one, and keeps its neighbours', () => {
    const chart = buildChartWithSpans('1:0-1:3', '1:4-1:8', '2:0-2:4', '2:9-3:0');

    expect(listHairpinTexts(addDiminuendo(chart, '1:8-2:8'))).toEqual([
      'cresc 1:0-1:3',
      'dim 1:8-2:8',
      'cresc 2:9-3:0',
    ]);
  });

  it('moves the hairpin that has the same id', () => {
    const chart = buildChartWithSpans('1:0-1:15');

    const edited = addDiminuendo(chart, '3:0-3:7', chart.hairpins[0].id);

    expect(listHairpinTexts(edited)).toEqual(['dim 3:0-3:7']);
  });

  it.each(['1:4-1:4', '2:0-1:8', '1:0-1:16', '1:0-4:0'])('ignores the span %s', (span) => {
    const chart = buildChartWithSpans('1:0-1:15');

    expect(addDiminuendo(chart, span)).toBe(chart);
  });
});

describe('removeHairpin', () => {
  it('removes only the hairpin with that id', () => {
    const chart = buildChartWithSpans('1:0-1:3', '2:0-2:3');

    expect(listHairpinTexts(removeHairpin(chart, chart.hairpins[0].id))).toEqual(['cresc 2:0-2:3']);
  });
});

describe('a hairpin', () => {
  it.each([
    [
      'keeps its time on a finer grid',
      '1:3-2:5',
      '1:6-2:5',
      (chart) => setSubdivision(chart, 0, 32),
    ],
    [
      'moves to the nearest coarser slots',
      '1:1-1:11',
      '1:0-1:3',
      (chart) => setSubdivision(chart, 0, 4),
    ],
    [
      'moves to the nearest triplet slot',
      '1:3-1:8',
      '1:2-1:7',
      (chart) => setBeatGrid(chart, 0, 0, 3),
    ],
    [
      'ends within a shorter measure',
      '1:0-2:15',
      '1:0-2:7',
      (chart) => setChartTimeSig(chart, '2/4'),
    ],
    [
      'grows over an inserted measure',
      '1:4-2:4',
      '1:4-3:4',
      (chart) => insertEmptyMeasures(chart, 1, 1, () => 'new'),
    ],
    [
      'shortens without its first measure',
      '1:4-3:4',
      '1:0-2:4',
      (chart) => deleteMeasures(chart, createRange(0)),
    ],
    [
      'shortens without its last measure',
      '1:4-3:4',
      '1:4-2:15',
      (chart) => deleteMeasures(chart, createRange(2)),
    ],
    [
      'moves with its measure',
      '1:0-1:8',
      '3:0-3:8',
      (chart) => reorderMeasures(chart, ['m2', 'm3', 'm1']),
    ],
  ])('%s', (_, span, expectedSpan, edit) => {
    expect(listHairpinTexts(edit(buildChartWithSpans(span)))).toEqual([`cresc ${expectedSpan}`]);
  });

  it.each([
    ['a coarser grid makes its ends meet', '1:3-1:5', (chart) => setSubdivision(chart, 0, 4)],
    ['a deletion makes its ends meet', '1:4-2:0', (chart) => deleteMeasures(chart, createRange(0))],
    [
      'all its measures are deleted',
      '1:4-2:4',
      (chart) => deleteMeasures(chart, createRange(0, 1)),
    ],
    ['its ends swap', '1:4-2:4', (chart) => reorderMeasures(chart, ['m2', 'm1', 'm3'])],
  ])('is removed when %s', (_, span, edit) => {
    expect(edit(buildChartWithSpans(span)).hairpins).toEqual([]);
  });

  it('is removed when it comes to overlap an earlier one', () => {
    const chart = buildChartWithSpans('1:0-2:15', '3:0-3:8');

    expect(listHairpinTexts(reorderMeasures(chart, ['m1', 'm3', 'm2']))).toEqual([
      'cresc 1:0-3:15',
    ]);
  });
});
