import { uniqBy } from 'es-toolkit';

import type { DisplayItem } from '@/src/engraving/display-list';
import { PATH_UNITS_PER_SPACE } from '@/src/engraving/path-data';

import { STAFF_MARGIN, type StaffLayout } from './staff-layout';

/** Staff spaces of a measure's frame above the top line: stems and accents, but no section name. */
const FRAME_ASCENT = 7;

// All coordinates are points within the scrolling content.

interface PositionedSystem {
  items: readonly DisplayItem[];
  /** The y of the top staff line. */
  staffY: number;
  /** Points per path unit. */
  scale: number;
}

export interface MeasureFrame {
  measureIndex: number;
  rect: { x: number; y: number; width: number; height: number };
  slotXs: number[];
}

export interface StaffGeometry {
  systems: PositionedSystem[];
  frames: MeasureFrame[];
}

/** Engraves only the systems that intersect the vertical range from `top` to `bottom`. */
export function getStaffGeometry(layout: StaffLayout, top: number, bottom: number): StaffGeometry {
  const { staffSpace } = layout;
  const geometry: StaffGeometry = { systems: [], frames: [] };
  for (let systemIndex = 0; systemIndex < layout.systems.length; systemIndex++) {
    const y = layout.systems[systemIndex].y * staffSpace;
    const height = layout.systems[systemIndex].height * staffSpace;
    if (y > bottom) break;
    if (y + height < top) continue;

    const drawing = layout.getDrawing(systemIndex);
    geometry.systems.push({
      items: drawing.items,
      staffY: y + drawing.staffY * staffSpace,
      scale: (drawing.scale * staffSpace) / PATH_UNITS_PER_SPACE,
    });
    const frameInset = Math.max(0, drawing.staffY - FRAME_ASCENT * drawing.scale) * staffSpace;
    for (const { measureIndex, left, right, slotXs } of drawing.measures) {
      geometry.frames.push({
        measureIndex,
        rect: {
          x: STAFF_MARGIN + left * staffSpace,
          y: y + frameInset,
          width: (right - left) * staffSpace,
          height: height - frameInset,
        },
        slotXs: slotXs.map((x) => STAFF_MARGIN + x * staffSpace),
      });
    }
  }
  return geometry;
}

/** The measures behind one compact sign share a frame; this keeps the first of them. */
export function listDistinctFrames(frames: readonly MeasureFrame[]): MeasureFrame[] {
  return uniqBy(frames, ({ rect }) => `${rect.x} ${rect.y}`);
}
