import { clamp } from 'es-toolkit';

import type { Articulation, Piece } from '@/src/chart/model';

export interface Hit {
  timeSeconds: number;
  piece: Piece;
  /** The articulation of the written note, also on its grace hits. */
  articulation: Articulation;
  /** Linear gain. */
  velocity: number;
  isGrace: boolean;
}

export const VELOCITIES: Readonly<Record<Articulation, number>> = {
  normal: 0.7,
  accent: 1,
  ghost: 0.35,
  flam: 0.7,
  rim: 0.7,
  accentedFlam: 1,
  drag: 0.7,
  diddle: 0.7,
  buzz: 0.7,
  bell: 0.7,
};

/** How long before its slot a hit can sound. */
export const MAX_GRACE_SECONDS = 0.06;

interface GraceHits {
  leadSeconds: readonly number[];
  velocity: number;
}

const FLAM: GraceHits = { leadSeconds: [0.03], velocity: 0.4 };

const GRACE_HITS: Readonly<Partial<Record<Articulation, GraceHits>>> = {
  flam: FLAM,
  accentedFlam: FLAM,
  drag: { leadSeconds: [MAX_GRACE_SECONDS, 0.03], velocity: 0.3 },
};

export interface NoteContext {
  timeSeconds: number;
  /** Time since the previous hit on the same piece; Infinity when there is none. */
  gapSeconds: number;
  hairpinFactor: number;
  /** Returns the note's written value after swing. Only a diddle needs it. */
  getValueSeconds: () => number;
}

/** Returns the hits of one note in time order. */
export function listNoteHits(
  piece: Piece,
  articulation: Articulation,
  { timeSeconds, gapSeconds, hairpinFactor, getValueSeconds }: NoteContext,
): Hit[] {
  const velocity = VELOCITIES[articulation] * hairpinFactor;
  const mainHit: Hit = { timeSeconds, piece, articulation, velocity, isGrace: false };
  if (articulation === 'diddle') {
    return [mainHit, { ...mainHit, timeSeconds: timeSeconds + getValueSeconds() / 2 }];
  }

  const grace = GRACE_HITS[articulation];
  if (!grace) return [mainHit];
  const leadScale = articulation === 'drag' ? clamp(gapSeconds / 2 / MAX_GRACE_SECONDS, 0, 1) : 1;
  const graceHits = grace.leadSeconds.map((leadSeconds) => ({
    ...mainHit,
    timeSeconds: timeSeconds - leadSeconds * leadScale,
    velocity: grace.velocity * hairpinFactor,
    isGrace: true,
  }));
  return [...graceHits, mainHit];
}

/** The written value of a previewed diddle: a sixteenth at 100 BPM. */
const PREVIEW_VALUE_SECONDS = 0.15;

/** Returns the hits of a note played on its own, with the first of them at `startSeconds`. */
export function listPreviewHits(
  piece: Piece,
  articulation: Articulation,
  startSeconds: number,
): Hit[] {
  return listNoteHits(piece, articulation, {
    timeSeconds: startSeconds + (GRACE_HITS[articulation]?.leadSeconds[0] ?? 0),
    gapSeconds: Infinity,
    hairpinFactor: 1,
    getValueSeconds: () => PREVIEW_VALUE_SECONDS,
  });
}
