import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Articulation } from '@/src/chart/model';

export type PadGlyphName = Exclude<Articulation, 'normal'> | 'oval' | 'cross' | 'triangle';

/** Path data in a 24 x 24 box. */
interface GlyphPaths {
  filled?: string;
  stroked?: string;
  strokeWidth?: number;
}

/** Returns a tilted ellipse centred on (`x`, `y`). */
function createHeadPath(x: number, y: number, radius: number): string {
  const [dx, dy] = [radius * 0.94, radius * 0.34];
  const arc = `A${radius} ${radius * 0.74} -20 0 0`;
  return `M${x - dx} ${y + dy}${arc} ${x + dx} ${y - dy}${arc} ${x - dx} ${y + dy}Z`;
}

const STEM_WIDTH = 1.6;
const FLAM_HEADS = createHeadPath(5.5, 17.5, 3) + createHeadPath(16, 18, 4.4);

const GLYPHS: Readonly<Record<PadGlyphName, GlyphPaths>> = {
  oval: { filled: createHeadPath(12, 12, 6) },
  cross: { stroked: 'M7.5 7.5l9 9M16.5 7.5l-9 9', strokeWidth: 2.6 },
  triangle: { filled: 'M12 5.5l7 12H5Z' },
  bell: { filled: 'M12 5l7 7-7 7-7-7Z' },
  accent: { stroked: 'M5 7l14 5-14 5', strokeWidth: 2.8 },
  ghost: {
    filled: createHeadPath(12, 12, 3.8),
    stroked: 'M5.8 6.5a9 9 0 0 0 0 11M18.2 6.5a9 9 0 0 1 0 11',
  },
  rim: { stroked: 'M3.5 12a8.5 8.5 0 0 0 17 0a8.5 8.5 0 0 0-17 0M6 6l12 12M18 6L6 18' },
  flam: { filled: FLAM_HEADS, stroked: 'M7.6 17V9M19.5 17.5V3.5', strokeWidth: STEM_WIDTH },
  accentedFlam: {
    filled: FLAM_HEADS,
    stroked: 'M7.6 17v-6M19.5 17.5V9M12 1.5l8.5 2.3-8.5 2.3',
    strokeWidth: STEM_WIDTH,
  },
  drag: {
    filled: createHeadPath(3.2, 17, 2.4) + createHeadPath(9, 17, 2.4) + createHeadPath(18, 18, 4.2),
    stroked: 'M4.7 16.5V9h5.8v7.5M21.3 17.5V3.5',
    strokeWidth: STEM_WIDTH,
  },
  diddle: { filled: createHeadPath(10, 18.5, 4.4), stroked: 'M13.3 18V2.5M8.3 11l10-4' },
  buzz: { stroked: 'M7 6.5h10l-10 11h10', strokeWidth: 2.6 },
};

interface PadGlyphProps {
  name: PadGlyphName;
  color: string;
  size: number;
}

export function PadGlyph({ name, color, size }: PadGlyphProps): ReactElement {
  const { filled, stroked, strokeWidth = 2 } = GLYPHS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {filled !== undefined && <Path d={filled} fill={color} />}
      {stroked !== undefined && (
        <Path
          d={stroked}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
