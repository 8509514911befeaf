import { HEAD_WIDTH } from '../chord/noteheads';
import { CLEF } from './staff-symbols';
import type { MeasureFrame, PositionedMeasure, SystemPlan } from './types';

/** Stretches all gaps by one factor so that the system is `width` wide. */
export function justifyMeasures(plan: SystemPlan, width: number): PositionedMeasure[] {
  return positionMeasures(plan, solveStretch(plan.frames, width - plan.fixedWidth));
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
  let right = CLEF.width;
  return plan.frames.map((frame) => {
    const { opening, closing, layout, leadingGap, minGaps } = frame;
    const left = right;
    const contentLeft = left + opening.width;
    let x = contentLeft + leadingGap;
    const { columns } = layout;
    const columnXs: number[] = [];
    for (let index = 0; index < columns.length; index++) {
      columnXs.push(x);
      x += Math.max(minGaps[index], columns[index].naturalGap * stretch);
    }
    right = x + closing.width;
    return { frame, left, contentLeft, contentRight: x, right, columnXs };
  });
}

/**
 * Returns the factor at which the gaps `max(minGap, factor * naturalGap)` of `frames` sum to
 * `length`, or 0 when the minimum gaps alone fill it.
 */
function solveStretch(frames: readonly MeasureFrame[], length: number): number {
  // Each pass fixes the gaps that the previous factor put below their minimum.
  let factor = Infinity;
  for (;;) {
    let flexibleLength = length;
    let naturalLength = 0;
    for (const { layout, minGaps } of frames) {
      const { columns } = layout;
      for (let index = 0; index < columns.length; index++) {
        const { naturalGap } = columns[index];
        const minGap = minGaps[index];
        if (naturalGap * factor > minGap) naturalLength += naturalGap;
        else flexibleLength -= minGap;
      }
    }
    if (naturalLength === 0) return 0;
    const nextFactor = flexibleLength / naturalLength;
    if (nextFactor >= factor) return factor;
    factor = nextFactor;
  }
}
