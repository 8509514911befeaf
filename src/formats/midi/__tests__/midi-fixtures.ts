import { listMeasures } from '@/src/chart/measures';
import type { Articulation, ChartContent, Piece } from '@/src/chart/model';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { createIdSequence } from '@/test/chart-builders';
import { sortBy } from 'es-toolkit';
import { parseMidi, writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { importMidi } from '..';
import type { ImportResult } from '../../import-result';

export type FileEvent = MidiEvent & { tick: number };

export interface WrittenNote {
  /** Onset from the start of the chart. */
  tick: number;
  piece: Piece;
  articulation: Articulation;
}

export const KICK = 36;
export const SNARE = 38;
export const CLOSED_HI_HAT = 42;

export function buildNoteOn(
  tick: number,
  noteNumber: number,
  velocity = 80,
  channel = 9,
): FileEvent {
  return { tick, deltaTime: 0, type: 'noteOn', channel, noteNumber, velocity };
}

export function buildTempo(tick: number, quartersPerMinute: number): FileEvent {
  return { tick, deltaTime: 0, type: 'setTempo', microsecondsPerBeat: 60e6 / quartersPerMinute };
}

export function buildTimeSignature(tick: number, name: string): FileEvent {
  const [numerator, denominator] = name.split('/').map(Number);
  return {
    tick,
    deltaTime: 0,
    type: 'timeSignature',
    numerator,
    denominator,
    metronome: 24,
    thirtyseconds: 8,
  };
}

export function buildTrackName(text: string): FileEvent {
  return { tick: 0, deltaTime: 0, type: 'trackName', text };
}

export function buildMarker(tick: number, text: string): FileEvent {
  return { tick, deltaTime: 0, type: 'marker', text };
}

export function buildMidiFile(tracks: FileEvent[][], header: Partial<MidiHeader> = {}): Uint8Array {
  return Uint8Array.from(
    writeMidi({
      header: { format: 1, numTracks: tracks.length, ticksPerBeat: 480, ...header },
      tracks: tracks.map((track) =>
        sortBy(track, ['tick']).map((event, index, events) => ({
          ...event,
          deltaTime: event.tick - (events[index - 1]?.tick ?? 0),
        })),
      ),
    }),
  );
}

export function listFileEvents<Type extends MidiEvent['type']>(
  bytes: Uint8Array,
  ...types: Type[]
): Extract<FileEvent, { type: Type }>[] {
  let tick = 0;
  return parseMidi(bytes)
    .tracks[0].map((event): FileEvent => ({ ...event, tick: (tick += event.deltaTime) }))
    .filter((event): event is Extract<FileEvent, { type: Type }> =>
      types.some((type) => type === event.type),
    );
}

export function importBytes(bytes: Uint8Array): ImportResult {
  return importMidi(bytes, createIdSequence());
}

export function importEvents(events: FileEvent[]): ImportResult {
  return importBytes(buildMidiFile([events]));
}

export function listWrittenNotes(content: ChartContent): WrittenNote[] {
  let endTick = 0;
  return listMeasures(content).flatMap((measure) => {
    const grid = getMeasureGrid(content, measure);
    const startTick = endTick;
    endTick += grid.durationTicks;
    return measure.notes.map(({ slot, ...note }) => ({
      tick: startTick + grid.slots[slot].tick,
      ...note,
    }));
  });
}
