import {
  createPicture,
  Skia,
  type SkCanvas,
  type SkParagraphBuilder,
  type SkPicture,
} from '@shopify/react-native-skia';

import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import { colors, radii } from '@/src/theme';

import { listDistinctFrames, type MeasureFrame, type StaffGeometry } from './staff-geometry';
import { STAFF_MARGIN } from './staff-layout';
import { getSystemPicture } from './system-picture';

/** Records the selection and each system's cached picture, in points of the scrolling content. */
export function createStaffPicture(
  { systems, frames }: StaffGeometry,
  selection: MeasureRange | undefined,
  paragraphBuilder: SkParagraphBuilder,
): SkPicture {
  return createPicture((canvas) => {
    if (selection) drawSelection(canvas, frames, selection);
    for (const { items, staffY, scale } of systems) {
      canvas.save();
      canvas.translate(STAFF_MARGIN, staffY);
      canvas.scale(scale, scale);
      canvas.drawPicture(getSystemPicture(items, paragraphBuilder));
      canvas.restore();
    }
  });
}

function drawSelection(
  canvas: SkCanvas,
  frames: readonly MeasureFrame[],
  selection: MeasureRange,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.accentTint));
  const selectedFrames = frames.filter(({ measureIndex }) => isInRange(selection, measureIndex));
  for (const { rect } of listDistinctFrames(selectedFrames)) {
    canvas.drawRRect(Skia.RRectXY(rect, radii.segment, radii.segment), paint);
  }
  paint.dispose();
}
