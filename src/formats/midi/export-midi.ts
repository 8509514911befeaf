import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, TimeSig } from '@/src/chart/model';
import { countPlayedMeasures } from '@/src/chart/repeats';
import { getMeasureTicks, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { generateSlots } from '@/src/playback/cursor';
import { getSecondsPerTick } from '@/src/playback/timing';
import { partition } from 'es-toolkit';
import type { MidiEvent } from 'midi-file';
import { ExportError } from '../export-error';
import {
  createMarker,
  createNoteOff,
  createNoteOn,
  createTimeSignature,
  listOpeningEvents,
  type TimedEvent,
} from './events';
import { encodeMidiFile } from './midi-bytes';

const MAX_PLAYED_MEASURE_COUNT = 20_000;
/** A drum sound ignores its length, so this only makes the note visible in a sequencer. */
const NOTE_TICKS = 60;

/**
 * Writes `content` as it plays, in a format 0 file with General MIDI drums on channel 10.
 * Throws an ExportError when its repeats give more than 20,000 measures.
 */
export function exportMidi(content: ChartContent): Uint8Array {
  if (countPlayedMeasures(content) > MAX_PLAYED_MEASURE_COUNT) {
    throw new ExportError(
      'With its repeats this chart plays more than 20,000 measures, too many for a MIDI file. Lower some repeat counts.',
    );
  }
  const events = addDeltaTimes(addNoteOffs(generateEvents(content)));
  return encodeMidiFile(events, TICKS_PER_QUARTER);
}

/** Yields the meta events and note-ons in time order. */
function* generateEvents(content: ChartContent): Generator<TimedEvent> {
  const secondsPerTick = getSecondsPerTick(content.timeSig, content.bpm);
  let pendingEvents = listOpeningEvents(content.title, secondsPerTick);
  let previousTimeSig: TimeSig | undefined;
  let barlineTick = 0;

  for (const slot of generateSlots(content, {
    startMeasureIndex: 0,
    loop: false,
    countInBars: 0,
  })) {
    if (slot.tick === 0) {
      // A later grace note can precede this barline, but never by a quarter note.
      const finalTick = barlineTick - TICKS_PER_QUARTER;
      const [finalEvents, laterEvents] = partition(pendingEvents, ({ tick }) => tick < finalTick);
      yield* sortByTick(finalEvents);
      pendingEvents = laterEvents;

      const { section } = getMeasureAt(content, slot.measureIndex);
      if (slot.timeSig !== previousTimeSig) {
        pendingEvents.push(createTimeSignature(barlineTick, slot.timeSig));
      }
      if (section) pendingEvents.push(createMarker(barlineTick, section));
      previousTimeSig = slot.timeSig;
      barlineTick += getMeasureTicks(slot.timeSig);
    }
    pendingEvents.push(...slot.hits.map((hit) => createNoteOn(hit, secondsPerTick)));
  }
  yield* sortByTick(pendingEvents);
  yield { tick: barlineTick, event: { deltaTime: 0, type: 'endOfTrack' } };
}

/** Ends each note after NOTE_TICKS, or earlier at its next note-on or at the end of the track. */
function* addNoteOffs(events: Iterable<TimedEvent>): Generator<TimedEvent> {
  // A Map iterates in insertion order, which is also the order of the end ticks.
  const endTicks = new Map<number, number>();
  for (const timedEvent of events) {
    const { tick, event } = timedEvent;
    for (const [noteNumber, endTick] of endTicks) {
      const isRestruck = event.type === 'noteOn' && event.noteNumber === noteNumber;
      if (endTick <= tick || isRestruck || event.type === 'endOfTrack') {
        endTicks.delete(noteNumber);
        yield createNoteOff(Math.min(tick, endTick), noteNumber);
      }
    }
    if (event.type === 'noteOn') endTicks.set(event.noteNumber, tick + NOTE_TICKS);
    yield timedEvent;
  }
}

function* addDeltaTimes(events: Iterable<TimedEvent>): Generator<MidiEvent> {
  let previousTick = 0;
  for (const { tick, event } of events) {
    yield { ...event, deltaTime: tick - previousTick };
    previousTick = tick;
  }
}

function sortByTick(events: TimedEvent[]): TimedEvent[] {
  return events.sort((a, b) => a.tick - b.tick);
}
