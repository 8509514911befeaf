import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { getSecondsPerTick } from '@/src/playback/timing';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart } from '@/test/chart-builders';
import { groupBy, isEqual, mapValues, meanBy, omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { exportMidi } from '..';
import { grooveArbitrary, noiseArbitrary } from './groove-arbitraries';
import { importBytes, importEvents, listFileEvents, listWrittenNotes } from './midi-fixtures';

function reimportChart(content: ChartContent) {
  return importBytes(exportMidi(content)).content;
}

function listOnsets(content: ChartContent) {
  return listWrittenNotes(content).map(({ tick, piece }) => ({ tick, piece }));
}

function removeSwingAndRolls(content: ChartContent): ChartContent {
  const measures = mapValues(content.measures, (measure) => ({
    ...measure,
    notes: measure.notes.filter(({ articulation }) => !['drag', 'diddle'].includes(articulation)),
  }));
  return { ...omit(content, ['swing']), measures };
}

/** Returns the share of beats of seeded grooves whose onsets and pieces survive timing errors. */
function measureKeptBeatRatio(feel: 'straight' | 'triplet', jitterMs: number, offsetMs: number) {
  const cases = fc.sample(fc.tuple(grooveArbitrary(feel), noiseArbitrary), {
    seed: PROPERTY_SEED,
    numRuns: 15,
  });
  return meanBy(cases, ([content, noise]) => {
    const ticksPerMs = 0.001 / getSecondsPerTick(content.timeSig, content.bpm);
    const bytes = exportMidi(content);
    const playedNotes = listFileEvents(bytes, 'noteOn').map((event, index) => ({
      ...event,
      tick: Math.max(0, Math.round(event.tick + (offsetMs + jitterMs * noise[index]) * ticksPerMs)),
    }));
    const imported = importEvents([...listFileEvents(bytes, 'setTempo'), ...playedNotes]).content;

    const [expected, actual] = [content, imported].map((chart) =>
      groupBy(listOnsets(chart), ({ tick }) => Math.floor(tick / 480)),
    );
    return meanBy(range(16), (beatIndex) =>
      Number(isEqual(expected[beatIndex], actual[beatIndex])),
    );
  });
}

describe('MIDI export followed by import', () => {
  it('keeps every onset, piece and time signature at 60 to 160 BPM', () => {
    fc.assert(
      fc.property(
        chartArbitrary({ hasRepeats: false }),
        fc.integer({ min: 60, max: 160 }),
        (chart, bpm) => {
          const content = { ...removeSwingAndRolls(chart), bpm };
          fc.pre(listOnsets(content).length > 0);
          const imported = reimportChart(content);

          expect(listOnsets(imported)).toEqual(listOnsets(content));
          expect(
            listMeasures(imported).map((measure) => measure.timeSig ?? imported.timeSig),
          ).toEqual(listMeasures(content).map((measure) => measure.timeSig ?? content.timeSig));
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 100 },
    );
  });

  it('keeps the articulations of a groove, and has nothing to warn about', () => {
    const content = buildChart([
      { hhClosed: 'a-x-x-x-x-x-x---', hhOpen: '--------------x-', snare: 'f---a--g-g--F-r-' },
      { ride: 'b---x---b---x---', snare: '----d-------a---', kick: 'x-----x-x-------' },
    ]);
    const { content: imported, warnings } = importBytes(exportMidi(content));

    expect(listWrittenNotes(imported)).toEqual(listWrittenNotes(content));
    expect(warnings).toEqual([]);
  });

  it('keeps a title and section names outside ASCII', () => {
    const title = 'Café 間奏 🥁';
    const imported = reimportChart(buildChart([{ kick: 'x' }, { section: 'Refrão' }], { title }));

    expect(imported.title).toBe(title);
    expect(listMeasures(imported).map(({ section }) => section)).toEqual([undefined, 'Refrão']);
  });

  it('keeps the tempo of a chart that counts eighth notes', () => {
    const content = buildChart([{ kick: 'x' }], { timeSig: '7/8', bpm: 173 });

    expect(reimportChart(content)).toMatchObject({ timeSig: '7/8', bpm: 173 });
  });

  it.each([
    { swing: { subdivision: 16, percent: 20 }, hhClosed: 'xxxxxxxxxxxxxxxx' },
    { swing: { subdivision: 8, percent: 15 }, hhClosed: 'x-x-x-x-x-x-x-x-' },
  ] as const)('keeps a light swing of $swing', ({ swing, hhClosed }) => {
    const content = buildChart([{ hhClosed }, { hhClosed }, { hhClosed }, { hhClosed }], { swing });
    const imported = reimportChart(content);

    expect(imported.swing).toEqual(swing);
    expect(listOnsets(imported)).toEqual(listOnsets(content));
  });

  describe.each(['straight', 'triplet'] as const)('of %s grooves', (feel) => {
    it('keeps 95% of the beats with 10 ms of jitter', () => {
      expect(measureKeptBeatRatio(feel, 10, 0)).toBeGreaterThanOrEqual(0.95);
    });

    it.each([-30, 30])(
      'keeps 95%% of the beats with that jitter and an offset of %d ms',
      (offsetMs) => {
        expect(measureKeptBeatRatio(feel, 10, offsetMs)).toBeGreaterThanOrEqual(0.95);
      },
    );
  });
});
