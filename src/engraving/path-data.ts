/** Converts display items to SVG path data, which both the SVG and the Skia renderer fill. */
import type {
  CurveItem,
  DisplayItem,
  GlyphItem,
  LineItem,
  Palette,
  TextItem,
} from './display-list';
import { ENGRAVING_DEFAULTS, GLYPHS, PATH_UNITS_PER_SPACE } from './generated/glyphs';

export { PATH_UNITS_PER_SPACE };

export interface MergedPath {
  /** In path units. */
  data: string;
  /** Undefined for the ink colour. */
  color: string | undefined;
}

/** The midpoint of a cubic curve moves by 3/4 of an offset applied to both control points. */
const CONTROL_POINT_FACTOR = 4 / 3;
const RELATIVE_MOVE = /m(-?[\d.]+) ?(-?[\d.]+)/g;

const groupOutlineCache = new WeakMap<readonly DisplayItem[], string>();
const scaledOutlineCache = new Map<string, string>();

/** Integers are much faster to format than fractions, and one unit is under 0.01 mm in print. */
export function toPathUnits(spaces: number): number {
  return Math.round(spaces * PATH_UNITS_PER_SPACE);
}

/**
 * Merges all items except text into one path for each colour. Outlines run counterclockwise, as
 * Bravura's do, so that the nonzero fill rule leaves no hole where they overlap.
 */
export function mergePaths(items: readonly DisplayItem[], palette?: Palette): MergedPath[] {
  const paths: MergedPath[] = [];
  let path: MergedPath | undefined;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (item.kind === 'text') continue;
    const color = palette?.[item.role];
    if (!path || path.color !== color) path = findOrAddPath(paths, color);
    path.data += `M${toPathUnits(item.x)} ${toPathUnits(item.y)}${formatOutline(item)}`;
  }
  return paths;
}

function findOrAddPath(paths: MergedPath[], color: string | undefined): MergedPath {
  let path = paths.find((other) => other.color === color);
  if (!path) {
    path = { data: '', color };
    paths.push(path);
  }
  return path;
}

/** Returns closed contours whose commands are relative to the item's position. */
function formatOutline(item: Exclude<DisplayItem, TextItem>): string {
  switch (item.kind) {
    case 'group':
      return groupOutlineCache.get(item.items) ?? cacheGroupOutline(item.items);
    case 'rectangle': {
      const height = toPathUnits(item.height);
      return `v${height}h${toPathUnits(item.width)}v-${height}z`;
    }
    case 'glyph':
      return item.scale === 1 ? GLYPHS[item.glyph].path : formatScaledGlyph(item);
    case 'line':
      return formatLine(item);
    case 'curve':
      return formatCurve(item);
  }
}

function cacheGroupOutline(items: readonly DisplayItem[]): string {
  const outlines: string[] = [];
  const currentPoint = { x: 0, y: 0 };
  for (const item of items) {
    if (item.kind === 'text') throw new Error(`A group cannot hold text, received "${item.text}"`);
    const dx = formatFraction(toPathUnits(item.x) - currentPoint.x);
    const dy = formatFraction(toPathUnits(item.y) - currentPoint.y);
    const outline = `m${dx} ${dy}${formatOutline(item)}`;
    // A closed contour ends where it started, so only moves change the current point.
    for (const [, moveX, moveY] of outline.matchAll(RELATIVE_MOVE)) {
      currentPoint.x += Number(moveX);
      currentPoint.y += Number(moveY);
    }
    outlines.push(outline);
  }
  const groupOutline = outlines.join('');
  groupOutlineCache.set(items, groupOutline);
  return groupOutline;
}

function formatScaledGlyph({ glyph, scale }: GlyphItem): string {
  const cacheKey = `${glyph} ${scale}`;
  let outline = scaledOutlineCache.get(cacheKey);
  if (!outline) {
    outline = GLYPHS[glyph].path.replace(/\d+/g, (digits) =>
      formatFraction(Number(digits) * scale),
    );
    scaledOutlineCache.set(cacheKey, outline);
  }
  return outline;
}

function formatFraction(value: number): string {
  return String(Math.round(value * 100) / 100);
}

function formatLine({ dx, dy, thickness }: LineItem): string {
  const length = Math.sqrt(dx * dx + dy * dy);
  if (length === 0) return '';
  const normalX = toPathUnits((-dy * thickness) / length);
  const normalY = toPathUnits((dx * thickness) / length);
  const edge = `${toPathUnits(dx)} ${toPathUnits(dy)}`;
  return `m${-normalX / 2} ${-normalY / 2}l${normalX} ${normalY}l${edge}l${-normalX} ${-normalY}z`;
}

function formatCurve({ dx, dy, depth }: CurveItem): string {
  const { slurEndpointThickness, slurMidpointThickness } = ENGRAVING_DEFAULTS;
  const innerDepth = depth - (slurMidpointThickness - slurEndpointThickness);
  const endCap = `v-${toPathUnits(slurEndpointThickness)}`;
  return `${formatArc(dx, dy, depth)}${endCap}${formatArc(-dx, -dy, innerDepth)}z`;
}

function formatArc(dx: number, dy: number, depth: number): string {
  const offset = depth * CONTROL_POINT_FACTOR;
  const coordinates = [dx * 0.25, dy * 0.25 + offset, dx * 0.75, dy * 0.75 + offset, dx, dy];
  return `c${coordinates.map(toPathUnits).join(' ')}`;
}
