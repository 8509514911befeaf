/** Derives ghosts and accents from velocity, and flams and drags from merged strokes. */
import type { Articulation, Piece } from '@/src/chart/model';
import { clamp, groupBy, mapValues } from 'es-toolkit';
import type { Stroke } from './strokes';

/** The strokes that are written as one note. */
export interface StrokeGroup {
  main: Stroke;
  strokeCount: number;
  /** The number of strokes that lead into `main`. */
  graceCount: number;
}

interface ArticulationRules {
  /** The pieces on which a soft stroke is a ghost note. Undefined means every piece. */
  ghostPieces?: readonly Piece[];
  /** The pieces on which close strokes are a flam or a drag. Undefined means every piece. */
  gracePieces?: readonly Piece[];
  /** A ghost note is at most this fraction of the piece's normal velocity. */
  ghostRatio: number;
  /** An accent exceeds the piece's normal velocity by at least this much. */
  accentMargin: number;
}

/** A programmed difference is deliberate. A played one must stand out from natural variation. */
const PROGRAMMED_RULES: ArticulationRules = { ghostRatio: 0.65, accentMargin: 23 };
const PLAYED_RULES: ArticulationRules = {
  ghostPieces: ['snare'],
  gracePieces: ['snare', 'tom1', 'tom2', 'tom3'],
  ghostRatio: 0.8,
  accentMargin: 35,
};

const MEDIUM_VELOCITY_RANGE = { min: 50, max: 95 };
const MIN_MEDIUM_RATIO = 0.1;

/** Returns one articulation for each of `groups`. */
export function listArticulations(
  groups: readonly StrokeGroup[],
  isProgrammed: boolean,
): Articulation[] {
  const rules = isProgrammed ? PROGRAMMED_RULES : PLAYED_RULES;
  const normalVelocities = findNormalVelocities(groups.map(({ main }) => main));

  return groups.map(({ main: { piece, velocity, articulation }, graceCount }) => {
    const isAccent = velocity >= normalVelocities[piece] + rules.accentMargin;
    const isSoft = velocity <= normalVelocities[piece] * rules.ghostRatio;
    const hasGrace = graceCount > 0 && (rules.gracePieces?.includes(piece) ?? true);
    if (articulation) return articulation;
    if (isSoft && (rules.ghostPieces?.includes(piece) ?? true)) return 'ghost';
    if (!hasGrace) return isAccent ? 'accent' : 'normal';
    if (graceCount > 1) return 'drag';
    return isAccent ? 'accentedFlam' : 'flam';
  });
}

/**
 * A piece's normal velocity is the kit's, limited to the piece's own interquartile range: a kick
 * that is always loud has no accents. The snare has no lower limit, so that a backbeat that is
 * louder than the rest of the kit is accented.
 */
function findNormalVelocities(strokes: readonly Stroke[]): Record<Piece, number> {
  const mediumStrokes = strokes.filter(
    ({ velocity }) =>
      velocity >= MEDIUM_VELOCITY_RANGE.min && velocity <= MEDIUM_VELOCITY_RANGE.max,
  );
  const hasMediumLevel = mediumStrokes.length >= MIN_MEDIUM_RATIO * strokes.length;
  const kitVelocity = getVelocityQuantile(hasMediumLevel ? mediumStrokes : strokes, 0.5);

  return mapValues(
    groupBy(strokes, (stroke) => stroke.piece),
    (pieceStrokes, piece) =>
      clamp(
        kitVelocity,
        piece === 'snare' ? 0 : getVelocityQuantile(pieceStrokes, 0.25),
        getVelocityQuantile(pieceStrokes, piece === 'snare' ? 0.95 : 0.75),
      ),
  );
}

function getVelocityQuantile(strokes: readonly Stroke[], fraction: number): number {
  const velocities = Uint8Array.from(strokes, (stroke) => stroke.velocity).sort();
  return velocities[Math.floor(fraction * velocities.length)];
}
