/** All lengths are in points. */
import { PAPER_SIZES, type PaperSize } from '../paper';
import { STAFF_HEIGHT } from '../staff-positions';

const POINTS_PER_MILLIMETER = 72 / 25.4;

export const NORMAL_STAFF_SPACE = (6 * POINTS_PER_MILLIMETER) / STAFF_HEIGHT;
export const MIN_STAFF_SPACE = (4.5 * POINTS_PER_MILLIMETER) / STAFF_HEIGHT;
export const PAGE_MARGIN = 36;

/** An image as tall as the paper overflows by a rounding error and prints a blank page after it. */
const PAGE_BREAK_ALLOWANCE = 20;

export interface PageGeometry {
  /** The size of a page's image, whose top left corner is that of the paper. */
  width: number;
  height: number;
  /** The distance between the left and right margins. */
  lineWidth: number;
  /** The y of the bottom margin. */
  contentBottom: number;
}

export function getPageGeometry(paperSize: PaperSize): PageGeometry {
  const { width, height } = PAPER_SIZES[paperSize];
  return {
    width,
    height: height - PAGE_BREAK_ALLOWANCE,
    lineWidth: width - 2 * PAGE_MARGIN,
    contentBottom: height - PAGE_MARGIN,
  };
}
