/** Writes the Bravura outlines and metrics that the engraver uses to src/engraving/generated/. */
import { readFileSync, writeFileSync } from 'node:fs';

import { isEqual, mapValues, pick, range, uniqWith } from 'es-toolkit';
import { parse, type Font, type PathCommand } from 'opentype.js';

const FONT_DIRECTORY = 'node_modules/@vexflow-fonts/bravura';
const OUTPUT_PATH = 'src/engraving/generated/glyphs.ts';
/** SMuFL defines the em as the height of a five-line staff. */
const SPACES_PER_EM = 4;

const CODE_POINTS: Record<string, number> = {
  repeatDot: 0xe044,
  unpitchedPercussionClef1: 0xe069,
  ...Object.fromEntries(range(10).map((digit) => [`timeSig${digit}`, 0xe080 + digit])),
  noteheadBlack: 0xe0a4,
  noteheadXBlack: 0xe0a9,
  noteheadTriangleUpBlack: 0xe0be,
  noteheadDiamondBlack: 0xe0db,
  noteheadParenthesisLeft: 0xe0f5,
  noteheadParenthesisRight: 0xe0f6,
  augmentationDot: 0xe1e7,
  tremolo1: 0xe220,
  buzzRoll: 0xe22a,
  flag8thUp: 0xe240,
  flag16thUp: 0xe242,
  flag32ndUp: 0xe244,
  articAccentAbove: 0xe4a0,
  restWhole: 0xe4e3,
  restHalf: 0xe4e4,
  restQuarter: 0xe4e5,
  rest8th: 0xe4e6,
  rest16th: 0xe4e7,
  rest32nd: 0xe4e8,
  restHBarLeft: 0xe4ef,
  restHBarMiddle: 0xe4f0,
  restHBarRight: 0xe4f1,
  repeat1Bar: 0xe500,
  pictOpen: 0xe7f8,
  tuplet3: 0xe883,
  tuplet6: 0xe886,
  metNoteQuarterUp: 0xeca5,
  metNote8thUp: 0xeca7,
  metNote16thUp: 0xeca9,
};

/**
 * Font units added to each side of a glyph's strokes. Bravura's are thinner than a staff line, which
 * hides a cymbal on a line and the parentheses of a ghost note.
 */
const STROKE_OUTSETS: Partial<Record<string, number>> = {
  noteheadXBlack: 9,
  noteheadParenthesisLeft: 3,
  noteheadParenthesisRight: 3,
  pictOpen: 4,
};

const ANCHOR_NAMES = ['stemUpSE', 'stemUpNW', 'graceNoteSlashSW', 'graceNoteSlashNE'];

const ENGRAVING_DEFAULT_NAMES = [
  'barlineSeparation',
  'beamSpacing',
  'beamThickness',
  'hairpinThickness',
  'legerLineExtension',
  'legerLineThickness',
  'repeatBarlineDotSeparation',
  'repeatEndingLineThickness',
  'slurEndpointThickness',
  'slurMidpointThickness',
  'staffLineThickness',
  'stemThickness',
  'thickBarlineThickness',
  'thinBarlineThickness',
  'tupletBracketThickness',
];

type Point = [x: number, y: number];

/** A moveto and the segments after it. The last of a segment's `points` is its end. */
type Contour = { command: string; points: Point[] }[];

interface FontMetadata {
  fontVersion: number;
  engravingDefaults: Record<string, number>;
  glyphAdvanceWidths: Record<string, number>;
  glyphBBoxes: Record<string, { bBoxNE: Point; bBoxSW: Point }>;
  glyphsWithAnchors: Partial<Record<string, Record<string, Point>>>;
}

function listPoints(command: Exclude<PathCommand, { type: 'Z' }>): Point[] {
  const points: Point[] = [];
  if ('x1' in command) points.push([command.x1, command.y1]);
  if ('x2' in command) points.push([command.x2, command.y2]);
  points.push([command.x, command.y]);
  return points;
}

function listContours(commands: PathCommand[]): Contour[] {
  const contours: Contour[] = [];
  for (const command of commands) {
    if (command.type === 'Z') continue;
    if (command.type === 'M') contours.push([]);
    contours[contours.length - 1].push({
      command: command.type.toLowerCase(),
      points: listPoints(command),
    });
  }
  return contours;
}

function mapPoints(contour: Contour, mapPoint: (point: Point) => Point): Contour {
  return contour.map(({ command, points }) => ({ command, points: points.map(mapPoint) }));
}

