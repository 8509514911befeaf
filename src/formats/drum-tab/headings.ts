import { trim } from 'es-toolkit';
import { isCountLine } from './count-line';
import {
  countWords,
  isHeaderLine,
  MAX_TEXT_LINE_LENGTH,
  parseMeter,
  parseTempo,
  removeMeter,
} from './headers';
import { isRepeatLine, parseRepeatCount, removeRepeatMarks } from './repeat-marks';
import { parseStickingLine } from './systems';

const SECTION_WORD =
  /(?:^|[^a-z])(?:intro|verse|(?:pre|post)?chorus|refrain|bridge|solo|outro|interlude|break(?:down)?|coda|ending|hook|vamp|instrumental)(?![a-z])/i;
export const REFERENCE_PREFIX = /^(?:repeat|same as)\b(?: the\b)?/i;
const TIMESTAMP = /\d{1,2}:\d\d/g;
const PARENTHESIS = /[()]/;
const DECORATION = [...' []{}<>*#=~_-–—:|/\\"“”,'];
/** "S = snare", "x: hit" or "|-g-| ghost". */
const LEGEND_ENTRY = /^[\w@]{1,2} {0,8}(?:[=:] {0,8}|- )[a-z]|\w ?= ?\w|\|-?\S-?\||^\S{1,5} ?\|/i;
const MAX_SECTION_WORD_COUNT = 4;

/** A line of free text, which can be a title, a section name or a cue. */
export interface Heading {
  text: string;
  /** Text in parentheses, such as "half time" in "Verse (half time)". */
  remark: string;
  column: number;
  repeatCount: number | undefined;
  /** It is in square brackets or names a part of a song. */
  isSection: boolean;
  /** It is short enough for a name, and is not a sentence. */
  isName: boolean;
  /** It points to earlier measures, as "Repeat verse" does. */
  isReference: boolean;
}

/** Returns undefined for a line without words, and for one that has another role in the tab. */
export function parseHeading(line: string): Heading | undefined {
  const trimmedLine = line.trim();
  if (trimmedLine.length > MAX_TEXT_LINE_LENGTH || !/\p{L}/u.test(trimmedLine)) return undefined;
  if (isHeaderLine(line) || LEGEND_ENTRY.test(trimmedLine) || isRepeatLine(line)) return undefined;
  if (isCountLine(line) || parseStickingLine(line) !== undefined) return undefined;

  const hasMeter = parseMeter(line) !== undefined;
  if ((hasMeter || parseTempo(line) !== undefined) && !SECTION_WORD.test(line)) return undefined;

  const [text, ...remarks] = (hasMeter ? removeMeter(trimmedLine) : trimmedLine)
    .replace(TIMESTAMP, '')
    .split(PARENTHESIS)
    .map((part) => trim(removeRepeatMarks(part), DECORATION))
    .filter((part) => /\p{L}/u.test(part));
  if (!text) return undefined;

  const isName = countWords(text) <= MAX_SECTION_WORD_COUNT && !/[.!?]$/.test(text);
  const sectionWordIndex = text.search(SECTION_WORD);
  const namesSection = sectionWordIndex === 0 || (sectionWordIndex > 0 && countWords(text) <= 3);
  return {
    text,
    remark: remarks.join(', '),
    column: line.length - trimmedLine.length,
    repeatCount: parseRepeatCount(line),
    isSection: trimmedLine.startsWith('[') || (isName && namesSection),
    isName: isName && !trimmedLine.startsWith('('),
    isReference: REFERENCE_PREFIX.test(trim(trimmedLine, [...DECORATION, '('])),
  };
}
