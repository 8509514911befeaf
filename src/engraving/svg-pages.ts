import type { ChartContent } from '@/src/chart/model';

import { getPageGeometry } from './pages/page-geometry';
import { layoutPages, type PageOptions } from './pages/page-layout';
import { renderSvg } from './svg';

export type { PageOptions };

/** Fonts of iOS and Android: printing starts before a linked font has loaded. */
const FONT_FAMILY = "Charter, 'Noto Serif', serif";

/**
 * Returns one SVG document for each page. Its viewBox is in points, includes the margins, and is as
 * wide as the paper and slightly shorter. Its ink is `currentColor`.
 */
export function renderSvgPages(content: ChartContent, options: PageOptions): string[] {
  const { width, height } = getPageGeometry(options.paperSize);
  return Array.from(layoutPages(content, options), ({ header, systems }) =>
    renderSvg([header, ...systems], { width, height, fontFamily: FONT_FAMILY }),
  );
}
