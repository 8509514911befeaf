import { escape } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { PAPER_SIZES } from '@/src/engraving/paper';
import { renderSvgPages, type PageOptions } from '@/src/engraving/svg-pages';

interface PrintDocument {
  html: string;
  /** Counted here, because Android's print framework only estimates it. */
  pageCount: number;
}

/**
 * Returns the HTML that a web view prints as the PDF. Pages are sized relative to the paper, since
 * WebKit versions differ in CSS pixels per point, and their margins are inside the SVG.
 */
export function renderPrintHtml(content: ChartContent, options: PageOptions): PrintDocument {
  const { width, height } = PAPER_SIZES[options.paperSize];
  const pages = renderSvgPages(content, options);
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escape(content.title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0 }
.page svg { display: block; width: 100%; height: auto }
.page + .page { break-before: page }
</style>
</head>
<body>
${pages.map((svg) => `<div class="page">${svg}</div>`).join('\n')}
</body>
</html>
`;
  return { html, pageCount: pages.length };
}
