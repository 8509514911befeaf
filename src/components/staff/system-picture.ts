import {
  createPicture,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { DisplayItem, TextItem } from '@/src/engraving/display-list';
import { mergePaths, PATH_UNITS_PER_SPACE } from '@/src/engraving/path-data';
import { ANCHOR_FRACTIONS } from '@/src/engraving/text';
import { colors } from '@/src/theme';

import { NOTATION_PALETTE } from './notation-palette';

/** The engraver has already wrapped the text. */
const UNLIMITED_WIDTH = 1e6;

const pictureCache = new WeakMap<readonly DisplayItem[], SkPicture>();

/** Returns the recording of a system's display list, in path units, cached by the list's identity. */
export function getSystemPicture(
  items: readonly DisplayItem[],
  fonts: SkTypefaceFontProvider,
): SkPicture {
  let picture = pictureCache.get(items);
  if (!picture) {
    picture = createPicture((canvas) => {
      drawShapes(canvas, items);
      for (const item of items) {
        if (item.kind === 'text') drawText(canvas, item, fonts);
      }
    });
    pictureCache.set(items, picture);
  }
  return picture;
}

function drawShapes(canvas: SkCanvas, items: readonly DisplayItem[]): void {
  for (const { data, color = colors.staffInk, strokeWidth } of mergePaths(
    items,
    NOTATION_PALETTE,
  )) {
    const path = Skia.Path.MakeFromSVGString(data);
    if (!path) throw new Error(`Invalid SVG path data: ${data.slice(0, 80)}`);
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
    }
    canvas.drawPath(path, paint);
    path.dispose();
    paint.dispose();
  }
}

// A paragraph, unlike `drawText`, falls back to system fonts for CJK and emoji.
function drawText(canvas: SkCanvas, item: TextItem, fonts: SkTypefaceFontProvider): void {
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(NOTATION_PALETTE[item.role] ?? colors.staffInk),
      fontFamilies: [item.fontStyle],
      fontSize: item.fontSize * PATH_UNITS_PER_SPACE,
    })
    .addText(item.text)
    .build();
  paragraph.layout(UNLIMITED_WIDTH);
  const line = paragraph.getLineMetrics().at(0);
  if (line) {
    paragraph.paint(
      canvas,
      item.x * PATH_UNITS_PER_SPACE - line.width * ANCHOR_FRACTIONS[item.anchor],
      item.y * PATH_UNITS_PER_SPACE - line.baseline,
    );
  }
  paragraph.dispose();
}
