import { MIN_REPEAT_COUNT } from '@/src/chart/model';

/** "x4", "4x", "4 times" or "twice". */
const REPEAT_COUNT =
  /(?:^|[^a-z\d])[x×] ?(\d{1,3})(?![\d:])|(\d{1,3})[ -]?(?:[x×](?:'?s)?|times)(?![a-z])|\b(twice)\b/i;
const REPEAT_VERB = /repeat|play|rpt/gi;
const BRACKET_LINE = /[-_=]{3}/;

/** Returns how many times `text` says to play something, or undefined when it does not say. */
export function parseRepeatCount(text: string): number | undefined {
  const match = REPEAT_COUNT.exec(text);
  const hasRepeatWord = /repeat/i.test(text);
  if (!match) return hasRepeatWord && hasOnlyRepeatMarks(text) ? MIN_REPEAT_COUNT : undefined;

  const count = Number(match[1] ?? match[2] ?? MIN_REPEAT_COUNT);
  // "Repeat 1x" can only mean one more time.
  return hasRepeatWord ? Math.max(count, MIN_REPEAT_COUNT) : count;
}

export function removeRepeatMarks(text: string): string {
  if (!REPEAT_COUNT.test(text)) return text;
  return text.replace(new RegExp(REPEAT_COUNT, 'gi'), ' ').replace(REPEAT_VERB, ' ');
}

/** True for a line that holds nothing but repeats, such as "x4" or "|---REPEAT-4X---|". */
export function isRepeatLine(line: string): boolean {
  return parseRepeatCount(line) !== undefined && hasOnlyRepeatMarks(line);
}

/** True when the line is drawn along the measures that it applies to. */
export function isBracketLine(line: string): boolean {
  return BRACKET_LINE.test(line) || line.includes('|');
}

function hasOnlyRepeatMarks(text: string): boolean {
  return !/[a-z\d]/i.test(removeRepeatMarks(text).replace(REPEAT_VERB, ''));
}
