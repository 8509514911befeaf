import { maxBy, range } from 'es-toolkit';
import { assertMeasureCount } from '../import-limits';
import { findMostFrequent } from '../import-meter';
import { isCountLine, listCountGroups } from './count-line';
import { getEndColumn, isRest, type TabCell, type TabRow } from './rows';
import { listAdjacentLines, parseStickingLine, type TabSystem } from './systems';

const REPEAT_SIGNS = [':', '*'];
/** How many columns a count line may be out of step with the rows. */
const COUNT_TOLERANCE = 2;

/** All rows of a system between two barlines. It usually becomes one measure. */
export interface TabBar {
  startColumn: number;
  endColumn: number;
  /** One text per row of the system, without repeat signs and spacing columns. */
  rowTexts: string[];
  /** The most common length of `rowTexts`. */
  width: number;
  /** Starts at the bar's first count. Empty when the bar has none. */
  countText: string;
  stickingText: string;
  hasRepeatStart: boolean;
  hasRepeatEnd: boolean;
}

export function listBars({ linesAbove, rows, linesBelow }: TabSystem): TabBar[] {
  const { cells } = maxBy(rows, (row) => row.cells.length) ?? rows[0];
  assertMeasureCount(cells.length);
  const nearbyLines = [...linesBelow, ...listAdjacentLines(linesAbove)];
  const countTexts = sliceCountLine(nearbyLines.find(isCountLine) ?? '', cells);
  const stickingLine = nearbyLines.map(parseStickingLine).find(Boolean) ?? '';
  const textsByRow = rows.map((row) => alignCells(row, cells));

  return cells.map((cell, index) =>
    buildBar(
      cell,
      textsByRow.map((texts) => texts[index]),
      countTexts[index],
      stickingLine.slice(cell.startColumn, getEndColumn(cell)),
    ),
  );
}

export function isColumnEmpty({ rowTexts }: TabBar, column: number): boolean {
  return rowTexts.every((text) => isRest(text.charAt(column)));
}

/** A row that lacks some barlines, or starts at a later one, is cut at those of `systemCells`. */
function alignCells({ cells, line }: TabRow, systemCells: readonly TabCell[]): string[] {
  if (cells.length === systemCells.length) return cells.map(({ text }) => text);

  const [{ startColumn }] = cells;
  const isAligned = systemCells.some((cell) => cell.startColumn === startColumn);
  const indent = ' '.repeat(isAligned ? startColumn : systemCells[0].startColumn);
  const body = indent + line.slice(startColumn, getEndColumn(cells[cells.length - 1]));
  return systemCells.map((cell, index) =>
    body.slice(cell.startColumn, index === systemCells.length - 1 ? undefined : getEndColumn(cell)),
  );
}

function sliceCountLine(line: string, cells: readonly TabCell[]): string[] {
  const groups = listCountGroups(line);
  let groupIndex = 0;
  return cells.map(({ text }) => {
    if (groupIndex >= groups.length) return '';
    const { startColumn } = groups[groupIndex];
    const endColumn = startColumn + text.length;
    do groupIndex += 1;
    while (
      groupIndex < groups.length &&
      groups[groupIndex].startColumn < endColumn - COUNT_TOLERANCE
    );
    const nextColumn = Math.min(endColumn, groups.at(groupIndex)?.startColumn ?? Infinity);
    return line.slice(startColumn, nextColumn).split('|', 1)[0];
  });
}

function buildBar(
  cell: TabCell,
  texts: readonly string[],
  countText: string,
  stickingText: string,
): TabBar {
  const hasRepeatStart = texts.some((text) => REPEAT_SIGNS.includes(text.charAt(0)));
  const hasRepeatEnd = texts.some((text) => REPEAT_SIGNS.includes(text.slice(-1)));
  const length = texts.reduce((maximum, text) => Math.max(maximum, text.length), 0);
  const removeRepeatSigns = (text: string): string =>
    text.length < length ? text : text.slice(hasRepeatStart ? 1 : 0, hasRepeatEnd ? -1 : length);

  const noteTexts = texts.map(removeRepeatSigns);
  const spacingColumns = findSpacingColumns(noteTexts);
  const rowTexts = noteTexts.map((text) => removeColumns(text, spacingColumns));
  const widths = rowTexts.map((text) => text.length).filter((width) => width > 0);
  const countIndent = ' '.repeat(spacingColumns.has(0) ? 1 : 0);
  return {
    startColumn: cell.startColumn,
    endColumn: getEndColumn(cell),
    rowTexts,
    // In a tie an even width wins, since a typing error adds or omits one column.
    width: widths.length === 0 ? 0 : findMostFrequent(widths.sort((a, b) => (a % 2) - (b % 2))),
    countText: removeColumns(countIndent + countText, spacingColumns),
    stickingText: removeColumns(stickingText.slice(hasRepeatStart ? 1 : 0), spacingColumns),
    hasRepeatStart,
    hasRepeatEnd,
  };
}

/** Where rests are drawn, a column of spaces only separates beats or notes for the reader. */
function findSpacingColumns(texts: readonly string[]): Set<number> {
  const drawnText = texts.find((text) => /[-.]/.test(text)) ?? '';
  if (!drawnText.includes(' ')) return new Set();
  const columns = new Set(range(drawnText.length));
  for (const text of texts) {
    for (const column of range(text.length)) if (text[column] !== ' ') columns.delete(column);
  }
  return columns;
}

function removeColumns(text: string, columns: ReadonlySet<number>): string {
  if (columns.size === 0) return text;
  return text
    .split('')
    .filter((_, column) => !columns.has(column))
    .join('');
}
