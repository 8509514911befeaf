import { clamp } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { layoutScreen, type ScreenLayout } from '@/src/engraving/screen-layout';
import type { Size } from '@/src/hooks/useLayoutSize';

/** Points between the viewport's sides and the staff. */
export const STAFF_MARGIN = 10;

/** In staff spaces: a clef, a time signature and two measures of sixteenths. */
const PREFERRED_SYSTEM_WIDTH = 62;
const MIN_STAFF_SPACE = 4;
const MAX_STAFF_SPACE = 7;

export interface StaffOptions {
  /** The viewport, in points. */
  size: Size;
  /** Undefined fits the notation to `size`. */
  staffSpace?: number;
  isCompact?: boolean;
  isEditing?: boolean;
}

export interface StaffLayout extends ScreenLayout {
  /** Points between two staff lines. */
  staffSpace: number;
}

export function layOutStaff(
  content: ChartContent,
  { size, staffSpace: fixedStaffSpace, isCompact, isEditing }: StaffOptions,
): StaffLayout {
  const staffWidth = size.width - 2 * STAFF_MARGIN;
  const layOutAt = (staffSpace: number): StaffLayout => ({
    ...layoutScreen(content, { width: staffWidth / staffSpace, isCompact, isEditing }),
    staffSpace,
  });
  if (fixedStaffSpace !== undefined) return layOutAt(fixedStaffSpace);

  const layout = layOutAt(clampStaffSpace(staffWidth / PREFERRED_SYSTEM_WIDTH));
  const maxSystemHeight = Math.max(...layout.systems.map((system) => system.height));
  const fittedStaffSpace = clampStaffSpace(size.height / maxSystemHeight);
  return fittedStaffSpace < layout.staffSpace ? layOutAt(fittedStaffSpace) : layout;
}

function clampStaffSpace(staffSpace: number): number {
  return clamp(staffSpace, MIN_STAFF_SPACE, MAX_STAFF_SPACE);
}
