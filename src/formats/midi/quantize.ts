/**
 * Writes the strokes of one beat on the grid that explains them best. Every cost is a negative log
 * probability, so a finer or foreign grid wins only when the timing errors that it removes are less
 * likely than the grid itself.
 */
import type { Piece, Swing } from '@/src/chart/model';
import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { applySwing } from '@/src/playback/timing';
import type { Stroke } from './strokes';

/** A quarter note in x/4 or an eighth note in x/8, with the strokes that start in it. */
export interface Beat {
  measureIndex: number;
  startTick: number;
  durationTicks: number;
  strokes: Stroke[];
}

/** How a performance relates to the written grid. */
export interface Feel {
  isTriplet: boolean;
  swing?: Swing;
  /** How much later than written the last note of an eighth triplet is played. */
  shuffleDelayTicks?: number;
  /** Constant timing error: negative when rushing, positive when dragging. */
  offsetTicks: number;
  /** Scale of the random timing error. */
  spreadTicks: number;
}

interface QuantizedStroke {
  stroke: Stroke;
  /** Written onset from the start of the beat. `durationTicks` is the start of the next beat. */
  beatTick: number;
  /** Played minus expected onset. */
  errorTicks: number;
  /** True when the stroke is better explained as an ornament of its parent than as a note. */
  isOrnament: boolean;
}

export interface QuantizedBeat {
  cost: number;
  isTriplet: boolean;
  strokes: QuantizedStroke[];
}

interface BeatGrid {
  slotTicks: number;
  isTriplet: boolean;
  /** The cost of a beat on this grid, in a straight feel and in a triplet feel. */
  straightCost: number;
  tripletCost: number;
}

/** The last note of an eighth triplet, which is the off-beat of a shuffle. */
export const SHUFFLE_TICK = 320;

const BEAT_GRIDS: readonly BeatGrid[] = [
  { slotTicks: 240, isTriplet: false, straightCost: 0.5, tripletCost: 4 },
  { slotTicks: 120, isTriplet: false, straightCost: 1, tripletCost: 5 },
  { slotTicks: 160, isTriplet: true, straightCost: 5, tripletCost: 0.5 },
  { slotTicks: 80, isTriplet: true, straightCost: 7, tripletCost: 6 },
  { slotTicks: 60, isTriplet: false, straightCost: 7, tripletCost: 10 },
];

/** The cost of one stroke, by the longest note value that divides its onset. */
const ONSET_COSTS = [
  { periodTicks: 240, cost: 0 },
  { periodTicks: 160, cost: 0.3 },
  { periodTicks: 120, cost: 0.5 },
];
const FINE_ONSET_COST = 1;

/** The cost of a stroke that is an ornament, at any time within the ornament window. */
const ORNAMENT_COST = 6;
/** The further cost of a stroke that shares its slot with another on the same piece. */
const COLLISION_COST = 3;
/** A softer stroke is weaker evidence: it is often a rebound or crosstalk between pads. */
const FULL_WEIGHT_VELOCITY = 50;
/** Of the Student's t distribution of timing errors, whose heavy tails tolerate a stray stroke. */
const DEGREES_OF_FREEDOM = 4;

export function quantizeBeat(beat: Beat, feel: Feel): QuantizedBeat {
  return listBeatGrids(beat)
    .map((grid) => quantizeToGrid(beat, grid, feel))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

/** Triplets divide only a quarter-note beat. */
export function listBeatGrids(beat: Beat): readonly BeatGrid[] {
  return BEAT_GRIDS.filter((grid) => !grid.isTriplet || beat.durationTicks === TICKS_PER_QUARTER);
}

function quantizeToGrid(beat: Beat, grid: BeatGrid, feel: Feel): QuantizedBeat {
  const expectedTicks: number[] = [];
  for (let beatTick = 0; beatTick <= beat.durationTicks; beatTick += grid.slotTicks) {
    expectedTicks.push(beat.startTick + getExpectedTick(beatTick, grid, feel));
  }

  let cost = feel.isTriplet ? grid.tripletCost : grid.straightCost;
  let slot = 0;
  const strokes: QuantizedStroke[] = [];
  const lastSlots: Partial<Record<Piece, number>> = {};
  for (const stroke of beat.strokes) {
    while (stroke.tick > (expectedTicks[slot] + (expectedTicks[slot + 1] ?? Infinity)) / 2) slot++;
    const beatTick = slot * grid.slotTicks;
    const errorTicks = stroke.tick - expectedTicks[slot];
    const noteCost =
      getOnsetCost(beatTick) +
      getTimingCost(errorTicks, feel.spreadTicks) +
      (lastSlots[stroke.piece] === slot ? COLLISION_COST : 0);

    const isOrnament = stroke.parent !== undefined && noteCost > ORNAMENT_COST;
    const weight = Math.min(1, stroke.velocity / FULL_WEIGHT_VELOCITY);
    cost += weight * (isOrnament ? ORNAMENT_COST : noteCost);
    if (!isOrnament) lastSlots[stroke.piece] = slot;
    strokes.push({ stroke, beatTick, errorTicks, isOrnament });
  }
  return { cost, isTriplet: grid.isTriplet, strokes };
}

function getExpectedTick(beatTick: number, grid: BeatGrid, feel: Feel): number {
  const { swing, shuffleDelayTicks = 0, offsetTicks } = feel;
  if (!grid.isTriplet) return applySwing(beatTick, swing) + offsetTicks;
  return beatTick + offsetTicks + (beatTick === SHUFFLE_TICK ? shuffleDelayTicks : 0);
}

function getOnsetCost(beatTick: number): number {
  return (
    ONSET_COSTS.find(({ periodTicks }) => beatTick % periodTicks === 0)?.cost ?? FINE_ONSET_COST
  );
}

function getTimingCost(errorTicks: number, spreadTicks: number): number {
  const squaredError = (errorTicks / spreadTicks) ** 2;
  return (
    Math.log(spreadTicks) +
    ((DEGREES_OF_FREEDOM + 1) / 2) * Math.log1p(squaredError / DEGREES_OF_FREEDOM)
  );
}
