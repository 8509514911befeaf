import { sumBy } from 'es-toolkit';
import { identifyLabel } from './instruments';

const MAX_LABEL_LENGTH = 20;
const MIN_NOTE_COLUMN_COUNT = 4;
/** A barline, or the gap before notes in a row that has no opening barline. */
const BODY_START = /\||[: [][-.xogf]{6}/i;
const LABEL_START = /[a-z0-9]/i;
const NOTE_CHARACTER = /[-._=·~xo0gfdbrl@#%]/gi;
const LETTER_RUN = /[a-z]+/gi;
const NON_SYMBOL_LETTER = /[^xogfdbrlscz]/i;

/** The text between two barlines of one row. */
export interface TabCell {
  startColumn: number;
  text: string;
}

export interface TabRow {
  /** Empty when the row has none. */
  label: string;
  cells: TabCell[];
  line: string;
  /** Text after the last measure, such as "x4". */
  trailingText: string;
}

/** Returns undefined for a line that is not a row of notes, such as prose or a legend entry. */
export function parseRow(line: string): TabRow | undefined {
  const labelEndColumn = line.search(BODY_START);
  if (labelEndColumn === -1) return undefined;
  const label = cleanLabel(line.slice(0, labelEndColumn));
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  if (line[labelEndColumn] !== '|' && !identifyLabel(label)) return undefined;

  const segments = splitAtBarlines(line, labelEndColumn + 1);
  const lastSegment = segments[segments.length - 1];
  const [lastWord] = lastSegment.text.split(/[ \]]/, 1);
  const unclosedText = isNoteText(lastWord) && !hasWord(lastWord) ? lastWord : '';
  const cells = [...segments.slice(0, -1), { ...lastSegment, text: unclosedText }].filter(
    ({ text }) => text !== '',
  );

  const noteCells = cells.filter(({ text }) => !hasWord(text));
  const isRow =
    isNoteText(noteCells.map(({ text }) => text).join('')) &&
    (label !== '' || noteCells.length === cells.length);
  const trailingText = lastSegment.text.slice(unclosedText.length);
  return isRow ? { label, cells, line, trailingText } : undefined;
}

export function isRest(symbol: string): boolean {
  return '- ._=·~|%'.includes(symbol);
}

export function listHitSymbols(text: string): string[] {
  return text.split('').filter((symbol) => !isRest(symbol));
}

export function joinCells({ cells }: TabRow): string {
  return cells.map(({ text }) => text).join('');
}

/** Replaces each word inside a measure, such as "fill", with the result of `replaceWord`. */
export function replaceWords(text: string, replaceWord: (word: string) => string): string {
  return text.replace(LETTER_RUN, (letters) => (isWord(letters) ? replaceWord(letters) : letters));
}

function hasWord(text: string): boolean {
  return NON_SYMBOL_LETTER.test(text) && (text.match(LETTER_RUN) ?? []).some(isWord);
}

function isWord(letters: string): boolean {
  return NON_SYMBOL_LETTER.test(letters) && new Set(letters.toLowerCase()).size >= 3;
}

function isNoteText(text: string): boolean {
  const visibleCount = sumBy(text.split(' '), (part) => part.length);
  const noteCount = text.length - text.replace(NOTE_CHARACTER, '').length;
  return text.length >= MIN_NOTE_COLUMN_COUNT && noteCount >= 0.6 * visibleCount;
}

/** Removes indentation, a quote or comment prefix, and a colon. */
function cleanLabel(text: string): string {
  const startIndex = text.search(LABEL_START);
  return startIndex === -1 ? '' : text.slice(startIndex).replaceAll(':', '').trim();
}

function splitAtBarlines(line: string, firstColumn: number): TabCell[] {
  let nextColumn = firstColumn;
  return line
    .slice(firstColumn)
    .split('|')
    .map((text) => {
      const startColumn = nextColumn;
      nextColumn += text.length + 1;
      return { startColumn, text };
    });
}
