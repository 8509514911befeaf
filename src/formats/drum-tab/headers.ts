import type { Meter } from '../import-meter';

/** A longer line is prose, never a heading or a legend entry. */
export const MAX_TEXT_LINE_LENGTH = 200;

const TITLE_HEADER = /^\W{0,4}(?:song|title|track|name|song name|song title) {0,20}[:=–—-](.+)/i;
const OTHER_HEADER =
  /^\W{0,4}(?:artist|band|album|author|date|year|drummer|drums|cymbals|key|legend|notes?|difficulty|rating|e-?mail|tabber|(?:tab|tabbed|transcribed) by) {0,20}[:=-]|^(?:tabbed|transcribed) by|https?:|www\.|```/i;
const TEMPO_BEFORE_UNIT = /(?:^|[^\d.,])(\d{2,3}(?:[.,]\d{1,3})?) ?bpm/i;
const TEMPO_AFTER_NAME = /(?:tempo|bpm|♩)\D{0,24}(\d{2,3}(?:[.,]\d{1,3})?)(?![\d/:])/i;
/** The neighbours exclude dates. A numerator of 1 is a note value, as in "1/4 notes". */
const METER = /(?:^|[^\d/])([2-9]|1\d) ?\/ ?(2|4|8|16)(?![\d/])/;
const METER_KEYWORD = /\btime\b|timing|\bsig|meter|metre/i;
const MAX_METER_WORD_COUNT = 4;

export function parseTitleHeader(line: string): string | undefined {
  return TITLE_HEADER.exec(line.trim())?.[1].trim();
}

export function parseTempo(line: string): number | undefined {
  const match = TEMPO_BEFORE_UNIT.exec(line) ?? TEMPO_AFTER_NAME.exec(line);
  return match ? Number(match[1].replace(',', '.')) : undefined;
}

/** Reads "Time: 6/8" or "Bridge (7/8)", but not a fraction in a sentence. */
export function parseMeter(line: string): Meter | undefined {
  const match = METER.exec(line);
  if (!match || OTHER_HEADER.test(line.trim())) return undefined;
  const isStatement =
    METER_KEYWORD.test(line) ||
    parseTempo(line) !== undefined ||
    countWords(line) <= MAX_METER_WORD_COUNT;
  return isStatement ? { beatCount: Number(match[1]), beatUnit: Number(match[2]) } : undefined;
}

export function removeMeter(line: string): string {
  return line.replace(/(?:in )?\d{1,2} ?\/ ?\d{1,2}(?: time)?/i, '');
}

/** True for a line about the song or the tab, which is never a section name or a cue. */
export function isHeaderLine(line: string): boolean {
  return TITLE_HEADER.test(line.trim()) || OTHER_HEADER.test(line.trim());
}

export function countWords(text: string): number {
  return text.split(' ').filter((word) => /[\p{L}\d]/u.test(word)).length;
}
