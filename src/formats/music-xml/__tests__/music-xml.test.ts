import { DOMParser } from '@xmldom/xmldom';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart, buildHairpin } from '@/test/chart-builders';

import { exportMusicXml } from '..';

const TYPE_TICKS: Record<string, number> = {
  half: 960,
  quarter: 480,
  eighth: 240,
  '16th': 120,
  '32nd': 60,
};

function parseExport(content: ChartContent): Element {
  return new DOMParser().parseFromString(exportMusicXml(content), 'text/xml').documentElement;
}

function listElements(parent: Element, name: string) {
  return Array.from(parent.getElementsByTagName(name));
}

function hasElement(parent: Element, name: string) {
  return listElements(parent, name).length > 0;
}

function listTexts(parent: Element, name: string) {
  return listElements(parent, name).map((element) => element.textContent ?? '');
}

function listAttributes(parent: Element, name: string, attribute: string) {
  return listElements(parent, name).map((element) => element.getAttribute(attribute));
}

function getNumber(parent: Element, name: string) {
  return Number(listTexts(parent, name)[0] ?? 1);
}

/** Returns the rests and the first note of each chord: the elements that advance time. */
function listTimedNotes(parent: Element) {
  return listElements(parent, 'note').filter(
    (note) => !hasElement(note, 'chord') && !hasElement(note, 'grace'),
  );
}

function assertForSeededCharts(assertion: (score: Element, content: ChartContent) => void) {
  fc.assert(
    fc.property(chartArbitrary({ maxMeasureCount: 3 }), (content) =>
      assertion(parseExport(content), content),
    ),
    { seed: PROPERTY_SEED, numRuns: 25 },
  );
}

