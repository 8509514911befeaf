import { BEAM_DISTANCE, getBeamStackHeight, STEM_LEFT_X } from '../chord/stems';
import { createRectangle, type DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS } from '../generated/glyphs';
import type { Column } from './columns';

const { beamThickness, stemThickness } = ENGRAVING_DEFAULTS;

const OBSTACLE_CLEARANCE = 0.3;
const HOOK_LENGTH = 1.1;
/** The largest part of the gap to the facing stem that a partial beam covers. */
const MAX_HOOK_FRACTION = 0.6;

/** Sets the `stemTop` of each beamed column to the top of its group's primary beam. */
export function extendStemsToBeams(columns: readonly Column[]): void {
  let firstIndex = 0;
  for (let index = 0; index < columns.length; index++) {
    const { beams } = columns[index];
    if (beams.length === 0) continue;
    if (beams[0] === 'begin') firstIndex = index;
    if (beams[0] !== 'end') continue;
    const beamY = findBeamY(columns, firstIndex, index);
    for (let memberIndex = firstIndex; memberIndex <= index; memberIndex++) {
      columns[memberIndex].stemTop = beamY;
    }
  }
}

function findBeamY(columns: readonly Column[], firstIndex: number, lastIndex: number): number {
  let y = Infinity;
  let beamCount = 1;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { beams, shape } = columns[index];
    if (!shape) continue;
    if (shape.stem && shape.stem.top < y) y = shape.stem.top;
    if (beams.length > beamCount) beamCount = beams.length;
    if (index > firstIndex && shape.obstacleTop !== Infinity) {
      y = Math.min(y, shape.obstacleTop - OBSTACLE_CLEARANCE - getBeamStackHeight(beamCount));
    }
  }
  return y;
}

/** Appends the beams of a measure to `items`. */
export function drawBeams(
  items: DisplayItem[],
  columns: readonly Column[],
  columnXs: readonly number[],
): void {
  const startXByLevel: number[] = [];
  for (let index = 0; index < columns.length; index++) {
    const { beams, stemTop } = columns[index];
    const stemX = columnXs[index] + STEM_LEFT_X;
    for (let level = 0; level < beams.length; level++) {
      const state = beams[level];
      if (state === 'begin') startXByLevel[level] = stemX;
      if (state === 'begin' || state === 'continue') continue;

      const width =
        state === 'end'
          ? stemX + stemThickness - startXByLevel[level]
          : getHookLength(columns, columnXs, index, state === 'forwardHook' ? 1 : -1);
      const x = state === 'forwardHook' ? stemX : stemX + stemThickness - width;
      items.push(createRectangle('beam', x, stemTop + level * BEAM_DISTANCE, width, beamThickness));
    }
  }
}

function getHookLength(
  columns: readonly Column[],
  columnXs: readonly number[],
  columnIndex: number,
  direction: 1 | -1,
): number {
  let facingIndex = columnIndex + direction;
  while (columns[facingIndex].beams.length === 0) facingIndex += direction;
  const stemGap = Math.abs(columnXs[facingIndex] - columnXs[columnIndex]);
  return Math.min(HOOK_LENGTH, stemGap * MAX_HOOK_FRACTION);
}
