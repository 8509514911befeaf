/** Converts display items to SVG path data, which both the SVG and the Skia renderer draw. */
import type {
  CurveItem,
  DisplayItem,
  GlyphItem,
  LineItem,
  Palette,
  RectangleItem,
} from './display-list';
import { ENGRAVING_DEFAULTS, GLYPHS, PATH_UNITS_PER_SPACE } from './generated/glyphs';

export { PATH_UNITS_PER_SPACE };

/** `data` and `strokeWidth` are in path units. */
export interface MergedPath {
  data: string;
  /** Undefined for the ink colour. */
  color: string | undefined;
  /** Undefined for a filled path. */
  strokeWidth: number | undefined;
}

type PathBuilder = Omit<MergedPath, 'data'> & { fragments: string[] };

/** The midpoint of a cubic curve moves by 3/4 of an offset applied to both control points. */
const CONTROL_POINT_FACTOR = 4 / 3;

const scaledOutlineCache = new Map<string, string>();

/** Integers are much faster to format than fractions, and one unit is under 0.01 mm in print. */
export function toPathUnits(spaces: number): number {
  return Math.round(spaces * PATH_UNITS_PER_SPACE);
}

/**
 * Merges all items except text into one path for each colour and stroke width. Filled outlines run
 * counterclockwise, as Bravura's do, so that the nonzero fill rule leaves no hole where they overlap.
 */
export function mergePaths(items: readonly DisplayItem[], palette: Palette = {}): MergedPath[] {
  const builders: PathBuilder[] = [];
  let builder: PathBuilder | undefined;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (item.kind === 'text') continue;
    const color = palette[item.role];
    const strokeWidth = item.kind === 'line' ? item.thickness * PATH_UNITS_PER_SPACE : undefined;
    if (!builder || builder.color !== color || builder.strokeWidth !== strokeWidth) {
      builder = findOrAddBuilder(builders, color, strokeWidth);
    }
    builder.fragments.push(`M${toPathUnits(item.x)} ${toPathUnits(item.y)}`, formatOutline(item));
  }
  return builders.map(({ fragments, color, strokeWidth }) => ({
    data: fragments.join(''),
    color,
    strokeWidth,
  }));
}

function findOrAddBuilder(
  builders: PathBuilder[],
  color?: string,
  strokeWidth?: number,
): PathBuilder {
  let builder = builders.find(
    (other) => other.color === color && other.strokeWidth === strokeWidth,
  );
  if (!builder) {
    builder = { fragments: [], color, strokeWidth };
    builders.push(builder);
  }
  return builder;
}

/** Returns commands that are relative to the item's position. */
function formatOutline(item: GlyphItem | LineItem | RectangleItem | CurveItem): string {
  switch (item.kind) {
    case 'glyph':
      return item.scale === 1 ? GLYPHS[item.glyph].path : formatScaledGlyph(item);
    case 'rectangle': {
      const height = toPathUnits(item.height);
      return `v${height}h${toPathUnits(item.width)}v-${height}z`;
    }
    case 'line':
      return `l${toPathUnits(item.dx)} ${toPathUnits(item.dy)}`;
    case 'curve':
      return formatCurve(item);
  }
}

function formatScaledGlyph({ glyph, scale }: GlyphItem): string {
  const cacheKey = glyph + scale;
  let outline = scaledOutlineCache.get(cacheKey);
  if (!outline) {
    outline = GLYPHS[glyph].path.replace(/\d+/g, (digits) =>
      String(Number((Number(digits) * scale).toFixed(2))),
    );
    scaledOutlineCache.set(cacheKey, outline);
  }
  return outline;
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
