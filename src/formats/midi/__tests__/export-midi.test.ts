import type { ChartContent } from '@/src/chart/model';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart, buildHairpin } from '@/test/chart-builders';
import { groupBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { exportMidi } from '..';
import { ExportError } from '../../export-error';
import { KICK, listFileEvents, SNARE } from './midi-fixtures';

function listNoteOns(content: ChartContent) {
  return listFileEvents(exportMidi(content), 'noteOn');
}

describe('exportMidi', () => {
  it.each([
    [{ kick: 'x' }, 36],
    [{ snare: 'r' }, 37],
    [{ snare: 'x' }, 38],
    [{ hhClosed: 'x' }, 42],
    [{ tom3: 'x' }, 43],
    [{ hhPedal: 'x' }, 44],
    [{ hhOpen: 'x' }, 46],
    [{ tom2: 'x' }, 47],
    [{ tom1: 'x' }, 48],
    [{ crash: 'x' }, 49],
    [{ ride: 'x' }, 51],
    [{ ride: 'b' }, 53],
    [{ cowbell: 'x' }, 56],
  ])('writes %j as note %d on channel 10', (rows, noteNumber) => {
    expect(listNoteOns(buildChart([rows]))).toMatchObject([{ noteNumber, channel: 9 }]);
  });

  it('gives ghost, normal and accented notes the velocities 35, 70 and 100', () => {
    const notes = listNoteOns(buildChart([{ snare: 'gxa' }]));

    expect(notes.map(({ velocity }) => velocity)).toEqual([35, 70, 100]);
  });

  it('scales velocities along a crescendo, up to the highest that MIDI has', () => {
    const hairpins = [buildHairpin('cresc', ['m1', 0], ['m1', 2])];
    const notes = listNoteOns(buildChart([{ snare: 'aaa' }], { hairpins }));

    expect(notes.map(({ velocity }) => velocity)).toEqual([70, 100, 127]);
  });

  it('plays the grace note of a flam 30 ms early, also before a barline', () => {
    const notes = listNoteOns(buildChart([{}, { snare: 'f' }], { bpm: 125 }));

    expect(notes).toMatchObject([
      { tick: 1890, velocity: 40 },
      { tick: 1920, velocity: 70 },
    ]);
  });

  it('keeps both hits of a flam on the first slot without moving the barlines', () => {
    const notes = listNoteOns(buildChart([{ snare: 'f---x' }]));

    expect(notes.map(({ tick }) => tick)).toEqual([0, 0, 480]);
  });

  it('applies swing', () => {
    const content = buildChart([{ ride: 'x-x-x' }], { swing: { subdivision: 8, percent: 25 } });

    expect(listNoteOns(content).map(({ tick }) => tick)).toEqual([0, 300, 480]);
  });

  it('expands repeats and endings', () => {
    const content = buildChart([
      { kick: 'x', repeatStart: true },
      { snare: 'x', ending: 1, repeatEnd: true },
      { crash: 'x', ending: 2 },
    ]);

    expect(listNoteOns(content)).toMatchObject([
      { tick: 0, noteNumber: KICK },
      { tick: 1920, noteNumber: SNARE },
      { tick: 3840, noteNumber: KICK },
      { tick: 5760, noteNumber: 49 },
    ]);
  });

  it('converts a tempo in eighth notes to quarter notes', () => {
    const bytes = exportMidi(buildChart([{}], { timeSig: '6/8', bpm: 120 }));

    expect(listFileEvents(bytes, 'setTempo')).toMatchObject([{ microsecondsPerBeat: 1_000_000 }]);
  });

  it('writes a time signature wherever it changes', () => {
    const bytes = exportMidi(buildChart([{}, { timeSig: '7/8' }, {}, {}]));

    expect(listFileEvents(bytes, 'timeSignature')).toMatchObject([
      { tick: 0, numerator: 4, denominator: 4 },
      { tick: 1920, numerator: 7, denominator: 8 },
      { tick: 3600, numerator: 4, denominator: 4 },
    ]);
  });

  it('ends the track on the final barline of a long chart', () => {
    const bytes = exportMidi(buildChart(range(500).map(() => ({ hhClosed: 'x-x-x-x-x-x-x-x-' }))));

    expect(listFileEvents(bytes, 'noteOn')).toHaveLength(4000);
    expect(listFileEvents(bytes, 'endOfTrack')).toMatchObject([{ tick: 500 * 1920 }]);
  });

  it('ends every note before the same note starts again', () => {
    fc.assert(
      fc.property(chartArbitrary({ hasRepeats: false }), (content) => {
        const events = listFileEvents(exportMidi(content), 'noteOn', 'noteOff');
        for (const noteEvents of Object.values(groupBy(events, (event) => event.noteNumber))) {
          expect(noteEvents.map(({ type }) => type).join('')).toMatch(/^(noteOnnoteOff)+$/);
        }
      }),
      { seed: PROPERTY_SEED, numRuns: 50 },
    );
  });

  it('refuses a chart that plays more than 20,000 measures, without expanding it', () => {
    const content = buildChart(range(500).map(() => ({ repeatEnd: true, repeatCount: 16 })));

    expect(() => exportMidi(content)).toThrow(ExportError);
    expect(() => exportMidi(content)).toThrow(/more than 20,000 measures/);
  });
});
