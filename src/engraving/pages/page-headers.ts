import type { ChartContent } from '@/src/chart/model';

import { getUnionBounds } from '../bounds';
import { translateItems, type DisplayItem } from '../display-list';
import type { Layer } from '../svg';
import {
  createParagraph,
  createText,
  getBalancedWidth,
  getLineHeight,
  getTextAscent,
} from '../text';
import { drawDrumKey } from './drum-key';
import { NORMAL_STAFF_SPACE, PAGE_MARGIN } from './page-geometry';

/** Headers keep their size when the staff is reduced. */
export interface PageHeader {
  layer: Layer;
  /** Where the first system's marks may start, in points. */
  bottom: number;
}

// In staff spaces.
const BLOCK_GAP = 2;
const PAGE_NUMBER_WIDTH = 8;

/** `lineWidth` is in points. */
export function drawTitleHeader(
  content: ChartContent,
  lineWidth: number,
  showDrumKey: boolean,
): PageHeader {
  const width = lineWidth / NORMAL_STAFF_SPACE;
  const titleWidth = getBalancedWidth('title', content.title, width);
  const lines = createParagraph('title', content.title, width / 2, titleWidth, 'middle');
  const items = translateItems(lines, 0, getTextAscent('title'));
  const key = showDrumKey ? drawDrumKey(content, width) : undefined;
  if (key) {
    const keyTop = lines.length * getLineHeight('title') + BLOCK_GAP;
    items.push(...translateItems(key.items, 0, keyTop - key.top));
  }
  return createHeader(items);
}

/** `lineWidth` is in points. */
export function drawRunningHeader(
  title: string,
  pageNumber: number,
  lineWidth: number,
): PageHeader {
  const width = lineWidth / NORMAL_STAFF_SPACE;
  const items = [
    ...createParagraph('pageHeader', title, width / 2, width - 2 * PAGE_NUMBER_WIDTH, 'middle'),
    createText('pageHeader', String(pageNumber), width, 0, 'end'),
  ];
  return createHeader(translateItems(items, 0, getTextAscent('pageHeader')));
}

function createHeader(items: readonly DisplayItem[]): PageHeader {
  const height = Math.max(0, getUnionBounds(items).bottom) + BLOCK_GAP;
  return {
    layer: { items, x: PAGE_MARGIN, y: PAGE_MARGIN, staffSpace: NORMAL_STAFF_SPACE },
    bottom: PAGE_MARGIN + height * NORMAL_STAFF_SPACE,
  };
}
