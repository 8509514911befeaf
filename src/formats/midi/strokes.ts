import { PIECES } from '@/src/chart/kit';
import type { Articulation, Piece } from '@/src/chart/model';
import type { WarningCollector } from '../import-warnings';
import { DRUM_SOUNDS } from './drum-map';
import type { TimedEvent } from './events';

/** Two hits on one piece within this time are heard as one ornamented note. */
const ORNAMENT_WINDOW_SECONDS = 0.05;

/** One hit on a piece of the kit, as it was played. */
export interface Stroke {
  tick: number;
  piece: Piece;
  /** MIDI velocity, from 1 to 127. */
  velocity: number;
  /** Set when the note number alone names the articulation. */
  articulation?: Articulation;
  /** A close stroke on the same piece, of which this one may be a grace note or a rebound. */
  parent?: Stroke;
}

/** Maps `notes` to the kit, and warns about each sound that is replaced or left out. */
export function listStrokes(
  notes: readonly TimedEvent<'noteOn'>[],
  ticksPerSecond: number,
  warnings: WarningCollector,
): Stroke[] {
  const strokes: Stroke[] = [];
  const lastStrokes: Partial<Record<Piece, Stroke>> = {};
  for (const { tick, event } of notes) {
    const sound = DRUM_SOUNDS[event.noteNumber];
    if (!sound) continue;
    const { piece, articulation, replacedName } = sound;
    if (replacedName) {
      warnings.addCount(`${replacedName} hit`, `written as ${PIECES[piece].name.toLowerCase()}`);
    }

    const stroke: Stroke = { tick, piece, velocity: event.velocity, articulation };
    const previous = lastStrokes[piece];
    if (previous && tick - previous.tick <= ORNAMENT_WINDOW_SECONDS * ticksPerSecond) {
      linkCloseStrokes(previous, stroke);
    }
    lastStrokes[piece] = stroke;
    strokes.push(stroke);
  }

  const unmappedCount = notes.length - strokes.length;
  warnings.addCount('percussion hit', 'left out because the kit has no such piece', unmappedCount);
  return strokes;
}

/** The softer stroke ornaments the louder. Between two louder strokes, it leads into the later. */
function linkCloseStrokes(earlier: Stroke, later: Stroke): void {
  if (earlier.velocity <= later.velocity) earlier.parent = later;
  else later.parent = earlier;
}
