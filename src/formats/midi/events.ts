/** Events at absolute times. Each `deltaTime` is 0 until the events are in their final order. */
import type { TimeSig } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import type { Hit } from '@/src/playback/note-hits';
import type { MidiEvent } from 'midi-file';
import { DRUM_CHANNEL, getNoteNumber } from './drum-map';
import { encodeMidiText } from './midi-bytes';
import { MICROSECONDS_PER_SECOND } from './tempo';

const MIDI_CLOCKS_PER_QUARTER = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;
/** An accent has a gain of 1, which leaves the velocities above this to a crescendo. */
const VELOCITY_PER_GAIN = 100;
const MAX_VELOCITY = 127;

export interface TimedEvent<Type extends MidiEvent['type'] = MidiEvent['type']> {
  /** Time from the start of the file, rounded to the chart's resolution. */
  tick: number;
  event: Extract<MidiEvent, { type: Type }>;
}

export function listOpeningEvents(title: string, secondsPerTick: number): TimedEvent[] {
  const microsecondsPerBeat = Math.round(
    secondsPerTick * TICKS_PER_QUARTER * MICROSECONDS_PER_SECOND,
  );
  return [
    { tick: 0, event: { deltaTime: 0, type: 'trackName', text: encodeMidiText(title) } },
    { tick: 0, event: { deltaTime: 0, type: 'setTempo', microsecondsPerBeat } },
  ];
}

export function createTimeSignature(tick: number, timeSig: TimeSig): TimedEvent {
  return {
    tick,
    event: {
      deltaTime: 0,
      type: 'timeSignature',
      numerator: TIME_SIGS[timeSig].beatCount,
      denominator: TIME_SIGS[timeSig].beatUnit,
      metronome: (MIDI_CLOCKS_PER_QUARTER * getBeatTicks(timeSig)) / TICKS_PER_QUARTER,
      thirtyseconds: THIRTY_SECONDS_PER_QUARTER,
    },
  };
}

export function createMarker(tick: number, text: string): TimedEvent {
  return { tick, event: { deltaTime: 0, type: 'marker', text: encodeMidiText(text) } };
}

/** A grace hit before the first barline moves to tick 0, so that the file's measures stay aligned. */
export function createNoteOn(hit: Hit, secondsPerTick: number): TimedEvent {
  return {
    tick: Math.max(0, Math.round(hit.timeSeconds / secondsPerTick)),
    event: {
      deltaTime: 0,
      type: 'noteOn',
      channel: DRUM_CHANNEL,
      noteNumber: getNoteNumber(hit.piece, hit.articulation),
      velocity: Math.min(MAX_VELOCITY, Math.round(hit.velocity * VELOCITY_PER_GAIN)),
    },
  };
}

export function createNoteOff(tick: number, noteNumber: number): TimedEvent {
  return {
    tick,
    event: { deltaTime: 0, type: 'noteOff', channel: DRUM_CHANNEL, noteNumber, velocity: 0 },
  };
}
