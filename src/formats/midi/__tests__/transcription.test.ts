import { listMeasures } from '@/src/chart/measures';
import type { Piece } from '@/src/chart/model';
import { range, uniq } from 'es-toolkit';
import {
  buildNoteOn,
  buildTempo,
  buildTimeSignature,
  CLOSED_HI_HAT,
  importEvents,
  KICK,
  listWrittenNotes,
  SNARE,
  type FileEvent,
} from './midi-fixtures';

const TIMING_ERRORS = [3, -7, 9, -2, 5, -10, 1];

/** Returns hi-hat strokes with small timing errors at `beatTicks` of each of 16 beats. */
function playHiHat(beatTicks: number[], offsetTicks = 0) {
  return range(16)
    .flatMap((beatIndex) => beatTicks.map((tick) => beatIndex * 480 + tick + offsetTicks))
    .map((tick, index) =>
      buildNoteOn(Math.max(0, tick + TIMING_ERRORS[index % TIMING_ERRORS.length]), CLOSED_HI_HAT),
    );
}

function transcribePiece(piece: Piece, events: FileEvent[]) {
  return listWrittenNotes(importEvents(events).content).filter((note) => note.piece === piece);
}

function listBeatTicks(events: FileEvent[]) {
  return uniq(transcribePiece('hhClosed', events).map(({ tick }) => tick % 480));
}

describe('transcription of a played file', () => {
  it('reads a rushed shuffle as triplets, although its off-beats are closer to straight eighths', () => {
    expect(listBeatTicks(playHiHat([0, 320], -45))).toEqual([0, 320]);
  });

  it('reads dragged sixteenths as straight, although some are closer to triplets', () => {
    expect(listBeatTicks(playHiHat([0, 120, 240, 360], 35))).toEqual([0, 120, 240, 360]);
  });

  it.each([302, 350])('reads a shuffle whose off-beats are at tick %d as triplets', (tick) => {
    expect(listBeatTicks(playHiHat([0, tick]))).toEqual([0, 320]);
  });

  it('keeps sixteenth triplets that are played in every beat', () => {
    expect(listBeatTicks(playHiHat([0, 80, 240, 400]))).toEqual([0, 80, 240, 400]);
  });

  it('warns about a performance that ignores the tempo of its file', () => {
    const events = range(200).map((index) => buildNoteOn(index * 209, CLOSED_HI_HAT));

    expect(importEvents(events).warnings[0]).toContain('doesn’t follow this file’s tempo');
  });

  it('writes two crashes that are struck together as one note, not as a flam', () => {
    const crashes = [buildNoteOn(465, 49, 80), buildNoteOn(484, 57, 90)];

    expect(transcribePiece('crash', [...playHiHat([0, 240]), ...crashes])).toMatchObject([
      { tick: 480, articulation: 'normal' },
    ]);
  });

  it('gives every beat of a shuffle a triplet grid', () => {
    const { content } = importEvents([...playHiHat([0, 320]), buildNoteOn(16 * 480, KICK)]);

    expect(listMeasures(content).map(({ tuplets }) => tuplets?.length)).toEqual([4, 4, 4, 4, 4]);
  });

  it('writes swung sixteenths in 6/8 as sixteenths with swing', () => {
    const events = [
      buildTimeSignature(0, '6/8'),
      buildTempo(0, 80),
      ...playHiHat([0, 155, 240, 395]),
    ];

    expect(listBeatTicks(events)).toEqual([0, 120, 240, 360]);
    expect(importEvents(events).content.swing?.subdivision).toBe(16);
  });

  it('writes a triplet fill in a straight groove as triplets', () => {
    const fill = [964, 1116, 1287].map((tick) => buildNoteOn(tick, SNARE));
    const notes = transcribePiece('snare', [
      ...playHiHat([0, 240]).filter(({ tick }) => tick < 900 || tick > 1400),
      ...fill,
    ]);

    expect(notes.map(({ tick }) => tick)).toEqual([960, 1120, 1280]);
  });

  it('does not leave the straight grid for one late stroke', () => {
    const notes = transcribePiece('snare', [...playHiHat([0, 240]), buildNoteOn(960 + 152, SNARE)]);

    expect(notes).toMatchObject([{ tick: 960 + 120 }]);
  });

  it('moves a stroke just before the barline onto the next downbeat', () => {
    const notes = transcribePiece('kick', [
      ...playHiHat([0, 240]),
      buildNoteOn(16 * 480 - 15, KICK),
    ]);

    expect(notes).toMatchObject([{ tick: 16 * 480 }]);
  });

  it('counts the moved hits in a warning', () => {
    const { warnings } = importEvents([0, 487, 950].map((tick) => buildNoteOn(tick, KICK)));

    expect(warnings).toEqual(['2 hits were moved slightly to fit the grid.']);
  });

  it('derives ghosts and accents on the snare from velocity', () => {
    const snare = [28, 78, 125].map((velocity, index) => buildNoteOn(index * 480, SNARE, velocity));
    const notes = transcribePiece('snare', [...playHiHat([0, 240]), ...snare]);

    expect(notes.map(({ articulation }) => articulation)).toEqual(['ghost', 'normal', 'accent']);
  });

  it.each([30, 127])('gives no dynamics to a kick that always has the velocity %d', (velocity) => {
    const kick = [0, 960].map((tick) => buildNoteOn(tick, KICK, velocity));
    const notes = transcribePiece('kick', [...playHiHat([0, 240]), ...kick]);

    expect(notes.map(({ articulation }) => articulation)).toEqual(['normal', 'normal']);
  });

  it('writes a soft stroke just before a loud one as a flam', () => {
    const flam = [buildNoteOn(455, SNARE, 40), buildNoteOn(484, SNARE, 90)];

    expect(transcribePiece('snare', [...playHiHat([0, 240]), ...flam])).toMatchObject([
      { tick: 480, articulation: 'flam' },
    ]);
  });

  it('writes two close soft strokes as one ghost note, not as a flam', () => {
    const snare = [
      buildNoteOn(0, SNARE, 120),
      buildNoteOn(110, SNARE, 33),
      buildNoteOn(130, SNARE, 34),
    ];
    const notes = transcribePiece('snare', [...playHiHat([0, 240]), ...snare]);

    expect(notes.map(({ articulation }) => articulation)).toEqual(['accent', 'ghost']);
  });

  it.each([
    { name: 'a rebound', secondStroke: buildNoteOn(510, SNARE, 20) },
    { name: 'a layered sound', secondStroke: buildNoteOn(480, 40, 100) },
  ])('merges $name into one plain note, with a warning', ({ secondStroke }) => {
    const events = [...playHiHat([0, 240]), buildNoteOn(480, SNARE, 90), secondStroke];

    expect(transcribePiece('snare', events)).toMatchObject([{ tick: 480, articulation: 'normal' }]);
    expect(importEvents(events).warnings).toContain(
      '1 snare hit was merged with another on the same count.',
    );
  });
});
