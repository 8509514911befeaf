import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import type { MidiData, MidiEvent, MidiNoteOnEvent } from 'midi-file';
import { ImportError } from '../import-result';
import type { WarningCollector } from '../import-warnings';
import { DRUM_CHANNEL } from './drum-map';
import type { TimedEvent } from './events';
import { decodeMidiText } from './midi-bytes';
import { DEFAULT_MICROSECONDS_PER_QUARTER, MICROSECONDS_PER_SECOND } from './tempo';

const DRUM_TRACK_NAME = /drum|percussion|\bkit\b/i;
/** A sequencer's default track name, which says less than the file name does. */
const DEFAULT_TRACK_NAME =
  /^(base|midi|drums?|kit|set|percussion|tempo|conductor|track|sequence|untitled|[\d\s\0_-]){0,40}$/i;

/** The parts of a MIDI file that a chart is made from. Each list is in time order. */
export interface DrumSequence {
  title?: string;
  notes: TimedEvent<'noteOn'>[];
  tempos: TimedEvent<'setTempo'>[];
  timeSignatures: TimedEvent<'timeSignature'>[];
  markers: TimedEvent<'marker'>[];
  /** The time of the last event on a drum track. */
  endTick: number;
}

/** Throws an ImportError when `midi` has no drum track. */
export function readDrumSequence(midi: MidiData, warnings: WarningCollector): DrumSequence {
  const usesDrumChannel = midi.tracks.some((track) => track.some(isOnDrumChannel));
  const isDrumNote = usesDrumChannel ? isOnDrumChannel : isNoteOn;
  const allDrumTracks = midi.tracks.filter(
    (track) =>
      track.some(isDrumNote) && (usesDrumChannel || DRUM_TRACK_NAME.test(getTrackName(track))),
  );
  if (allDrumTracks.length === 0) {
    throw new ImportError(
      'This MIDI file has no drum track. Put the drums on channel 10, or name their track “Drums”.',
    );
  }

  // The tracks of a format 2 file are separate patterns, not simultaneous parts.
  const hasSeparateTracks = midi.header.format === 2;
  const drumTracks = hasSeparateTracks ? allDrumTracks.slice(0, 1) : allDrumTracks;
  const songTracks = hasSeparateTracks ? drumTracks : midi.tracks;
  warnings.addCount('later pattern', 'left out', allDrumTracks.length - drumTracks.length);

  const tickScale = TICKS_PER_QUARTER / getFileTicksPerQuarter(midi);
  const name = getTrackName(songTracks[0]);
  return {
    title: DEFAULT_TRACK_NAME.test(name) ? undefined : name,
    notes: listEvents(drumTracks, 'noteOn', tickScale).filter(({ event }) => isDrumNote(event)),
    tempos: listEvents(songTracks, 'setTempo', tickScale),
    timeSignatures: listEvents(songTracks, 'timeSignature', tickScale),
    markers: listEvents(songTracks, 'marker', tickScale),
    endTick: listEvents(drumTracks, 'endOfTrack', tickScale).at(-1)?.tick ?? 0,
  };
}

/** A note whose track ends before its velocity byte has no velocity, and is not a note. */
function isNoteOn(event: MidiEvent): event is MidiNoteOnEvent {
  return event.type === 'noteOn' && event.velocity > 0;
}

function isOnDrumChannel(event: MidiEvent): boolean {
  return isNoteOn(event) && event.channel === DRUM_CHANNEL;
}

function getTrackName(track: readonly MidiEvent[]): string {
  return decodeMidiText(track.find((event) => event.type === 'trackName')?.text ?? '');
}

/** A file timed in SMPTE frames has no beats, so its first tempo defines them. */
function getFileTicksPerQuarter({ header, tracks }: MidiData): number {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  if (ticksPerBeat) return ticksPerBeat;
  const firstTempo = tracks[0].find((event) => event.type === 'setTempo');
  const microseconds = firstTempo?.microsecondsPerBeat || DEFAULT_MICROSECONDS_PER_QUARTER;
  return (framesPerSecond * ticksPerFrame * microseconds) / MICROSECONDS_PER_SECOND;
}

function listEvents<Type extends MidiEvent['type']>(
  tracks: readonly MidiEvent[][],
  type: Type,
  tickScale: number,
): TimedEvent<Type>[] {
  const hasType = (event: MidiEvent): event is TimedEvent<Type>['event'] => event.type === type;
  const events: TimedEvent<Type>[] = [];
  for (const track of tracks) {
    let fileTick = 0;
    for (const event of track) {
      fileTick += event.deltaTime;
      if (hasType(event)) events.push({ tick: Math.round(fileTick * tickScale), event });
    }
  }
  return events.sort((a, b) => a.tick - b.tick);
}
