import { mapValues } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { buildChart, type MeasureSpec } from '@/test/chart-builders';

import { getItemBounds, getUnionBounds, type Bounds } from '../../bounds';
import { flattenItems, type DisplayItem, type Role } from '../../display-list';
import { layoutPages, type PageOptions } from '../../pages/page-layout';
import type { Layer } from '../../svg';

interface ItemList {
  items: readonly DisplayItem[];
}

export function engravePages(content: ChartContent, options: Partial<PageOptions> = {}) {
  return [...layoutPages(content, { paperSize: 'a4', ...options })];
}

export function engraveSystems(content: ChartContent, options: Partial<PageOptions> = {}) {
  return engravePages(content, options).flatMap((page) => page.systems);
}

/** Returns the first printed system of a chart with the given measures. */
export function engraveMeasures(...specs: MeasureSpec[]) {
  return engraveSystems(buildChart(specs))[0];
}

export function findItems({ items }: ItemList, role: Role) {
  return flattenItems(items).filter((item) => item.role === role);
}

export function findBounds(list: ItemList, role: Role) {
  return findItems(list, role).map(getItemBounds);
}

export function findGlyphNames(list: ItemList, role: Role) {
  return findItems(list, role).flatMap((item) => (item.kind === 'glyph' ? item.glyph : []));
}

export function findLines(list: ItemList, role: Role) {
  return findItems(list, role).filter((item) => item.kind === 'line');
}

export function findTexts(list: ItemList, role: Role) {
  return findItems(list, role).flatMap((item) => (item.kind === 'text' ? item.text : []));
}

export function getCenterX({ left, right }: Bounds) {
  return (left + right) / 2;
}

export function getLayerBounds({ items, x, y, staffSpace }: Layer) {
  const { left, top, right, bottom } = mapValues(
    getUnionBounds(items),
    (value) => value * staffSpace,
  );
  return { left: x + left, top: y + top, right: x + right, bottom: y + bottom };
}
