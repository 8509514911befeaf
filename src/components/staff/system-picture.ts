import {
  createPicture,
  Skia,
  type SkCanvas,
  type SkParagraphBuilder,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { DisplayItem, TextItem } from '@/src/engraving/display-list';
import { mergePaths, PATH_UNITS_PER_SPACE } from '@/src/engraving/path-data';
import { ANCHOR_FRACTIONS } from '@/src/engraving/text';
import { colors } from '@/src/theme';

import { NOTATION_PALETTE } from './notation-palette';

/** In path units; more than any system measures. */
const MAX_EXTENT = 1e6;
/** The default bounds start at y = 0, which lets Skia cull everything above the top staff line. */
const BOUNDS = { x: -MAX_EXTENT, y: -MAX_EXTENT, width: 2 * MAX_EXTENT, height: 2 * MAX_EXTENT };

const pictureCache = new WeakMap<readonly DisplayItem[], SkPicture>();

/** Returns the recording of a system's display list, in path units, cached by the list's identity. */
export function getSystemPicture(
  items: readonly DisplayItem[],
  paragraphBuilder: SkParagraphBuilder,
): SkPicture {
  let picture = pictureCache.get(items);
  if (!picture) {
    picture = createPicture((canvas) => {
      drawShapes(canvas, items);
      for (const item of items) {
        if (item.kind === 'text') drawText(canvas, item, paragraphBuilder);
      }
    }, BOUNDS);
    pictureCache.set(items, picture);
  }
  return picture;
}

function drawShapes(canvas: SkCanvas, items: readonly DisplayItem[]): void {
  const paint = Skia.Paint();
  for (const { data, color = colors.staffInk } of mergePaths(items, NOTATION_PALETTE)) {
    const path = Skia.Path.MakeFromSVGString(data);
    if (!path) throw new Error(`Invalid SVG path data: ${data.slice(0, 80)}`);
    paint.setColor(Skia.Color(color));
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

// A paragraph, unlike `canvas.drawText`, falls back to system fonts for CJK and emoji.
function drawText(canvas: SkCanvas, item: TextItem, paragraphBuilder: SkParagraphBuilder): void {
  paragraphBuilder.reset();
  const paragraph = paragraphBuilder
    .pushStyle({
      color: Skia.Color(NOTATION_PALETTE[item.role] ?? colors.staffInk),
      fontFamilies: [item.fontStyle],
      fontSize: item.fontSize * PATH_UNITS_PER_SPACE,
    })
    .addText(item.text)
    .build();
  // The engraver has already wrapped the text.
  paragraph.layout(MAX_EXTENT);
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
