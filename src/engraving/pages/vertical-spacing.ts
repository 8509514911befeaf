import { clamp, sum } from 'es-toolkit';

import type { Layer } from '../svg';
import type { System } from '../system/types';
import { PAGE_MARGIN } from './page-geometry';

export interface PrintedSystem extends System {
  /** In points. */
  readonly staffSpace: number;
}

export interface PageSystem extends PrintedSystem, Layer {}

/** Lower limits between neighbouring systems, in staff spaces. */
interface Spacing {
  /** From one top staff line to the next. */
  staffDistance: number;
  markGap: number;
}

const MIN_SPACING: Spacing = { staffDistance: 14, markGap: 2 };
const MAX_SPACING: Spacing = { staffDistance: 19, markGap: 5 };
/** Added between the header and the first system of a page that has room, in points. */
const MAX_HEADER_PADDING = 12;

/** Returns the height that `systems` need at their closest, in points. */
export function getMinStackHeight(systems: readonly PrintedSystem[]): number {
  const first = systems[0];
  const last = systems[systems.length - 1];
  const outerHeight = last.bottom * last.staffSpace - first.top * first.staffSpace;
  return outerHeight + sum(listStaffDistances(systems, MIN_SPACING));
}

/** Positions `systems` from `top` toward `bottom`, which they reach unless the page is short. */
export function spreadSystems(
  systems: readonly PrintedSystem[],
  top: number,
  bottom: number,
): PageSystem[] {
  const minDistances = listStaffDistances(systems, MIN_SPACING);
  const maxDistances = listStaffDistances(systems, MAX_SPACING);
  const spareHeight = bottom - top - getMinStackHeight(systems);
  const maxAddedHeight = MAX_HEADER_PADDING + sum(maxDistances) - sum(minDistances);
  const fraction = clamp(spareHeight / maxAddedHeight, 0, 1);

  let y = top + MAX_HEADER_PADDING * fraction - systems[0].top * systems[0].staffSpace;
  return systems.map((system, index) => {
    if (index > 0)
      y += minDistances[index - 1] * (1 - fraction) + maxDistances[index - 1] * fraction;
    return { ...system, x: PAGE_MARGIN, y };
  });
}

function listStaffDistances(systems: readonly PrintedSystem[], spacing: Spacing): number[] {
  return systems.slice(1).map((lower, index) => {
    const upper = systems[index];
    const staffSpace = Math.max(upper.staffSpace, lower.staffSpace);
    const marksHeight = upper.bottom * upper.staffSpace - lower.top * lower.staffSpace;
    return Math.max(marksHeight + spacing.markGap * staffSpace, spacing.staffDistance * staffSpace);
  });
}
