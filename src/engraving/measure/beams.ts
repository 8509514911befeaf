import { BEAM_DISTANCE, getBeamStackHeight, STEM_LEFT_X } from '../chord/stems';
import { createRectangle, type DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS } from '../generated/glyphs';
import type { BeamState } from '../rhythm';
import type { Column } from './columns';

const { beamThickness, stemThickness } = ENGRAVING_DEFAULTS;

const OBSTACLE_CLEARANCE = 0.3;
const HOOK_LENGTH = 1.1;
/** The largest part of the gap to the facing stem that a partial beam covers. */
const MAX_HOOK_FRACTION = 0.6;

export interface BeamGroup {
  /** The top of the primary beam. */
  y: number;
  stems: { columnIndex: number; states: readonly BeamState[] }[];
}

/** Finds the beamed groups and extends the `stemTop` of their columns to the beam. */
export function layoutBeams(columns: readonly Column[]): BeamGroup[] {
  const groups: BeamGroup[] = [];
  let stems: BeamGroup['stems'] = [];
  columns.forEach(({ event }, columnIndex) => {
    if (!event || event.beams.length === 0) return;
    stems.push({ columnIndex, states: event.beams });
    if (event.beams[0] !== 'end') return;
    const y = findBeamY(columns.slice(stems[0].columnIndex, columnIndex + 1));
    for (const stem of stems) columns[stem.columnIndex].stemTop = y;
    groups.push({ y, stems });
    stems = [];
  });
  return groups;
}

function findBeamY(columns: readonly Column[]): number {
  let y = Infinity;
  let beamCount = 1;
  columns.forEach(({ event, shape }, index) => {
    if (!event || !shape) return;
    if (shape.stem) y = Math.min(y, shape.stem.top);
    beamCount = Math.max(beamCount, event.beams.length);
    if (index > 0 && shape.obstacleTop !== Infinity) {
      y = Math.min(y, shape.obstacleTop - OBSTACLE_CLEARANCE - getBeamStackHeight(beamCount));
    }
  });
  return y;
}

export function drawBeamGroup(
  items: DisplayItem[],
  { y, stems }: BeamGroup,
  columnXs: readonly number[],
): void {
  const stemXs = stems.map(({ columnIndex }) => columnXs[columnIndex] + STEM_LEFT_X);
  const startXByLevel: number[] = [];
  const addBeam = (level: number, x: number, width: number): void => {
    items.push(createRectangle('beam', x, y + level * BEAM_DISTANCE, width, beamThickness));
  };

  stems.forEach(({ states }, index) => {
    const x = stemXs[index];
    for (let level = 0; level < states.length; level++) {
      switch (states[level]) {
        case 'begin':
          startXByLevel[level] = x;
          break;
        case 'end':
          addBeam(level, startXByLevel[level], x + stemThickness - startXByLevel[level]);
          break;
        case 'forwardHook':
          addBeam(level, x, getHookLength(stemXs[index + 1] - x));
          break;
        case 'backwardHook': {
          const length = getHookLength(x - stemXs[index - 1]);
          addBeam(level, x + stemThickness - length, length);
        }
      }
    }
  });
}

function getHookLength(stemGap: number): number {
  return Math.min(HOOK_LENGTH, stemGap * MAX_HOOK_FRACTION);
}
