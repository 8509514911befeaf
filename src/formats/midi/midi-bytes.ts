import { parseMidi, writeMidi, type MidiData, type MidiEvent } from 'midi-file';
import { sumBy } from 'es-toolkit';
import { ImportError } from '../import-result';

const HEADER_ID = 'MThd';
/** In a file with one track: the 14-byte header chunk, then the track's id and its length. */
const TRACK_LENGTH_OFFSET = 18;
const TRACK_DATA_OFFSET = 22;
const EVENTS_PER_BATCH = 128;

const NOT_MIDI_MESSAGE = 'This isn’t a MIDI file.';
const TRUNCATED_MESSAGE = 'This MIDI file is truncated: its end is missing. Get a complete copy.';
const DAMAGED_MESSAGE = 'This MIDI file is damaged and can’t be read.';

/** Parses a Standard MIDI File. Throws an ImportError for any other `bytes`. */
export function decodeMidiFile(bytes: Uint8Array): MidiData {
  if (String.fromCharCode(...bytes.subarray(0, HEADER_ID.length)) !== HEADER_ID) {
    throw new ImportError(NOT_MIDI_MESSAGE);
  }

  let midi: MidiData;
  try {
    midi = parseMidi(createCheckedView(bytes, 0, bytes.length));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(DAMAGED_MESSAGE, { cause: error });
  }

  const { header, tracks } = midi;
  if (tracks.length < header.numTracks) throw new ImportError(TRUNCATED_MESSAGE);
  const hasResolution = Boolean(header.ticksPerBeat ?? header.ticksPerFrame);
  const isInTimeOrder = tracks.every((track) => track.every(({ deltaTime }) => deltaTime >= 0));
  if (!hasResolution || !isInTimeOrder) throw new ImportError(DAMAGED_MESSAGE);
  return midi;
}

/**
 * midi-file trusts every length field: it accepts a chunk that ends past the file, and never
 * returns from an event whose length overflows to a negative number. It reads each such range with
 * `slice`, so a `slice` that checks its bounds rejects both.
 */
function createCheckedView(bytes: Uint8Array, start: number, end: number): Uint8Array {
  if (end < start) throw new ImportError(DAMAGED_MESSAGE);
  if (Number.isNaN(end) || end > bytes.length) throw new ImportError(TRUNCATED_MESSAGE);
  const view = bytes.subarray(start, end);
  return Object.assign(view, {
    slice: (sliceStart: number, sliceEnd: number) => createCheckedView(view, sliceStart, sliceEnd),
  });
}

/**
 * Encodes a format 0 file. midi-file copies its whole output at every delta time above 127, so
 * `events` are encoded in batches to keep the time linear.
 */
export function encodeMidiFile(events: Iterable<MidiEvent>, ticksPerQuarter: number): Uint8Array {
  const header = { format: 0, numTracks: 1, ticksPerBeat: ticksPerQuarter } as const;
  const encodeTrack = (track: MidiEvent[]): Uint8Array =>
    Uint8Array.from(writeMidi({ header, tracks: [track] }));

  const parts = [encodeTrack([])];
  for (const batch of generateBatches(events)) {
    parts.push(encodeTrack(batch).subarray(TRACK_DATA_OFFSET));
  }

  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  new DataView(bytes.buffer).setUint32(TRACK_LENGTH_OFFSET, bytes.length - TRACK_DATA_OFFSET);
  return bytes;
}

function* generateBatches(events: Iterable<MidiEvent>): Generator<MidiEvent[]> {
  let batch: MidiEvent[] = [];
  for (const event of events) {
    batch.push(event);
    if (batch.length === EVENTS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Decodes UTF-8 from `byteString`, in which midi-file holds one character per byte. */
export function decodeMidiText(byteString: string): string {
  const bytes = Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  return new TextDecoder().decode(bytes);
}

export function encodeMidiText(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text));
}
