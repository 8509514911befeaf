import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { DEFAULT_IMPORT_TITLE } from '../../import-chart';
import {
  buildMarker,
  buildMidiFile,
  buildNoteOn,
  buildTempo,
  buildTimeSignature,
  buildTrackName,
  importBytes,
  importEvents,
  KICK,
  listWrittenNotes,
  SNARE,
} from './midi-fixtures';

function listTimeSigs(content: ChartContent) {
  return listMeasures(content).map((measure) => measure.timeSig ?? content.timeSig);
}

describe('importMidi', () => {
  describe('tracks', () => {
    it('merges the tracks on channel 10 and ignores other instruments', () => {
      const bytes = buildMidiFile([
        [buildNoteOn(0, KICK)],
        [buildNoteOn(240, SNARE, 80, 0)],
        [buildNoteOn(480, SNARE)],
      ]);

      expect(listWrittenNotes(importBytes(bytes).content)).toMatchObject([
        { tick: 0, piece: 'kick' },
        { tick: 480, piece: 'snare' },
      ]);
    });

    it('takes the track that is named for drums when none is on channel 10', () => {
      const bytes = buildMidiFile([
        [buildTrackName('Bass'), buildNoteOn(0, KICK, 80, 0)],
        [buildTrackName('Verse drums'), buildNoteOn(0, SNARE, 80, 0)],
      ]);

      expect(listWrittenNotes(importBytes(bytes).content)).toMatchObject([{ piece: 'snare' }]);
    });

    it('takes the first pattern of a format 2 file', () => {
      const bytes = buildMidiFile([[buildNoteOn(0, KICK)], [buildNoteOn(0, SNARE)]], { format: 2 });
      const { content, warnings } = importBytes(bytes);

      expect(listWrittenNotes(content)).toMatchObject([{ piece: 'kick' }]);
      expect(warnings).toEqual(['1 later pattern was left out.']);
    });

    it.each([
      { header: { ticksPerBeat: 96 }, fileTick: 128 },
      { header: { ticksPerBeat: 1024 }, fileTick: 1365 },
      { header: { framesPerSecond: 30, ticksPerFrame: 80 }, fileTick: 1600 },
    ])('reads the resolution $header', ({ header, fileTick }) => {
      const { content } = importBytes(buildMidiFile([[buildNoteOn(fileTick, KICK)]], header));

      expect(listWrittenNotes(content)).toMatchObject([{ tick: 640 }]);
    });

    it.each([
      ['Caf\xC3\xA9', 'Café'],
      ['MIDI Drums 1', DEFAULT_IMPORT_TITLE],
    ])('reads the track name bytes %j as the title %j', (name, title) => {
      expect(importEvents([buildTrackName(name), buildNoteOn(0, KICK)]).content.title).toBe(title);
    });
  });

  describe('markers', () => {
    function importMarkers(...ticks: number[]) {
      const markers = ticks.map((tick) => buildMarker(tick, `At ${tick}`));
      const { content, warnings } = importEvents([...markers, buildNoteOn(1920, KICK)]);
      return { sections: listMeasures(content).map(({ section }) => section), warnings };
    }

    it('moves a marker to the nearest barline, with a warning', () => {
      expect(importMarkers(100, 1900)).toEqual({
        sections: ['At 100', 'At 1900'],
        warnings: ['2 section names were moved to the nearest barline.'],
      });
    });

    it('leaves out a second marker in a measure and one after the end, with a warning', () => {
      expect(importMarkers(0, 100, 9000)).toEqual({
        sections: ['At 0', undefined],
        warnings: [expect.stringContaining('2 section names were left out')],
      });
    });
  });

  describe('pieces', () => {
    it('reads the hi-hat edges and the floor tom rim of a Roland kit', () => {
      const { content } = importEvents(
        [22, 26, 58].map((note, index) => buildNoteOn(index * 480, note)),
      );

      expect(listWrittenNotes(content).map(({ piece }) => piece)).toEqual([
        'hhClosed',
        'hhOpen',
        'tom3',
      ]);
    });

    it('reports each sound that is replaced or left out', () => {
      const { warnings } = importEvents([
        buildNoteOn(0, 52),
        buildNoteOn(480, 52),
        buildNoteOn(960, 63),
      ]);

      expect(warnings).toEqual([
        '2 china hits were written as crash.',
        '1 percussion hit was left out because the kit has no such piece.',
      ]);
    });
  });

  describe('tempo and time signature', () => {
    it('defaults to 4/4 at 120 BPM', () => {
      expect(importEvents([buildNoteOn(0, KICK)]).content).toMatchObject({
        timeSig: '4/4',
        bpm: 120,
      });
    });

    it('takes the tempo that lasts longest, with a warning', () => {
      const { content, warnings } = importEvents([
        buildTempo(0, 80),
        buildTempo(480, 100),
        buildNoteOn(0, KICK),
        buildNoteOn(1920, KICK),
      ]);

      expect(content.bpm).toBe(100);
      expect(warnings).toEqual([expect.stringContaining('The tempo changes')]);
    });

    it('gives the chart its most frequent time signature', () => {
      const { content } = importEvents([
        buildTimeSignature(0, '1/4'),
        buildTimeSignature(480, '3/4'),
        buildNoteOn(1920, KICK),
      ]);

      expect(content.timeSig).toBe('3/4');
      expect(listTimeSigs(content)).toEqual(['1/4', '3/4', '3/4']);
    });

    it.each([
      { name: '2/2', measureTicks: 1920, expected: ['4/4', '4/4'], description: '4/4' },
      {
        name: '11/8',
        measureTicks: 2640,
        expected: ['4/4', '3/8', '4/4'],
        description: '4/4 and 3/8',
      },
      {
        name: '13/16',
        measureTicks: 1560,
        expected: ['7/8', '7/8'],
        description: '7/8, with a rest added at the end',
      },
      {
        name: '8/4',
        measureTicks: 3840,
        expected: ['4/4', '4/4', '4/4'],
        description: '2 measures of 4/4',
      },
    ])(
      'writes $name as $description and keeps the downbeats',
      ({ name, measureTicks, expected, description }) => {
        const { content, warnings } = importEvents([
          buildTimeSignature(0, name),
          buildNoteOn(measureTicks, KICK),
        ]);

        expect(listTimeSigs(content)).toEqual(expected);
        expect(listMeasures(content).at(-1)?.notes).toMatchObject([{ slot: 0 }]);
        expect(warnings).toEqual([`The time signature ${name} was written as ${description}.`]);
      },
    );

    it('shortens a measure that a new time signature interrupts', () => {
      const { content, warnings } = importEvents([
        buildTimeSignature(960, '3/4'),
        buildNoteOn(960, KICK),
      ]);

      expect(listTimeSigs(content)).toEqual(['2/4', '3/4']);
      expect(warnings).toEqual(['An incomplete 4/4 measure was written as 2/4.']);
    });
  });
});
