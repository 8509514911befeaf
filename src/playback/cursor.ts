import { getChartRange, type MeasureRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { getMeasureGrid } from '@/src/chart/slot-grid';

import { findNextMeasure, NO_REPEAT_PASSES } from './measure-order';
import { buildCountInSlot, buildSlot, type PlayedSlot, type SlotStart } from './played-slot';
import { getPracticeBpm, type PracticeTempo } from './practice-tempo';

/** Fixed when playback starts. */
export interface StartOptions {
  startMeasureIndex: number;
  countInBars: number;
}

/** Read for every slot, so they can change during playback. */
export interface CursorOptions extends PracticeTempo {
  loop: boolean;
  /** Loops these measures, whatever `loop` is. A trainer also implies a loop. */
  loopRange?: MeasureRange;
}

/** Follows a measure through edits by `id`; `index` is the fallback once it has been deleted. */
interface MeasureReference {
  id: string;
  index: number;
}

export interface Cursor extends SlotStart {
  measure: MeasureReference;
  loopStart: MeasureReference;
  remainingCountInBars: number;
  trainerPassCount: number;
}

export function createCursor(content: ChartContent, options: StartOptions): Cursor {
  const measure = createReference(content, options.startMeasureIndex);
  if (measure.id === undefined) {
    throw new RangeError(
      `startMeasureIndex ${measure.index} is outside a chart of ${content.measureOrder.length} measures`,
    );
  }
  return {
    measure,
    loopStart: measure,
    repeatPasses: NO_REPEAT_PASSES,
    remainingCountInBars: options.countInBars,
    trainerPassCount: 0,
    tick: 0,
    timeSeconds: 0,
    passIndex: 0,
    playedMeasureCount: 0,
    lastHitSeconds: {},
  };
}

/**
 * Returns the slot at `cursor` and the cursor after it, or undefined at the end of the chart.
 * `content` may have been edited in any way since `cursor` was returned.
 */
export function readSlot(
  content: ChartContent,
  previousCursor: Cursor,
  options: CursorOptions,
): { slot: PlayedSlot; nextCursor: Cursor } | undefined {
  const cursor = resolveCursor(content, previousCursor, options);
  if (!cursor) return undefined;

  const bpm = getPracticeBpm(content.bpm, options, cursor.trainerPassCount);
  const build = cursor.remainingCountInBars > 0 ? buildCountInSlot : buildSlot;
  const slot = build(content, cursor.measure.index, cursor, bpm);

  const lastHitSeconds = { ...cursor.lastHitSeconds };
  for (const hit of slot.hits) lastHitSeconds[hit.piece] = hit.timeSeconds;
  const nextCursor = {
    ...cursor,
    tick: slot.tick + slot.durationTicks,
    timeSeconds: slot.timeSeconds + slot.durationSeconds,
    lastHitSeconds,
  };
  return { slot, nextCursor };
}

/** Yields every slot in playing order, lazily. It never ends while looping. */
export function* generateSlots(
  content: ChartContent,
  options: StartOptions & CursorOptions,
): Iterable<PlayedSlot> {
  let step = readSlot(content, createCursor(content, options), options);
  while (step) {
    yield step.slot;
    step = readSlot(content, step.nextCursor, options);
  }
}

/** Finds the cursor's measure in `content`, and crosses the barline if its tick has reached it. */
function resolveCursor(
  content: ChartContent,
  previousCursor: Cursor,
  options: CursorOptions,
): Cursor | undefined {
  const measure = resolveReference(content, previousCursor.measure);
  const cursor = { ...previousCursor, measure };
  const grid = getMeasureGrid(content, getMeasureAt(content, measure.index));
  if (cursor.tick < grid.durationTicks) return cursor;
  if (cursor.remainingCountInBars > 0) {
    return { ...cursor, tick: 0, remainingCountInBars: cursor.remainingCountInBars - 1 };
  }
  const playedMeasureCount = cursor.playedMeasureCount + 1;
  return advanceMeasure(content, { ...cursor, tick: 0, playedMeasureCount }, options);
}

function advanceMeasure(
  content: ChartContent,
  cursor: Cursor,
  { loop, loopRange, trainer }: CursorOptions,
): Cursor | undefined {
  const next = findNextMeasure(
    content,
    { measureIndex: cursor.measure.index, repeatPasses: cursor.repeatPasses },
    loopRange ?? getChartRange(content),
  );
  if (next) {
    const measure = createReference(content, next.measureIndex);
    return { ...cursor, measure, repeatPasses: next.repeatPasses };
  }

  if (!loop && !loopRange && !trainer) return undefined;
  return {
    ...cursor,
    measure: loopRange
      ? createReference(content, loopRange.startIndex)
      : resolveReference(content, cursor.loopStart),
    repeatPasses: NO_REPEAT_PASSES,
    passIndex: cursor.passIndex + 1,
    trainerPassCount: trainer ? cursor.trainerPassCount + 1 : 0,
  };
}

function createReference(content: ChartContent, index: number): MeasureReference {
  return { id: content.measureOrder[index], index };
}

function resolveReference(content: ChartContent, reference: MeasureReference): MeasureReference {
  const { measureOrder } = content;
  if (measureOrder[reference.index] === reference.id) return reference;
  const movedIndex = measureOrder.indexOf(reference.id);
  const fallbackIndex = Math.min(reference.index, measureOrder.length - 1);
  return createReference(content, movedIndex === -1 ? fallbackIndex : movedIndex);
}