/** Thickens every stroke and keeps the bounding box, so that the font's metrics stay valid. */
function emboldenContours(contours: Contour[], outset: number): Contour[] {
  const points = contours.flat().flatMap((segment) => segment.points);
  const [fitX, fitY] = [0, 1].map((axis) => {
    const min = Math.min(...points.map((point) => point[axis]));
    const size = Math.max(...points.map((point) => point[axis])) - min;
    return (value: number) => min + ((value - min + outset) * size) / (size + 2 * outset);
  });
  return contours.map((contour) =>
    mapPoints(outsetContour(contour, outset), ([x, y]) => [fitX(x), fitY(y)]),
  );
}

/** Moves each edge of the control polygon outward by `outset`. */
function outsetContour(contour: Contour, outset: number): Contour {
  const polygon = uniqWith(
    contour.flatMap((segment) => segment.points),
    isEqual,
  );
  return mapPoints(contour, (point) => {
    const index = polygon.findIndex((vertex) => isEqual(vertex, point));
    const [inX, inY] = getUnitNormal(polygon[(index + polygon.length - 1) % polygon.length], point);
    const [outX, outY] = getUnitNormal(point, polygon[(index + 1) % polygon.length]);
    // The lower limit of the divisor keeps an acute corner from growing a spike.
    const factor = outset / Math.max(1, 1 + inX * outX + inY * outY);
    return [point[0] + (inX + outX) * factor, point[1] + (inY + outY) * factor];
  });
}

function getUnitNormal([startX, startY]: Point, [endX, endY]: Point): Point {
  const length = Math.hypot(endX - startX, endY - startY);
  return [(startY - endY) / length, (endX - startX) / length];
}

/** Uses relative commands only, so that one leading moveto positions the whole outline. */
function formatRelativePath(contours: Contour[]): string {
  let path = '';
  let currentPoint: Point = [0, 0];
  for (const contour of contours) {
    const segments = mapPoints(contour, ([x, y]) => [Math.round(x), Math.round(y)]);
    for (const { command, points } of segments) {
      const [originX, originY] = currentPoint;
      path += command + points.flatMap(([x, y]) => [x - originX, y - originY]).join(' ');
      currentPoint = points[points.length - 1];
    }
    path += 'z';
    currentPoint = segments[0].points[0];
  }
  return path.replaceAll(' -', '-');
}

function extractGlyph(font: Font, metadata: FontMetadata, name: string): object {
  const glyph = font.charToGlyph(String.fromCodePoint(CODE_POINTS[name]));
  const { bBoxNE, bBoxSW } = metadata.glyphBBoxes[name];
  const anchors = pick(metadata.glyphsWithAnchors[name] ?? {}, ANCHOR_NAMES);
  const contours = listContours(glyph.getPath(0, 0, font.unitsPerEm).commands);
  const outset = STROKE_OUTSETS[name];
  return {
    advance: metadata.glyphAdvanceWidths[name],
    left: bBoxSW[0],
    top: -bBoxNE[1],
    right: bBoxNE[0],
    bottom: -bBoxSW[1],
    ...mapValues(anchors, ([x, y]) => ({ x, y: -y })),
    path: formatRelativePath(outset ? emboldenContours(contours, outset) : contours),
  };
}

function formatModule(font: Font, metadata: FontMetadata): string {
  const defaults = pick(metadata.engravingDefaults, ENGRAVING_DEFAULT_NAMES);
  const glyphLines = Object.keys(CODE_POINTS).map(
    (name) => `  ${name}: ${JSON.stringify(extractGlyph(font, metadata, name))},`,
  );
  return `// Generated by scripts/extract-glyphs.ts from Bravura ${metadata.fontVersion}. Do not edit.
// Bravura is © Steinberg Media Technologies GmbH; see assets/fonts/Bravura-LICENSE.txt.

export const PATH_UNITS_PER_SPACE = ${font.unitsPerEm / SPACES_PER_EM};

/** In staff spaces. */
export const ENGRAVING_DEFAULTS = ${JSON.stringify(defaults, null, 2)};

/** Metrics are in staff spaces and \`path\` is in path units. The y axis points down. */
export const GLYPHS = {
${glyphLines.join('\n')}
};

export type GlyphName = keyof typeof GLYPHS;
`;
}

const fontBytes = new Uint8Array(readFileSync(`${FONT_DIRECTORY}/bravura.otf`));
const metadataJson = readFileSync(`${FONT_DIRECTORY}/metadata.json`, 'utf8');
writeFileSync(OUTPUT_PATH, formatModule(parse(fontBytes.buffer), JSON.parse(metadataJson)));
