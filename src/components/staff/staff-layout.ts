import type { ChartContent } from '@/src/chart/model';
import { layoutScreen, type ScreenLayout } from '@/src/engraving/screen-layout';
import type { Size } from '@/src/hooks/useLayoutSize';

/** Points between the viewport's sides and the staff. */
export const STAFF_MARGIN = 10;

/** In staff spaces: a clef with a time signature, and a measure of sixteenths. */
const SYSTEM_START_WIDTH = 8;
const MEASURE_WIDTH = 27;
const MIN_MEASURES_PER_SYSTEM = 2;

/** In points. Only a chart that is shorter than one system exceeds `standard`. */
const STAFF_SPACES = { min: 4, standard: 7, max: 11 };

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

  const layout = layOutAt(getPreferredStaffSpace(staffWidth, content.measureOrder.length));
  const maxSystemHeight = Math.max(...layout.systems.map((system) => system.height));
  const fittedStaffSpace = Math.max(size.height / maxSystemHeight, STAFF_SPACES.min);
  return fittedStaffSpace < layout.staffSpace ? layOutAt(fittedStaffSpace) : layout;
}

function getPreferredStaffSpace(staffWidth: number, measureCount: number): number {
  const fitMeasures = (count: number): number =>
    staffWidth / (SYSTEM_START_WIDTH + Math.max(count, MIN_MEASURES_PER_SYSTEM) * MEASURE_WIDTH);
  return Math.max(
    Math.min(fitMeasures(MIN_MEASURES_PER_SYSTEM), STAFF_SPACES.standard),
    Math.min(fitMeasures(measureCount), STAFF_SPACES.max),
  );
}
