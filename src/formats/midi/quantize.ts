/**
 * Writes the strokes of one beat on the grid that explains them best. Every cost is a negative log
 * probability, so a finer or foreign grid wins only when the timing errors that it removes are less
 * likely than the grid itself.
 */
import type { Piece, Swing } from '@/src/chart/model';
import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { applySwing } from '@/src/playback/timing';
import { range, sortBy, sumBy } from 'es-toolkit';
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
  /** Thirty-seconds, or sixteenth triplets in a triplet feel, are as usual as longer notes. */
  isFine?: boolean;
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

/** A grid as one feel plays it. The arrays have an entry for each slot and for the next beat. */
interface PlayedGrid extends BeatGrid {
  cost: number;
  expectedTicks: number[];
  onsetCosts: number[];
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

/** In a fine feel, the cost of a beat on any grid of that feel. */
const FINE_FEEL_GRID_COST = 3;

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

/** Returns a function that quantizes one beat of a performance with `feel`. */
export function createQuantizer(feel: Feel): (beat: Beat) => QuantizedBeat {
  const playedGrids = BEAT_GRIDS.map((grid) => applyFeel(grid, feel));
  const gridsByCost = sortBy(playedGrids, ['cost']);
  const minStrokeCost = Math.min(getTimingCost(0, feel.spreadTicks), ORNAMENT_COST);

  return (beat) => {
    const minStrokesCost = minStrokeCost * sumBy(beat.strokes, getStrokeWeight);
    let best: QuantizedBeat = { cost: Infinity, isTriplet: false, strokes: [] };
    for (const grid of gridsByCost) {
      // Not even exact timing could make up for the cost of this grid or of a later one.
      if (grid.cost + minStrokesCost >= best.cost) break;
      if (!canDivideBeat(grid, beat)) continue;
      const candidate = quantizeToGrid(beat, grid, feel.spreadTicks);
      if (candidate.cost < best.cost) best = candidate;
    }
    return best;
  };
}

/** True when `stroke` is exactly on a slot of some grid. */
export function isOnGrid({ tick }: Stroke, beat: Beat): boolean {
  return BEAT_GRIDS.some(
    (grid) => canDivideBeat(grid, beat) && (tick - beat.startTick) % grid.slotTicks === 0,
  );
}

/** Triplets divide only a quarter-note beat. */
function canDivideBeat(grid: BeatGrid, beat: Beat): boolean {
  return !grid.isTriplet || beat.durationTicks === TICKS_PER_QUARTER;
}

function applyFeel(grid: BeatGrid, feel: Feel): PlayedGrid {
  const beatTicks = range(0, TICKS_PER_QUARTER + 1, grid.slotTicks);
  return {
    ...grid,
    cost: getGridCost(grid, feel),
    expectedTicks: beatTicks.map((beatTick) => getExpectedTick(beatTick, grid, feel)),
    onsetCosts: beatTicks.map(getOnsetCost),
  };
}

function getGridCost(grid: BeatGrid, { isTriplet, isFine }: Feel): number {
  if (isFine && grid.isTriplet === isTriplet) return FINE_FEEL_GRID_COST;
  return isTriplet ? grid.tripletCost : grid.straightCost;
}

function quantizeToGrid(beat: Beat, grid: PlayedGrid, spreadTicks: number): QuantizedBeat {
  const { slotTicks, expectedTicks, onsetCosts, isTriplet } = grid;
  const slotCount = beat.durationTicks / slotTicks;
  let { cost } = grid;
  let slot = 0;
  const strokes: QuantizedStroke[] = [];
  const lastSlots: Partial<Record<Piece, number>> = {};
  for (const stroke of beat.strokes) {
    const tick = stroke.tick - beat.startTick;
    while (slot < slotCount && tick > (expectedTicks[slot] + expectedTicks[slot + 1]) / 2) slot++;
    const errorTicks = tick - expectedTicks[slot];
    const noteCost =
      onsetCosts[slot] +
      getTimingCost(errorTicks, spreadTicks) +
      (lastSlots[stroke.piece] === slot ? COLLISION_COST : 0);

    const isOrnament = stroke.parent !== undefined && noteCost > ORNAMENT_COST;
    cost += getStrokeWeight(stroke) * (isOrnament ? ORNAMENT_COST : noteCost);
    if (!isOrnament) lastSlots[stroke.piece] = slot;
    strokes.push({ stroke, beatTick: slot * slotTicks, errorTicks, isOrnament });
  }
  return { cost, isTriplet, strokes };
}

function getStrokeWeight({ velocity }: Stroke): number {
  return Math.min(1, velocity / FULL_WEIGHT_VELOCITY);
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
