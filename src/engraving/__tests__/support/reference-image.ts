import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import initCanvasKit, { type Canvas, type CanvasKit, type Image } from 'canvaskit-wasm';
import { memoize, once } from 'es-toolkit';

import type { TextItem } from '../../display-list';
import { mergePaths, PATH_UNITS_PER_SPACE, toPathUnits } from '../../path-data';
import type { Layer } from '../../svg';
import { ANCHOR_FRACTIONS } from '../../text';

const FONT_FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  italic: '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
};

const BYTES_PER_PIXEL = 4;
/** Of 255. Ignores an edge that rounding moves by one path unit. */
const GRAY_TOLERANCE = 72;

interface Picture {
  layers: readonly Layer[];
  width: number;
  height: number;
  pixelsPerUnit: number;
}

const loadCanvasKit = once(() => initCanvasKit());
const readFont = memoize(
  (fontStyle: TextItem['fontStyle']) =>
    new Uint8Array(readFileSync(require.resolve(FONT_FILES[fontStyle]))).buffer,
);

/**
 * Rasterises `picture` with Skia's WebAssembly renderer and a bundled font, so that every processor
 * gives the same pixels. UPDATE_REFERENCE_IMAGES=1 rewrites the reference image first.
 */
export async function countChangedPixels(name: string, picture: Picture): Promise<number> {
  const canvasKit = await loadCanvasKit();
  const referencePath = join(__dirname, '..', 'reference-images', `${name}.png`);
  const image = rasterizePicture(canvasKit, picture);
  if (process.env.UPDATE_REFERENCE_IMAGES) writeFileSync(referencePath, image.encodeToBytes()!);

  const actual = readPixels(canvasKit, image);
  const expected = readPixels(
    canvasKit,
    canvasKit.MakeImageFromEncoded(readFileSync(referencePath))!,
  );
  let changedCount = Math.abs(expected.length - actual.length) / BYTES_PER_PIXEL;
  for (let index = 0; index < actual.length; index += BYTES_PER_PIXEL) {
    if (Math.abs(actual[index] - expected[index]) > GRAY_TOLERANCE) changedCount++;
  }
  return changedCount;
}

function rasterizePicture(
  canvasKit: CanvasKit,
  { layers, width, height, pixelsPerUnit }: Picture,
): Image {
  const surface = canvasKit.MakeSurface(
    Math.ceil(width * pixelsPerUnit),
    Math.ceil(height * pixelsPerUnit),
  )!;
  const canvas = surface.getCanvas();
  const drawText = createTextDrawer(canvasKit, canvas);
  canvas.clear(canvasKit.WHITE);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  for (const { items, x, y, staffSpace } of layers) {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(staffSpace / PATH_UNITS_PER_SPACE, staffSpace / PATH_UNITS_PER_SPACE);
    for (const { data } of mergePaths(items)) {
      canvas.drawPath(canvasKit.Path.MakeFromSVGString(data)!, createPaint(canvasKit));
    }
    items.filter((item) => item.kind === 'text').forEach(drawText);
    canvas.restore();
  }
  return surface.makeImageSnapshot();
}

function createTextDrawer(canvasKit: CanvasKit, canvas: Canvas): (item: TextItem) => void {
  const getTypeface = memoize((fontStyle: TextItem['fontStyle']) =>
    canvasKit.Typeface.MakeTypefaceFromData(readFont(fontStyle)),
  );
  return ({ text, x, y, anchor, fontSize, fontStyle }) => {
    const font = new canvasKit.Font(getTypeface(fontStyle), toPathUnits(fontSize));
    font.setSubpixel(true);
    font.setHinting(canvasKit.FontHinting.None);
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((a, b) => a + b, 0);
    const left = toPathUnits(x) - width * ANCHOR_FRACTIONS[anchor];
    canvas.drawText(text, left, toPathUnits(y), createPaint(canvasKit), font);
  };
}

function createPaint(canvasKit: CanvasKit) {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  return paint;
}

function readPixels(canvasKit: CanvasKit, image: Image): Uint8Array {
  return image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  }) as Uint8Array;
}