describe('exportMusicXml', () => {
  it('fills every measure with durations that sum to its length', () => {
    assertForSeededCharts((score, content) => {
      const durations = listElements(score, 'measure').map((measure) =>
        sumBy(listTimedNotes(measure), (note) => getNumber(note, 'duration')),
      );

      expect(durations).toEqual(
        listMeasures(content).map((measure) => getMeasureGrid(content, measure).durationTicks),
      );
    });
  });

  it('gives every note the duration of its type, dot and tuplet ratio', () => {
    assertForSeededCharts((score) => {
      for (const note of listTimedNotes(score).filter((timedNote) =>
        hasElement(timedNote, 'type'),
      )) {
        const writtenTicks =
          TYPE_TICKS[listTexts(note, 'type')[0]] * (hasElement(note, 'dot') ? 1.5 : 1);

        expect(getNumber(note, 'duration') * getNumber(note, 'actual-notes')).toBe(
          writtenTicks * getNumber(note, 'normal-notes'),
        );
      }
    });
  });

  it('stops every tuplet, slur and hairpin before the next one starts', () => {
    assertForSeededCharts((score) => {
      for (const name of ['tuplet', 'slur', 'wedge']) {
        expect(listAttributes(score, name, 'type').join('')).toMatch(
          /^((start|crescendo|diminuendo)stop)*$/,
        );
      }
    });
  });

  it.each([
    [{ hhPedal: 'x' }, 'D4', ['x'], 44],
    [{ kick: 'x' }, 'F4', [], 36],
    [{ snare: 'x' }, 'C5', [], 38],
    [{ snare: 'r' }, 'C5', ['x'], 37],
    [{ ride: 'b' }, 'F5', ['diamond'], 53],
    [{ hhClosed: 'x' }, 'G5', ['x'], 42],
    [{ hhOpen: 'x' }, 'G5', ['x'], 46],
    [{ cowbell: 'x' }, 'B5', ['triangle'], 56],
  ])(
    'writes %j on %s with the heads %j and the sound of MIDI note %d',
    (rows, position, heads, noteNumber) => {
      const score = parseExport(buildChart([rows]));
      const [instrumentId] = listAttributes(score, 'instrument', 'id');
      const instrumentIndex = listAttributes(score, 'midi-instrument', 'id').indexOf(instrumentId);

      expect(`${listTexts(score, 'display-step')}${listTexts(score, 'display-octave')}`).toBe(
        position,
      );
      expect(listTexts(score, 'notehead')).toEqual(heads);
      expect(listTexts(score, 'midi-unpitched')[instrumentIndex]).toBe(String(noteNumber + 1));
    },
  );

  it('puts only the ghost note of a chord in parentheses', () => {
    const score = parseExport(buildChart([{ hhClosed: 'x', snare: 'g' }]));

    expect(listElements(score, 'notehead').map((head) => head.hasAttribute('parentheses'))).toEqual(
      [true, false],
    );
  });

  it('writes one accent and one open circle for a stem', () => {
    const score = parseExport(buildChart([{ hhOpen: 'a', snare: 'a', kick: 'x' }]));

    expect(listElements(score, 'accent')).toHaveLength(1);
    expect(listElements(score, 'open-string')).toHaveLength(1);
  });

  it('beams six eighths as 3+3 in 6/8', () => {
    const score = parseExport(
      buildChart([{ hhClosed: 'xxxxxx', subdivision: 8 }], { timeSig: '6/8' }),
    );

    expect(listTexts(score, 'beam').join(' ')).toBe('begin continue end begin continue end');
  });

  it('writes a flam as one slashed grace note and a drag as two without a slash', () => {
    const score = parseExport(buildChart([{ snare: 'f---d' }]));

    expect(listAttributes(score, 'grace', 'slash')).toEqual(['yes', 'no', 'no']);
  });

  it('writes a diddle and a buzz as tremolos', () => {
    const score = parseExport(buildChart([{ snare: '/---z' }]));

    expect(listAttributes(score, 'tremolo', 'type')).toEqual(['single', 'unmeasured']);
  });

  it('writes the stickings of notes as lyrics', () => {
    const score = parseExport(buildChart([{ snare: 'xx-x', kick: 'x', sticking: 'RLLR' }]));

    expect(listTexts(score, 'text')).toEqual(['R', 'L', 'R']);
  });

  it('writes a repeat with its count and the passes of each ending', () => {
    const score = parseExport(
      buildChart([
        { repeatStart: true },
        { ending: 1, repeatEnd: true, repeatCount: 3 },
        { ending: 2 },
      ]),
    );

    expect(listAttributes(score, 'repeat', 'direction')).toEqual(['forward', 'backward']);
    expect(listAttributes(score, 'repeat', 'times')[1]).toBe('3');
    expect(listAttributes(score, 'ending', 'number')).toEqual(['1, 2', '1, 2', '3', '3']);
    expect(listAttributes(score, 'ending', 'type')).toEqual([
      'start',
      'stop',
      'start',
      'discontinue',
    ]);
  });

  it('offsets the ends of a hairpin that lie between onsets', () => {
    const hairpins = [buildHairpin('dim', ['m1', 1], ['m2', 7])];
    const score = parseExport(buildChart([{ snare: 'x' }, {}], { hairpins }));

    expect(listAttributes(score, 'wedge', 'type')).toEqual(['diminuendo', 'stop']);
    expect(listTexts(score, 'offset')).toEqual(['120', '960']);
  });

  it('states a time signature wherever it changes', () => {
    const score = parseExport(buildChart([{}, { timeSig: '2/4' }, {}, {}]));

    expect(listElements(score, 'measure').map((measure) => listTexts(measure, 'beats'))).toEqual([
      ['4'],
      ['2'],
      ['4'],
      [],
    ]);
  });

  it('shows a tempo in eighth notes and plays it in quarter notes', () => {
    const score = parseExport(buildChart([{}], { timeSig: '7/8', bpm: 181 }));

    expect([...listTexts(score, 'beat-unit'), ...listTexts(score, 'per-minute')]).toEqual([
      'eighth',
      '181',
    ]);
    expect(listAttributes(score, 'sound', 'tempo')).toEqual(['90.5']);
  });

  it('shows swing and gives its ratio', () => {
    const score = parseExport(buildChart([{}], { swing: { subdivision: 16, percent: 20 } }));

    expect(listTexts(score, 'words')).toEqual(['Light swing 16ths']);
    expect(getNumber(score, 'first') / getNumber(score, 'second')).toBe(1.5);
  });

  it('keeps a title, a section name and a cue as text', () => {
    const text = '<b>R&B</b> "1/2" &amp; 間奏 🥁';
    const score = parseExport(buildChart([{ section: text, cue: text }], { title: text }));

    expect(['work-title', 'rehearsal', 'words'].flatMap((name) => listTexts(score, name))).toEqual([
      text,
      text,
      text,
    ]);
  });

  it('removes characters that XML cannot hold', () => {
    expect(exportMusicXml(buildChart([{}], { title: 'A\u0000B\ud800C' }))).toContain(
      '<work-title>ABC</work-title>',
    );
  });
});
