import { intersectionBy, takeWhile } from 'es-toolkit';
import { assertMeasureCount } from '../import-limits';
import {
  alignUndrawnRows,
  appendRow,
  inheritLabels,
  isFootRow,
  isGuitarBlock,
  splitBlock,
  type TabBlock,
} from './blocks';
import { isCountLine } from './count-line';
import { isBracketLine, isRepeatLine } from './repeat-marks';
import { joinCells, parseRow, type TabRow } from './rows';

const STICKING_LINE = /^[-rl |.()]+$/i;
const STICKING_LABEL = /^ {0,40}(?:stick(?:ings?)?|hands?|st) {0,8}[:|]?/i;

/** Rows that sound together, with the text that belongs to them. */
export interface TabSystem {
  linesAbove: string[];
  rows: TabRow[];
  /** Counts, stickings and repeats. */
  linesBelow: string[];
}

export interface TabDocument {
  systems: TabSystem[];
  closingLines: string[];
  guitarRowCount: number;
}

/** Groups `lines` into systems. Throws an ImportError as soon as they have too many measures. */
export function groupSystems(lines: readonly string[]): TabDocument {
  const systems: TabSystem[] = [];
  let textLines: string[] = [];
  let guitarRowCount = 0;
  let measureCount = 0;

  for (const block of generateBlocks(removeDoubleSpacing(lines))) {
    if (typeof block === 'string') textLines.push(block);
    else if (isGuitarBlock(block)) guitarRowCount += block.length;
    else {
      for (const rows of splitBlock(inheritLabels(block, systems.at(-1)?.rows))) {
        measureCount += rows[0].cells.length;
        assertMeasureCount(measureCount);
        const linesAbove = moveLinesBelow(systems.at(-1), textLines);
        systems.push({ linesAbove, rows: alignUndrawnRows(rows), linesBelow: [] });
        textLines = [];
      }
    }
  }
  const closingLines = moveLinesBelow(systems.at(-1), [...textLines, '']);
  return { systems, closingLines, guitarRowCount };
}

/** Returns those of `linesAbove` that no empty line separates from the system. */
export function listAdjacentLines(linesAbove: readonly string[]): string[] {
  return linesAbove.slice(linesAbove.lastIndexOf('') + 1);
}

/** True when `upper` and `lower` look like one system with a stray empty line in it. */
export function isSplitSystem(upper: TabSystem, lower: TabSystem): boolean {
  return (
    [...upper.linesBelow, ...lower.linesAbove].every((line) => line === '') &&
    joinCells(upper.rows[0]).length === joinCells(lower.rows[0]).length &&
    !upper.rows.some(isFootRow) &&
    lower.rows.some(isFootRow) &&
    intersectionBy(upper.rows, lower.rows, ({ label }) => label).length === 0
  );
}

/** Returns `line` without its label when it holds only stickings, such as "R L R R". */
export function parseStickingLine(line: string): string | undefined {
  const stickings = line.replace(STICKING_LABEL, (label) => ' '.repeat(label.length));
  const isStickingLine =
    STICKING_LINE.test(stickings) && /r/i.test(stickings) && /l/i.test(stickings);
  return isStickingLine ? stickings : undefined;
}

/** Yields each run of adjacent rows, and each other line. */
function* generateBlocks(lines: readonly string[]): Generator<TabBlock | string> {
  let rows: TabRow[] = [];
  for (const line of lines) {
    const row = parseRow(line);
    if (row && !isAnnotationLine(line)) {
      appendRow(rows, row);
      continue;
    }
    if (rows.length > 0) yield rows;
    rows = [];
    yield line;
  }
  if (rows.length > 0) yield rows;
}

function isAnnotationLine(line: string): boolean {
  return isCountLine(line) || isRepeatLine(line) || parseStickingLine(line) !== undefined;
}

/** Text copied from a web page or a mail can have an empty line after every line. */
function removeDoubleSpacing(lines: readonly string[]): readonly string[] {
  const hasAdjacentRows = lines.some(
    (line, index) => Boolean(lines[index + 1]) && parseRow(line) !== undefined,
  );
  return hasAdjacentRows ? lines : lines.filter((line, index) => line !== '' || !lines[index - 1]);
}

/** Gives `system` those of the `lines` after it that annotate it, and returns the others. */
function moveLinesBelow(system: TabSystem | undefined, lines: string[]): string[] {
  if (!system) return lines;
  const hasCountAbove = listAdjacentLines(system.linesAbove).some(isCountLine);
  const firstBlankIndex = lines.indexOf('');
  const lastBlankIndex = lines.lastIndexOf('');

  system.linesBelow = takeWhile(lines, (line, index) => {
    const touchesSystem = firstBlankIndex === -1 || index < firstBlankIndex;
    const touchesNextSystem = index > lastBlankIndex;
    if (line === '') return true;
    if (isCountLine(line)) return touchesSystem ? !hasCountAbove : !touchesNextSystem;
    if (!isRepeatLine(line)) return touchesSystem && parseStickingLine(line) !== undefined;
    if (isBracketLine(line)) return touchesSystem && !touchesNextSystem;
    return touchesSystem || index < lines.length - 1;
  });
  return lines.slice(system.linesBelow.length);
}
