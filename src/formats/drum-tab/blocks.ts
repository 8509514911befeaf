import { assertMeasureCount } from '../import-limits';
import { ImportError } from '../import-result';
import { identifyLabel, type InstrumentType } from './instruments';
import { getEndColumn, joinCells, listHitSymbols, type TabRow } from './rows';

/** More than any kit has. It bounds the work for one measure. */
const MAX_ROW_COUNT = 40;
/** 7/4 in thirty-seconds, with a space after each note. */
const MAX_BAR_WIDTH = 112;
const GUITAR_STRINGS = ['e', 'a', 'd', 'g'];
const SINGLE_INSTRUMENTS: readonly (InstrumentType | undefined)[] = ['snare', 'hiHat', 'ride'];
const FOOT_INSTRUMENTS: readonly (InstrumentType | undefined)[] = ['kick', 'hiHatFoot'];

/** Adjacent rows. A block holds several systems when no empty line was typed between them. */
export type TabBlock = TabRow[];

/** Throws an ImportError as soon as the size of `block` alone implies too many measures. */
export function appendRow(block: TabBlock, row: TabRow): void {
  block.push(row);
  assertMeasureCount(Math.max(block.length / MAX_ROW_COUNT, joinCells(row).length / MAX_BAR_WIDTH));
}

export function isGuitarBlock(block: TabBlock): boolean {
  const labels = block.map(({ label }) => label.toLowerCase());
  if (GUITAR_STRINGS.filter((name) => labels.includes(name)).length >= 3) return true;
  const symbols = block.flatMap((row) => listHitSymbols(joinCells(row)));
  return symbols.filter((symbol) => symbol >= '1' && symbol <= '9').length > symbols.length / 2;
}

/** Some tabs label only their first system. Any other unlabelled row without hits is a ruler. */
export function inheritLabels(block: TabBlock, previousRows: readonly TabRow[] = []): TabBlock {
  if (previousRows.length === block.length && block.every(({ label }) => label === '')) {
    return block.map((row, index) => ({ ...row, label: previousRows[index].label }));
  }
  return block.filter((row) => row.label !== '' || /[xo]/i.test(joinCells(row)));
}

/** Rows with neither barlines nor drawn rests start at their first hit, so they get common edges. */
export function alignUndrawnRows(rows: TabRow[]): TabRow[] {
  if (!rows.every(isUndrawnRow)) return rows;
  const cells = rows.flatMap((row) => row.cells);
  const startColumn = Math.min(...cells.map((cell) => cell.startColumn));
  const endColumn = Math.max(...cells.map(getEndColumn));
  // The space after the last hit has been trimmed.
  const width = 2 * Math.ceil((endColumn - startColumn) / 2);
  return rows.map((row) => {
    const indent = ' '.repeat(row.cells[0].startColumn - startColumn);
    return { ...row, cells: [{ startColumn, text: (indent + joinCells(row)).padEnd(width) }] };
  });
}

/** Yields the rows of each system in `block`. Throws an ImportError for an oversized system. */
export function* splitBlock(block: TabBlock): Generator<TabRow[]> {
  if (block.length === 0) return;
  const hasOneLabel = block.every(({ label }) => label !== '' && label === block[0].label);
  const endsWithFootRow = isFootRow(block[block.length - 1]);
  const rows: TabRow[] = [];

  for (const row of block) {
    if (rows.length > 0 && (hasOneLabel || isRepeatedInstrument(row, rows))) {
      // Cymbal rows after the kick already belong to the next system.
      const lastFootIndex = endsWithFootRow ? rows.findLastIndex(isFootRow) : -1;
      yield rows.splice(0, lastFootIndex === -1 ? rows.length : lastFootIndex + 1);
    }
    rows.push(row);
    if (rows.length > MAX_ROW_COUNT) {
      throw new ImportError(
        `This tab has more than ${MAX_ROW_COUNT} rows in one group. Put an empty line between the groups of rows.`,
      );
    }
  }
  yield rows;
}

/** Toms and crashes can share a label within a system, and so can two adjacent kicks. */
function isRepeatedInstrument({ label }: TabRow, rows: readonly TabRow[]): boolean {
  if (!rows.some((row) => row.label === label)) return false;
  const type = identifyLabel(label)?.type;
  return SINGLE_INSTRUMENTS.includes(type) || (type === 'kick' && rows.at(-1)?.label !== label);
}

function isUndrawnRow({ line, cells }: TabRow): boolean {
  return cells.length === 1 && !line.includes('|') && !/[-.]/.test(cells[0].text);
}

export function isFootRow({ label }: TabRow): boolean {
  return FOOT_INSTRUMENTS.includes(identifyLabel(label)?.type);
}
