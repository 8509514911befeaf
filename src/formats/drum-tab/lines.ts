import { maxBy } from 'es-toolkit';

const LINE_BREAK = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
/** A byte order mark, zero-width and direction marks, and forum tags around a tab. */
const INVISIBLE_TEXT = /[\ufeff\u200b-\u200f\u2060]|[[<]\/?(?:tab|code|pre)[\]>]/gi;
const UNICODE_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const UNICODE_BARLINE = /[│┃║¦｜]/g;
const UNICODE_HYPHEN = /[\u2010-\u2012\u2212\u2500\u2501]/g;
const LONG_DASH = /[–—]/g;
/** The two parts of a row that a mail program or a forum wrapped. */
const UNCLOSED_ROW_END = /[-xogf]$/i;
const ROW_REMAINDER = /^[-xo][-xogfdb@#|]{0,200}\|$/i;
const TAB_STOP_WIDTH = 8;

/** The hyphens that phone keyboards, word processors and blogs replace with a long dash. */
const DASH_EXPANSIONS: readonly Readonly<Record<string, string>>[] = [
  { '—': '--', '–': '-' },
  { '—': '--', '–': '--' },
  { '—': '---', '–': '--' },
  { '—': '-', '–': '-' },
];

/** Splits `text` into lines in which one character is one column of the tab. */
export function splitLines(text: string): string[] {
  const lines = text
    .replace(INVISIBLE_TEXT, '')
    .replace(UNICODE_SPACE, ' ')
    .replace(UNICODE_BARLINE, '|')
    .replace(UNICODE_HYPHEN, '-')
    .split(LINE_BREAK)
    .map((line) => expandTabStops(line).trimEnd());
  return joinWrappedRows(text.search(LONG_DASH) === -1 ? lines : expandLongDashes(lines));
}

function joinWrappedRows(lines: readonly string[]): string[] {
  const isRemainder = (index: number): boolean =>
    index > 0 &&
    ROW_REMAINDER.test(lines[index] ?? '') &&
    lines[index - 1].includes('|') &&
    UNCLOSED_ROW_END.test(lines[index - 1]);
  return lines
    .map((line, index) => (isRemainder(index + 1) ? line + lines[index + 1] : line))
    .filter((_, index) => !isRemainder(index));
}

function expandTabStops(line: string): string {
  if (!line.includes('\t')) return line;
  return line
    .split('\t')
    .reduce(
      (left, right) => left + ' '.repeat(TAB_STOP_WIDTH - (left.length % TAB_STOP_WIDTH)) + right,
    );
}

/** Applies the expansion under which the most rows are as wide as the row above. */
function expandLongDashes(lines: string[]): string[] {
  const candidates = DASH_EXPANSIONS.map((expansion) =>
    lines.map((line) =>
      line.includes('|') ? line.replace(LONG_DASH, (dash) => expansion[dash]) : line,
    ),
  );
  return maxBy(candidates, countAlignedLines) ?? lines;
}

function countAlignedLines(lines: readonly string[]): number {
  const widths = lines
    .map((line) => line.lastIndexOf('|') - line.indexOf('|'))
    .filter((width) => width > 0);
  return widths.filter((width, index) => width === widths[index - 1]).length;
}
