import { sum } from 'es-toolkit';

import { solveStretch } from '../stretch';
import type { Layer } from '../svg';
import type { System } from '../system/types';
import { PAGE_MARGIN } from './page-geometry';

export interface PrintedSystem extends System {
  /** In points. */
  readonly staffSpace: number;
}

export interface PageSystem extends PrintedSystem, Layer {}

// In staff spaces. A staff distance is measured from one top line to the next.
const MIN_MARK_GAP = 2;
const MIN_STAFF_DISTANCE = 14;
const MAX_STAFF_DISTANCE = 19;

/** Returns the height that `systems` need at their closest, in points. */
export function getMinStackHeight(systems: readonly PrintedSystem[]): number {
  return getOuterHeight(systems) + sum(listMinDistances(systems));
}

/** Positions `systems` between `top` and `bottom`, with staves as evenly spaced as marks allow. */
export function spreadSystems(
  systems: readonly PrintedSystem[],
  top: number,
  bottom: number,
): PageSystem[] {
  const minDistances = listMinDistances(systems);
  const [first] = systems;
  const fillingDistance = solveStretch(
    minDistances.map(() => 1),
    minDistances,
    bottom - top - getOuterHeight(systems),
  );
  const distance = Math.min(fillingDistance, MAX_STAFF_DISTANCE * first.staffSpace);

  let y = top - first.top * first.staffSpace;
  return systems.map((system, index) => {
    if (index > 0) y += Math.max(distance, minDistances[index - 1]);
    return { ...system, x: PAGE_MARGIN, y };
  });
}

/** The height above the first top line plus the height below the last. */
function getOuterHeight(systems: readonly PrintedSystem[]): number {
  const first = systems[0];
  const last = systems[systems.length - 1];
  return last.bottom * last.staffSpace - first.top * first.staffSpace;
}

function listMinDistances(systems: readonly PrintedSystem[]): number[] {
  return systems.slice(1).map((lower, index) => {
    const upper = systems[index];
    const staffSpace = Math.max(upper.staffSpace, lower.staffSpace);
    const marksHeight = upper.bottom * upper.staffSpace - lower.top * lower.staffSpace;
    return Math.max(marksHeight + MIN_MARK_GAP * staffSpace, MIN_STAFF_DISTANCE * staffSpace);
  });
}
