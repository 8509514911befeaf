import { escape, round } from 'es-toolkit';

import type { DisplayItem, Palette, TextItem } from './display-list';
import { mergePaths, PATH_UNITS_PER_SPACE, toPathUnits, type MergedPath } from './path-data';

/** Display items with their origin and the size of a staff space, all in viewBox units. */
export interface Layer {
  readonly items: readonly DisplayItem[];
  readonly x: number;
  readonly y: number;
  readonly staffSpace: number;
}

interface SvgOptions {
  /** The size of the viewBox. */
  width: number;
  height: number;
  fontFamily: string;
  palette?: Palette;
}

const INK_COLOR = 'currentColor';

const FONT_STYLE_ATTRIBUTES: Readonly<Record<TextItem['fontStyle'], string>> = {
  regular: '',
  bold: ' font-weight="bold"',
  italic: ' font-style="italic"',
};

/** Control characters, unpaired surrogates and noncharacters make an XML document invalid. */
export const INVALID_XML_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

export function renderSvg(
  layers: readonly Layer[],
  { width, height, fontFamily, palette }: SvgOptions,
): string {
  let svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="${fontFamily}">`;
  for (const layer of layers) svg += renderLayer(layer, palette);
  return `${svg}</svg>`;
}

function renderLayer({ items, x, y, staffSpace }: Layer, palette?: Palette): string {
  const scale = round(staffSpace / PATH_UNITS_PER_SPACE, 8);
  let group = `<g transform="translate(${round(x, 2)} ${round(y, 2)}) scale(${scale})">`;
  for (const path of mergePaths(items, palette)) group += renderPath(path);
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (item.kind === 'text') group += renderText(item, palette);
  }
  return `${group}</g>`;
}

function renderPath({ data, color = INK_COLOR }: MergedPath): string {
  return `<path fill="${color}" d="${data}"/>`;
}

function renderText(
  { role, text, x, y, anchor, fontSize, fontStyle }: TextItem,
  palette?: Palette,
): string {
  const position = `x="${toPathUnits(x)}" y="${toPathUnits(y)}" text-anchor="${anchor}"`;
  const font = `font-size="${toPathUnits(fontSize)}"${FONT_STYLE_ATTRIBUTES[fontStyle]}`;
  const content = escape(text.replace(INVALID_XML_CHARACTERS, ''));
  return `<text ${position} ${font} fill="${palette?.[role] ?? INK_COLOR}">${content}</text>`;
}
