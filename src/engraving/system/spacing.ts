import { HEAD_WIDTH } from '../chord/noteheads';
import { CLEF } from './staff-symbols';
import type { PositionedMeasure, SystemPlan } from './types';

/** Stretches all gaps by one factor so that the system is `width` wide. */
export function justifyMeasures(plan: SystemPlan, width: number): PositionedMeasure[] {
  const naturalGaps: number[] = [];
  const minGaps: number[] = [];
  for (const frame of plan.frames) {
    naturalGaps.push(...frame.layout.columns.map((column) => column.naturalGap));
    minGaps.push(...frame.minGaps);
  }
  return positionMeasures(plan, solveStretch(naturalGaps, minGaps, width - plan.fixedWidth));
}

export function getNaturalWidth(plan: SystemPlan): number {
  return positionMeasures(plan, 1)[plan.frames.length - 1].right + plan.courtesy.width;
}

/** Returns the column x for `tick`, interpolated where nothing is written at that tick. */
export function getTickX(
  { frame, columnXs, contentRight }: PositionedMeasure,
  tick: number,
): number {
  const { columns } = frame.layout;
  const index = columns.findLastIndex((column) => column.tick <= tick);
  const endTick = columns.at(index + 1)?.tick ?? frame.grid.durationTicks;
  const endX = columnXs.at(index + 1) ?? contentRight - HEAD_WIDTH;
  const fraction = (tick - columns[index].tick) / (endTick - columns[index].tick);
  return columnXs[index] + fraction * (endX - columnXs[index]);
}

function positionMeasures(plan: SystemPlan, stretch: number): PositionedMeasure[] {
  let x = CLEF.width;
  return plan.frames.map((frame) => {
    const { opening, closing, layout, minGaps } = frame;
    const left = x;
    const contentLeft = left + opening.width;
    x = contentLeft + layout.leadingGap;
    const columnXs = layout.columns.map((column, index) => {
      const columnX = x;
      x += Math.max(minGaps[index], column.naturalGap * stretch);
      return columnX;
    });
    const contentRight = x;
    x += closing.width;
    return { frame, left, contentLeft, contentRight, right: x, columnXs };
  });
}

/**
 * Returns the factor at which the gaps `max(minGaps[i], factor * naturalGaps[i])` sum to `length`,
 * or 0 when `minGaps` alone fill it.
 */
function solveStretch(
  naturalGaps: readonly number[],
  minGaps: readonly number[],
  length: number,
): number {
  // Each pass fixes the gaps that the previous factor put below their minimum.
  let factor = Infinity;
  for (;;) {
    let flexibleLength = length;
    let naturalLength = 0;
    for (let index = 0; index < naturalGaps.length; index++) {
      if (naturalGaps[index] * factor > minGaps[index]) naturalLength += naturalGaps[index];
      else flexibleLength -= minGaps[index];
    }
    if (naturalLength === 0) return 0;
    const nextFactor = flexibleLength / naturalLength;
    if (nextFactor >= factor) return factor;
    factor = nextFactor;
  }
}
