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

export interface HeadedSystem extends TabSystem {
  section: Heading | undefined;
  cues: Heading[];
  /** The other headings above the system: prose, and sections without measures. */
  unusedHeadings: Heading[];
}

export interface TabAnnotations {
  title: string | undefined;
  systems: HeadedSystem[];
  closingHeadings: Heading[];
}

/** Finds the title, section names and cues in the text around the systems. */
export function readAnnotations({ systems, closingLines }: TabDocument): TabAnnotations {
  const { title, remainingLines } = extractTitle(systems[0].linesAbove);
  return {
    title,
    systems: systems.map((system, index) =>
      addHeadings(system, index === 0 ? remainingLines : system.linesAbove),
    ),
    closingHeadings: compact(closingLines.map(parseHeading)),
  };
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

function addHeadings(system: TabSystem, lines: readonly string[]): HeadedSystem {
  const lineHeadings = lines.map(parseHeading);
  const headings = compact(lineHeadings);
  const adjacentHeadings = compact(
    lineHeadings.slice(lines.lastIndexOf('') + 1).slice(-MAX_CUE_LINE_COUNT),
  );
  const maxSectionColumn = system.rows[0].cells[0].startColumn + MAX_SECTION_INDENT;

  const section =
    headings.findLast(({ isSection, isReference }) => isSection && !isReference) ??
    adjacentHeadings.find(({ isName, column }) => isName && column <= maxSectionColumn);
  const cues = adjacentHeadings.slice(section ? adjacentHeadings.indexOf(section) + 1 : 0);
  const unusedHeadings = headings.filter(
    (heading) => heading !== section && !cues.includes(heading),
  );
  return { ...system, section, cues, unusedHeadings };
}
