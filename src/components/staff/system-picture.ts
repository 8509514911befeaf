import {
  createPicture,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkParagraphBuilder,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { DisplayItem, Role, TextItem } from '@/src/engraving/display-list';
import { mergePaths, PATH_UNITS_PER_SPACE } from '@/src/engraving/path-data';
import { ANCHOR_FRACTIONS } from '@/src/engraving/text';
import { colors } from '@/src/theme';

import { NOTATION_PALETTE } from './notation-palette';

/** In path units; more than any system measures. */
const MAX_EXTENT = 1e6;
/** The default bounds start at y = 0, which lets Skia cull everything above the top staff line. */
const BOUNDS = { x: -MAX_EXTENT, y: -MAX_EXTENT, width: 2 * MAX_EXTENT, height: 2 * MAX_EXTENT };

const pictureCache = new WeakMap<readonly DisplayItem[], SkPicture>();
const groupPathCache = new WeakMap<readonly DisplayItem[], SkPath>();
const parseColor = memoize((color: string) => Skia.Color(color));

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
  const ungroupedItems = items.filter((item) => item.kind !== 'group');
  for (const { data, color = colors.staffInk } of mergePaths(ungroupedItems, NOTATION_PALETTE)) {
    const path = parsePath(data);
    paint.setColor(parseColor(color));
    canvas.drawPath(path, paint);
    path.dispose();
  }
  for (const group of items.filter((item) => item.kind === 'group')) {
    paint.setColor(getRoleColor(group.role));
    canvas.save();
    canvas.translate(group.x * PATH_UNITS_PER_SPACE, group.y * PATH_UNITS_PER_SPACE);
    canvas.drawPath(getGroupPath(group.items), paint);
    canvas.restore();
  }
  paint.dispose();
}

function getGroupPath(items: readonly DisplayItem[]): SkPath {
  let path = groupPathCache.get(items);
  if (!path) {
    path = parsePath(mergePaths(items).at(0)?.data ?? '');
    groupPathCache.set(items, path);
  }
  return path;
}

function parsePath(data: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(data);
  if (!path) throw new Error(`Invalid SVG path data: ${data.slice(0, 80)}`);
  return path;
}

function getRoleColor(role: Role): SkColor {
  return parseColor(NOTATION_PALETTE[role] ?? colors.staffInk);
}

// A paragraph, unlike `canvas.drawText`, falls back to system fonts for CJK and emoji.
function drawText(canvas: SkCanvas, item: TextItem, paragraphBuilder: SkParagraphBuilder): void {
  paragraphBuilder.reset();
  const paragraph = paragraphBuilder
    .pushStyle({
      color: getRoleColor(item.role),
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
