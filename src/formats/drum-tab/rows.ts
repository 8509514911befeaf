import { takeWhile } from 'es-toolkit';
import { identifyDescription, identifyLabel } from './instruments';

const MAX_LABEL_LENGTH = 30;
const MIN_NOTE_COLUMN_COUNT = 4;
const MIN_UNBARRED_WIDTH = 8;
const MAX_UNKNOWN_FRACTION = 0.4;
/** A barline, or the gap before notes in a row that has no opening barline. */
const BODY_START = /\||[: [][-.xogf][-.xogf ]{5}/i;
/** A label that touches its notes, such as "Hf" in "Hf----x---". */
const TOUCHING_LABEL = /^ {0,40}[A-Z][A-Za-z\d]?(?=-[-xoXOgfd]{7})/;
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
  const touchingLabel = TOUCHING_LABEL.exec(line)?.[0];
  const labelEndColumn = touchingLabel?.length ?? line.search(BODY_START);
  if (labelEndColumn === -1) return undefined;
  const label = cleanLabel(line.slice(0, labelEndColumn));
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  if (line[labelEndColumn] !== '|' && !identifyLabel(label)) return undefined;

  const startColumn = touchingLabel ? labelEndColumn : labelEndColumn + 1;
  const segments = splitCell({ startColumn, text: line.slice(startColumn) }, '|');
  const lastSegment = segments[segments.length - 1];
  const unclosedText = findUnclosedNotes(lastSegment.text, segments[0].text);
  const cells = [
    ...segments.slice(0, -1),
    ...splitUnclosedCell({ ...lastSegment, text: unclosedText }),
  ].filter(({ text }) => text !== '');

  const row = { label, cells, line, trailingText: lastSegment.text.slice(unclosedText.length) };
  return hasNotes(row) ? row : undefined;
}

export function isRest(symbol: string): boolean {
  return '- ._=·~|%'.includes(symbol);
}

export function listHitSymbols(text: string): string[] {
  return text.split('').filter((symbol) => !isRest(symbol));
}

export function getEndColumn({ startColumn, text }: TabCell): number {
  return startColumn + text.length;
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

function hasNotes(row: TabRow): boolean {
  const text = joinCells(row);
  if (text.length < MIN_NOTE_COLUMN_COUNT) return false;
  // Without a label, digits and words belong to brackets such as "|1.---|".
  if (row.label === '') return isNoteText(text) && !hasWord(text) && !/[1-9]/.test(text);
  if (!hasWord(text)) return isNoteText(text) || !text.includes(' ');

  const symbols = replaceWords(text, () => '').replaceAll(' ', '');
  // "CC|-Crash cymbal---|" is a legend entry.
  const isLegendEntry = listHitSymbols(symbols).length === 0 && identifyDescription(text);
  return !isLegendEntry && symbols.length >= MIN_NOTE_COLUMN_COUNT && isNoteText(symbols);
}

function isNoteText(text: string): boolean {
  const symbols = text.replaceAll(' ', '');
  return symbols.replace(NOTE_CHARACTER, '').length <= MAX_UNKNOWN_FRACTION * symbols.length;
}

/** Returns the notes at the start of `text`, which follows the last barline of a row. */
function findUnclosedNotes(text: string, firstCellText: string): string {
  if (text.startsWith(' ') && !firstCellText.startsWith(' ')) return '';
  const words = takeWhile(
    text.split(/[ \]]/),
    (word) => isNoteText(word) && !hasWord(word) && !/[1-9]$/.test(word),
  );
  const notes = words.join(' ').trimEnd();
  return notes.trimStart().length >= MIN_NOTE_COLUMN_COUNT ? notes : '';
}

/** A space between long runs of notes is a barline. Between short runs it separates beats. */
function splitUnclosedCell(cell: TabCell): TabCell[] {
  const runs = splitCell(cell, ' ');
  return runs.some(({ text }) => text.length >= MIN_UNBARRED_WIDTH) ? runs : [cell];
}

/** Removes indentation, a quote or comment prefix, and a colon. */
function cleanLabel(text: string): string {
  const startIndex = text.search(LABEL_START);
  return startIndex === -1 ? '' : text.slice(startIndex).replaceAll(':', '').trim();
}

function splitCell(cell: TabCell, separator: string): TabCell[] {
  let nextColumn = cell.startColumn;
  return cell.text.split(separator).map((text) => {
    const startColumn = nextColumn;
    nextColumn += text.length + 1;
    return { startColumn, text };
  });
}
