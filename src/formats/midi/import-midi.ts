import { MAX_MEASURE_COUNT, type CreateId } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { buildImportResult, type MeasureDraft } from '../import-chart';
import { assertInputSize, assertMeasureCount } from '../import-limits';
import type { TimedNote } from '../import-measure';
import { findMostFrequent, type MeasureFrame } from '../import-meter';
import { ImportError, type ImportResult } from '../import-result';
import { createWarningCollector } from '../import-warnings';
import { listMeasureFrames } from './meter';
import { decodeMidiFile } from './midi-bytes';
import { listSectionNames } from './sections';
import { readDrumSequence } from './sequence';
import { listStrokes } from './strokes';
import { findMainTempo, MICROSECONDS_PER_SECOND } from './tempo';
import { transcribeStrokes, type Transcription } from './transcribe';

const SECONDS_PER_MINUTE = 60;

/**
 * Transcribes the drum track of a Standard MIDI File, programmed or played.
 * Throws an ImportError that names the cause when `bytes` give no chart.
 */
export function importMidi(bytes: Uint8Array, createId: CreateId): ImportResult {
  assertInputSize('midi', bytes.length);
  const warnings = createWarningCollector();
  const sequence = readDrumSequence(decodeMidiFile(bytes), warnings);
  const firstTick = sequence.notes[0].tick;
  const lastTick = sequence.notes[sequence.notes.length - 1].tick;
  const allFrames = listMeasureFrames(sequence.timeSignatures);
  assertMeasureCount(allFrames.filter(({ startTick }) => startTick <= lastTick).length);

  const microsecondsPerQuarter = findMainTempo(sequence.tempos, firstTick, lastTick, warnings);
  const ticksPerSecond = (TICKS_PER_QUARTER * MICROSECONDS_PER_SECOND) / microsecondsPerQuarter;
  const strokes = listStrokes(sequence.notes, ticksPerSecond, warnings);
  if (strokes.length === 0) {
    throw new ImportError('The drum track of this MIDI file has only percussion, and no drum kit.');
  }

  const transcription = transcribeStrokes(strokes, allFrames, ticksPerSecond, warnings);
  const frames = allFrames.slice(0, countMeasures(allFrames, transcription, sequence.endTick));
  for (const { warning } of frames) if (warning) warnings.addMessage(warning);
  const sectionNames = listSectionNames(sequence.markers, frames, warnings);
  const timeSig = findMostFrequent(frames.map((frame) => frame.timeSig));
  return buildImportResult(
    {
      title: sequence.title,
      timeSig,
      bpm: (ticksPerSecond * SECONDS_PER_MINUTE) / getBeatTicks(timeSig),
      swing: transcription.feel.swing,
      measures: listMeasureDrafts(frames, transcription, sectionNames),
    },
    createId,
    warnings,
  );
}

/** Measures after the last note are kept when the track ends exactly on their barline. */
function countMeasures(
  frames: readonly MeasureFrame[],
  { notes }: Transcription,
  trackEndTick: number,
): number {
  const trackEndIndex = frames
    .slice(0, MAX_MEASURE_COUNT)
    .findIndex(({ endTick }) => endTick === trackEndTick);
  return 1 + notes.reduce((index, note) => Math.max(index, note.measureIndex), trackEndIndex);
}

function listMeasureDrafts(
  frames: readonly MeasureFrame[],
  { feel, notes }: Transcription,
  sectionNames: readonly string[],
): MeasureDraft[] {
  const measureNotes = frames.map((): TimedNote[] => []);
  for (const note of notes) measureNotes[note.measureIndex].push(note);

  return frames.map(({ timeSig }, measureIndex) => ({
    timeSig,
    notes: measureNotes[measureIndex],
    isTripletFeel: feel.isTriplet,
    section: sectionNames[measureIndex],
  }));
}
