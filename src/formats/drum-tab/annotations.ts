import { compact } from 'es-toolkit';
import type { WarningCollector } from '../import-warnings';
import { countWords, parseTitleHeader } from './headers';
import { parseHeading, type Heading } from './headings';
import type { TabDocument, TabSystem } from './systems';

/** A name that starts further than this from a system's first note is about one measure. */
const MAX_SECTION_INDENT = 4;
const MAX_CUE_LINE_COUNT = 3;

/** Directions that change what is played, but that tabs write too freely to apply. */
const UNAPPLIED_DIRECTIONS: readonly { pattern: RegExp; message: string }[] = [
  {
    pattern: /(?:1st|2nd|first|second)[ -](?:time|ending)|[-_|[ ][12]\.[-_ ]{2}| [12]\.$/i,
    message: 'First and second endings were written as ordinary measures.',
  },
  {
    pattern: /^[-_ |([<]{1,200}3[-_ |)\]>3([<]{0,200}$/,
    message: 'Triplet brackets were left out. Check those beats.',
  },
];

export interface SystemAnnotations {
  section: Heading | undefined;
  cues: Heading[];
}

export interface TabAnnotations {
  title: string | undefined;
  /** Parallel to the document's systems. */
  systems: SystemAnnotations[];
}

/** Finds the title, section names and cues in the text around the systems. */
export function readAnnotations(
  { systems, closingLines }: TabDocument,
  warnings: WarningCollector,
): TabAnnotations {
  const { title, remainingLines } = extractTitle(systems[0].linesAbove);
  const annotations = systems.map((system, index) =>
    readSystemAnnotations(index === 0 ? remainingLines : system.linesAbove, system, warnings),
  );
  reportUnusedHeadings(compact(closingLines.map(parseHeading)), warnings);
  return { title, systems: annotations };
}

export function reportUnappliedDirections(
  lines: readonly string[],
  warnings: WarningCollector,
): void {
  for (const { pattern, message } of UNAPPLIED_DIRECTIONS) {
    if (lines.some((line) => pattern.test(line))) warnings.addMessage(message);
  }
}

/** Without a header, the title is the first line, unless that line names a section. */
function extractTitle(lines: string[]): { title: string | undefined; remainingLines: string[] } {
  const title = lines.map(parseTitleHeader).find(Boolean);
  if (title) return { title, remainingLines: lines };

  const firstIndex = lines.findIndex((line) => /\p{L}/u.test(line));
  const firstLine = lines[firstIndex] ?? '';
  const heading = parseHeading(firstLine);
  const remainingLines = lines.slice(firstIndex + 1);
  if (!heading || /[.:]$/.test(firstLine) || !isTitle(heading, remainingLines)) {
    return { title: undefined, remainingLines: lines };
  }
  const remark = heading.remark && ` (${heading.remark})`;
  return { title: heading.text + remark, remainingLines };
}

/** A title can hold a section word, as in "Over the Bridge", when a section name follows it. */
function isTitle(
  { text, isSection, repeatCount }: Heading,
  laterLines: readonly string[],
): boolean {
  if (repeatCount !== undefined) return false;
  if (!isSection) return true;
  return countWords(text) >= 3 && laterLines.some((line) => parseHeading(line)?.isSection);
}

function readSystemAnnotations(
  lines: readonly string[],
  { rows }: TabSystem,
  warnings: WarningCollector,
): SystemAnnotations {
  const lineHeadings = lines.map(parseHeading);
  const headings = compact(lineHeadings);
  const adjacentHeadings = compact(
    lineHeadings.slice(lines.lastIndexOf('') + 1).slice(-MAX_CUE_LINE_COUNT),
  );
  const maxSectionColumn = rows[0].cells[0].startColumn + MAX_SECTION_INDENT;

  const section =
    headings.findLast(({ isSection }) => isSection) ??
    adjacentHeadings.find(({ isName, column }) => isName && column <= maxSectionColumn);
  const cues = adjacentHeadings.slice(section ? adjacentHeadings.indexOf(section) + 1 : 0);
  reportUnusedHeadings(
    headings.filter((heading) => heading !== section && !cues.includes(heading)),
    warnings,
  );
  return { section, cues };
}

/** Prose is skipped without a warning, unless it stands for music: "Chorus" or "Repeat verse". */
function reportUnusedHeadings(headings: readonly Heading[], warnings: WarningCollector): void {
  for (const { text, isSection, repeatCount } of headings) {
    if (isSection || repeatCount !== undefined || /^(?:repeat|same as)\b/i.test(text)) {
      warnings.addMessage(`“${text}” has no measures under it and was left out.`);
    }
  }
}
