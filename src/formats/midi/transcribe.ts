import { getBeatTicks } from '@/src/chart/slot-grid';
import { GRACE_COUNTS } from '@/src/engraving/chord/grace-notes';
import { groupBy } from 'es-toolkit';
import { reportMergedHits, type TimedNote } from '../import-measure';
import type { MeasureFrame } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import { listArticulations, type StrokeGroup } from './articulations';
import { findPlayedFeel, findProgrammedFeel, isProgrammed } from './feel';
import { createQuantizer, type Beat, type Feel } from './quantize';
import type { Stroke } from './strokes';

/** Closer strokes are one hit that was layered or triggered twice. */
const MIN_GRACE_LEAD_SECONDS = 0.006;
/** Strokes at random times have a spread of about 40 ticks around a grid of sixteenths. */
const MAX_RELIABLE_SPREAD_TICKS = 33;

interface Position {
  measureIndex: number;
  tick: number;
}

interface PositionedStroke {
  stroke: Stroke;
  position: Position;
  isOrnament: boolean;
}

export interface Transcription {
  feel: Feel;
  notes: (TimedNote & Position)[];
}

/** Writes `strokes` as notes. They must be in time order and lie within `frames`. */
export function transcribeStrokes(
  strokes: readonly Stroke[],
  frames: readonly MeasureFrame[],
  ticksPerSecond: number,
  warnings: WarningCollector,
): Transcription {
  const beats = listBeats(strokes, frames);
  const isExact = isProgrammed(beats);
  const feel = isExact ? findProgrammedFeel(beats) : findPlayedFeel(beats, ticksPerSecond);
  if (feel.spreadTicks > MAX_RELIABLE_SPREAD_TICKS) {
    warnings.addMessage(
      'The playing doesn’t follow this file’s tempo, so the rhythms may be wrong. A take that was recorded to a click works best.',
    );
  }
  const positionedStrokes = attachOrnaments(positionStrokes(beats, frames, feel, warnings));

  const strokesByNote = groupBy(
    positionedStrokes,
    ({ stroke, position }) => `${stroke.piece} ${position.measureIndex} ${position.tick}`,
  );
  const groups = Object.values(strokesByNote).map((group) => ({
    position: group[0].position,
    ...mergeStrokes(
      group.map(({ stroke }) => stroke),
      ticksPerSecond,
    ),
  }));
  const articulations = listArticulations(groups, isExact);
  const notes = groups.map(({ position, main: { piece }, strokeCount }, index) => {
    const articulation = articulations[index];
    const mergedCount = strokeCount - 1 - (GRACE_COUNTS[articulation] ?? 0);
    if (mergedCount > 0) reportMergedHits(piece, mergedCount, warnings);
    return { measureIndex: position.measureIndex, tick: position.tick, piece, articulation };
  });
  return { feel, notes };
}

/** Lists the beats that contain a stroke. */
function listBeats(strokes: readonly Stroke[], frames: readonly MeasureFrame[]): Beat[] {
  const beats: Beat[] = [];
  let measureIndex = 0;
  for (const stroke of strokes) {
    while (stroke.tick >= frames[measureIndex].endTick) measureIndex++;
    const frame = frames[measureIndex];
    const durationTicks = getBeatTicks(frame.timeSig);
    const startTick = stroke.tick - ((stroke.tick - frame.startTick) % durationTicks);
    const lastBeat = beats.at(-1);
    if (lastBeat?.startTick === startTick) lastBeat.strokes.push(stroke);
    else beats.push({ measureIndex, startTick, durationTicks, strokes: [stroke] });
  }
  return beats;
}

function positionStrokes(
  beats: readonly Beat[],
  frames: readonly MeasureFrame[],
  feel: Feel,
  warnings: WarningCollector,
): PositionedStroke[] {
  const positionedStrokes: PositionedStroke[] = [];
  const quantizeBeat = createQuantizer(feel);
  let movedCount = 0;
  for (const beat of beats) {
    const { measureIndex } = beat;
    const { startTick, endTick } = frames[measureIndex];
    for (const { stroke, beatTick, errorTicks, isOrnament } of quantizeBeat(beat).strokes) {
      const fileTick = beat.startTick + beatTick;
      const position =
        fileTick < endTick
          ? { measureIndex, tick: fileTick - startTick }
          : { measureIndex: measureIndex + 1, tick: 0 };
      positionedStrokes.push({ stroke, position, isOrnament });
      if (!isOrnament && Math.abs(errorTicks + feel.offsetTicks) > 1) movedCount++;
    }
  }
  warnings.addCount('hit', 'moved slightly to fit the grid', movedCount);
  return positionedStrokes;
}

/** Moves each ornament to the note that it belongs to. */
function attachOrnaments(positionedStrokes: readonly PositionedStroke[]): PositionedStroke[] {
  const entriesByStroke = new Map(positionedStrokes.map((entry) => [entry.stroke, entry]));
  const getOwner = (entry: PositionedStroke): PositionedStroke =>
    (entry.isOrnament && entry.stroke.parent && entriesByStroke.get(entry.stroke.parent)) || entry;
  // The first grace note of a drag is two steps from its main note.
  return positionedStrokes.map((entry) => ({
    ...entry,
    position: getOwner(getOwner(entry)).position,
  }));
}

/** The loudest of `strokes` is the note, and those that lead into it are its grace notes. */
function mergeStrokes(strokes: readonly Stroke[], ticksPerSecond: number): StrokeGroup {
  const main = strokes.reduce((loudest, stroke) =>
    stroke.velocity >= loudest.velocity ? stroke : loudest,
  );
  const minLeadTicks = MIN_GRACE_LEAD_SECONDS * ticksPerSecond;
  // A file has no time before tick 0, so a grace note there shares the tick of its main note.
  const graceCount = strokes
    .slice(0, strokes.indexOf(main))
    .filter(({ tick, velocity }) =>
      main.tick === 0 ? velocity < main.velocity : main.tick - tick >= minLeadTicks,
    ).length;
  return { main, strokeCount: strokes.length, graceCount };
}
