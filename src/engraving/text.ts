import type { TextItem, TextRole } from './display-list';

type TextStyle = Pick<TextItem, 'fontSize' | 'fontStyle'>;

const TEXT_STYLES: Readonly<Record<TextRole, TextStyle>> = {
  title: { fontSize: 4.8, fontStyle: 'bold' },
  pageHeader: { fontSize: 2.1, fontStyle: 'regular' },
  tempo: { fontSize: 2.3, fontStyle: 'bold' },
  section: { fontSize: 2.1, fontStyle: 'bold' },
  cue: { fontSize: 1.9, fontStyle: 'italic' },
  ending: { fontSize: 1.7, fontStyle: 'bold' },
  playCount: { fontSize: 1.9, fontStyle: 'regular' },
  repeatCount: { fontSize: 2, fontStyle: 'bold' },
  measureNumber: { fontSize: 1.5, fontStyle: 'regular' },
  sticking: { fontSize: 1.8, fontStyle: 'regular' },
  count: { fontSize: 1.7, fontStyle: 'regular' },
  keyLabel: { fontSize: 1.7, fontStyle: 'regular' },
};

/** The fraction of a text's width that lies left of its x. */
export const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

// In ems.
const ASCENT = 0.78;
const DESCENT = 0.22;
const LINE_HEIGHT = 1.2;
const BOLD_WIDTH_FACTOR = 1.06;

/**
 * Advance widths in ems; the first match applies. Printed text uses the device's fonts, which
 * cannot be measured here, so each width is that of the widest common text face.
 */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[ .,:;'‘’!·ijl]/, 0.31],
  [/[-()/"“”Ifrt]/, 0.44],
  [/[mw]/, 0.92],
  [/[MW@%ÆŒæœЖМФШЩЫЮ]/, 1.04],
  [/[a-zß-ÿ0-9=×–]/, 0.62],
  [/[ -\u1fff]/, 0.76],
  [/[\u2e80-\uffff]/u, 1],
];
const EMOJI_WIDTH = 1.3;

/** A flag, or a character with its combining marks, skin tone and emoji joined by U+200D. */
const CHARACTER_CLUSTER = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

const characterWidthCache = new Map<string, number>();

export function createText(
  role: TextRole,
  text: string,
  x: number,
  y: number,
  anchor: TextItem['anchor'] = 'start',
): TextItem {
  const { fontSize, fontStyle } = TEXT_STYLES[role];
  return { kind: 'text', role, text, x, y, anchor, fontSize, fontStyle };
}

export function getTextAscent(role: TextRole): number {
  return TEXT_STYLES[role].fontSize * ASCENT;
}

export function getTextDescent(role: TextRole): number {
  return TEXT_STYLES[role].fontSize * DESCENT;
}

export function getLineHeight(role: TextRole): number {
  return TEXT_STYLES[role].fontSize * LINE_HEIGHT;
}

export function estimateTextWidth(role: TextRole, text: string): number {
  const { fontSize, fontStyle } = TEXT_STYLES[role];
  let ems = 0;
  for (const character of text) ems += getCharacterWidth(character);
  return ems * fontSize * (fontStyle === 'bold' ? BOLD_WIDTH_FACTOR : 1);
}

/** Breaks `text` at white space, and inside a word that is wider than `maxWidth`. */
export function wrapText(role: TextRole, text: string, maxWidth: number): string[] {
  const fitsLine = (line: string): boolean => estimateTextWidth(role, line) <= maxWidth;
  const lines: string[] = [];
  for (const word of splitWords(text)) {
    const fragments = fitsLine(word) ? [word] : (word.match(CHARACTER_CLUSTER) ?? []);
    fragments.forEach((fragment, index) => {
      const extendedLine = `${lines.at(-1)}${index === 0 ? ' ' : ''}${fragment}`;
      if (lines.length > 0 && fitsLine(extendedLine)) lines[lines.length - 1] = extendedLine;
      else lines.push(fragment);
    });
  }
  return lines;
}

/** Returns a width at which `text` has as many lines as at `maxWidth`, but of similar lengths. */
export function getBalancedWidth(role: TextRole, text: string, maxWidth: number): number {
  const textWidth = estimateTextWidth(role, text);
  if (textWidth <= maxWidth) return maxWidth;
  const lineCount = wrapText(role, text, maxWidth).length;
  let width = Math.max(textWidth / lineCount, getLongestWordWidth(role, text));
  while (width < maxWidth && wrapText(role, text, width).length > lineCount) {
    width += TEXT_STYLES[role].fontSize;
  }
  return Math.min(width, maxWidth);
}

/** Returns one item for each wrapped line. The first baseline is at y = 0. */
export function createParagraph(
  role: TextRole,
  text: string,
  x: number,
  maxWidth: number,
  anchor?: TextItem['anchor'],
): TextItem[] {
  return wrapText(role, text, maxWidth).map((line, lineIndex) =>
    createText(role, line, x, lineIndex * getLineHeight(role), anchor),
  );
}

export function getLongestWordWidth(role: TextRole, text: string): number {
  return Math.max(0, ...splitWords(text).map((word) => estimateTextWidth(role, word)));
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

function getCharacterWidth(character: string): number {
  let width = characterWidthCache.get(character);
  if (width === undefined) {
    width = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH;
    characterWidthCache.set(character, width);
  }
  return width;
}
