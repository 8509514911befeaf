import type { MeasurePattern } from '@/src/chart/edits/grid';
import type { Subdivision, TimeSig, Tuplet } from '@/src/chart/model';
import { parseNoteRows, parseStickingRow, type NoteRows } from '@/src/chart/row-notation';

/** A built-in groove, fill or rudiment. */
export interface Pattern {
  /** Unique within the collection. */
  name: string;
  /** The style of a groove or fill, or the family of a rudiment. */
  category: string;
  /** For a fill this is its length: a two-beat fill is in 2/4. */
  timeSig: TimeSig;
  subdivision: Subdivision;
  tuplets?: Tuplet[];
  measures: (NoteRows & { sticking?: string })[];
}

export function createTuplets(slotCount: Tuplet['slotCount'], beatIndexes: number[]): Tuplet[] {
  return beatIndexes.map((beatIndex) => ({ beatIndex, slotCount }));
}

type PatternGrid = Pick<Pattern, 'timeSig' | 'subdivision' | 'tuplets'>;

export const EIGHTHS: PatternGrid = { timeSig: '4/4', subdivision: 8 };
export const SIXTEENTHS: PatternGrid = { timeSig: '4/4', subdivision: 16 };
export const TRIPLETS: PatternGrid = { ...EIGHTHS, tuplets: createTuplets(3, [0, 1, 2, 3]) };
export const SEXTUPLETS: PatternGrid = { ...SIXTEENTHS, tuplets: createTuplets(6, [0, 1, 2, 3]) };

export function defineCategory(category: string, patterns: Omit<Pattern, 'category'>[]): Pattern[] {
  return patterns.map((pattern) => ({ ...pattern, category }));
}

export function parsePatternMeasures(pattern: Pattern): MeasurePattern[] {
  const { timeSig, subdivision, tuplets } = pattern;
  return pattern.measures.map(({ sticking = '', ...rows }) => ({
    timeSig,
    subdivision,
    tuplets,
    notes: parseNoteRows(rows),
    stickings: parseStickingRow(sticking),
  }));
}
