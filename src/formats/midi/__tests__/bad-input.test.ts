import { buildChart } from '@/test/chart-builders';
import { expectChartOrImportError, FUZZ_PARAMETERS } from '@/test/import-assertions';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { exportMidi } from '..';
import {
  buildMidiFile,
  buildNoteOn,
  buildTempo,
  buildTimeSignature,
  importBytes,
  importEvents,
  KICK,
} from './midi-fixtures';

const VALID_BYTES = exportMidi(
  buildChart([
    { hhClosed: 'x-x-x-x-', snare: '----f--g', section: 'Verse' },
    { kick: 'x--x', timeSig: '6/8' },
  ]),
);

function buildRawFile(trackBytes: number[]) {
  const header = buildMidiFile([[]]).slice(0, -1);
  return Uint8Array.from([...header, trackBytes.length, ...trackBytes]);
}

describe('importMidi with bad input', () => {
  it('refuses bytes that are not MIDI', () => {
    expect(() => importBytes(new TextEncoder().encode('HH|x-x-|'))).toThrow(/isn’t a MIDI file/);
  });

  it('reports a file that is cut off at any byte as truncated', () => {
    for (const length of range(4, VALID_BYTES.length)) {
      expect(() => importBytes(VALID_BYTES.slice(0, length))).toThrow(/truncated/);
    }
  });

  it('reports an event whose length overflows to a negative number as damage', () => {
    // A text event with the length -8, which points back at the start of the event.
    const bytes = buildRawFile([0x00, 0xff, 0x01, 0x8f, 0xff, 0xff, 0xff, 0x78]);

    expect(() => importBytes(bytes)).toThrow(/damaged/);
  });

  it('reports an unknown event as damage', () => {
    expect(() => importBytes(buildRawFile([0x00, 0xf4, 0x00]))).toThrow(/damaged/);
  });

  it('names a missing drum track', () => {
    expect(() => importEvents([buildNoteOn(0, KICK, 80, 0)])).toThrow(/no drum track/);
  });

  it('names a drum track without a piece of the kit', () => {
    expect(() => importEvents([buildNoteOn(0, 63)])).toThrow(/only percussion/);
  });

  it('refuses more than 2 MB', () => {
    expect(() => importBytes(new Uint8Array(2 * 1024 * 1024 + 1))).toThrow(/2 MB/);
  });

  it('accepts 500 measures', () => {
    expect(importEvents([buildNoteOn(499 * 1920, KICK)]).content.measureOrder).toHaveLength(500);
  });

  it.each([500 * 1920 - 5, 500 * 1920, 0x0fffffff])(
    'refuses a note at tick %d, after measure 500',
    (tick) => {
      expect(() => importEvents([buildNoteOn(0, KICK), buildNoteOn(tick, KICK)])).toThrow(
        /more than 500 measures/,
      );
    },
  );

  it('gives a valid chart or an ImportError for a file with changed bytes', () => {
    const changeArbitrary = fc.tuple(fc.noBias(fc.nat(VALID_BYTES.length - 1)), fc.nat(255));
    fc.assert(
      fc.property(fc.array(changeArbitrary, { minLength: 1, maxLength: 4 }), (changes) => {
        const bytes = VALID_BYTES.slice();
        for (const [offset, value] of changes) bytes[offset] = value;
        expectChartOrImportError(() => importBytes(bytes));
      }),
      FUZZ_PARAMETERS,
    );
  });

  it('gives a valid chart or an ImportError for random events', () => {
    const tickArbitrary = fc.nat(6000);
    const eventArbitrary = fc.oneof(
      {
        weight: 10,
        arbitrary: fc
          .tuple(tickArbitrary, fc.integer({ min: 34, max: 60 }), fc.nat(127))
          .map((values) => buildNoteOn(...values)),
      },
      fc
        .tuple(tickArbitrary, fc.integer({ min: 4, max: 2000 }))
        .map((values) => buildTempo(...values)),
      fc
        .tuple(tickArbitrary, fc.nat(255), fc.nat(9))
        .map(([tick, numerator, exponent]) =>
          buildTimeSignature(tick, `${numerator}/${2 ** exponent}`),
        ),
    );
    fc.assert(
      fc.property(fc.array(eventArbitrary, { maxLength: 60, size: 'max' }), (events) => {
        expectChartOrImportError(() => importEvents(events));
      }),
      FUZZ_PARAMETERS,
    );
  });
});
