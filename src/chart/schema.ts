import { once } from 'es-toolkit';
import { z } from 'zod';

import { zChartContent } from '@/src/api/generated/zod.gen';

import { comparePositions, listHairpinSpans } from './hairpin-spans';
import { PIECE_INDEXES, PIECES, supportsArticulation } from './kit';
import { getMeasureAt } from './measures';
import type { ChartContent, Measure, TimeSig } from './model';
import { getMeasureGrid } from './slot-grid';
import { isSubdivisionValid } from './subdivisions';
import { getMeasureTimeSig, supportsTuplets, TIME_SIGS } from './time-signatures';

/** Compiled on first use, because the regular parser allocates several objects for each note. */
const getShapeSchema = once(() => z.compile(zChartContent));

export class ChartContentError extends Error {
  override name = 'ChartContentError';

  constructor(path: string, reason: string) {
    super(`${path}: ${reason}`);
  }
}

/**
 * Checks the shape of `value` and the musical invariants, and returns a copy without unknown
 * fields. Throws a `ChartContentError` that names the first violation.
 */
export function parseChartContent(value: unknown): ChartContent {
  const result = getShapeSchema().safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ChartContentError(issue.path.join('.') || 'content', issue.message);
  }

  const content = result.data;
  checkSettings(content);
  checkMeasureOrder(content);
  for (const measure of Object.values(content.measures)) checkMeasure(content, measure);
  checkHairpins(content);
  return content;
}

function checkSettings({ title, timeSig, defaultSubdivision }: ChartContent): void {
  if (title.trim() === '') throw new ChartContentError('title', 'must not be blank');
  if (!isSubdivisionValid(timeSig, defaultSubdivision)) {
    const reason = `1/${defaultSubdivision} gives a fractional slot count in ${timeSig}`;
    throw new ChartContentError('defaultSubdivision', reason);
  }
}

function checkMeasureOrder({ measureOrder, measures }: ChartContent): void {
  checkUnique('measureOrder', 'id', measureOrder);
  const unmatchedIds = new Set(measureOrder);
  for (const [key, { id }] of Object.entries(measures)) {
    const path = `measures.${key}`;
    if (id !== key) throw new ChartContentError(path, `id ${id} differs from its key`);
    if (!unmatchedIds.delete(id)) throw new ChartContentError(path, 'is not in measureOrder');
  }
  const [missingId] = unmatchedIds;
  if (missingId) throw new ChartContentError('measureOrder', `id ${missingId} is not in measures`);
}

function checkMeasure(content: ChartContent, measure: Measure): void {
  const path = `measures.${measure.id}`;
  const timeSig = getMeasureTimeSig(content, measure);
  if (!isSubdivisionValid(timeSig, measure.subdivision)) {
    const reason = `1/${measure.subdivision} gives a fractional slot count in ${timeSig}`;
    throw new ChartContentError(`${path}.subdivision`, reason);
  }
  checkTuplets(`${path}.tuplets`, measure, timeSig);

  const slotCount = getMeasureGrid(content, measure).slots.length;
  checkNotes(`${path}.notes`, measure, slotCount);
  checkStickings(`${path}.stickings`, measure, slotCount);
}

function checkTuplets(path: string, { tuplets }: Measure, timeSig: TimeSig): void {
  if (!tuplets) return;
  const beatIndexes = tuplets.map((tuplet) => tuplet.beatIndex);
  checkUnique(path, 'beatIndex', beatIndexes);
  for (const beatIndex of beatIndexes) {
    if (!supportsTuplets(timeSig)) throw new ChartContentError(path, `not allowed in ${timeSig}`);
    if (beatIndex >= TIME_SIGS[timeSig].beatCount) {
      throw new ChartContentError(path, `beatIndex ${beatIndex} is outside a ${timeSig} measure`);
    }
  }
}

function checkNotes(path: string, { notes }: Measure, slotCount: number): void {
  // For each slot, one bit for each piece that has a note there.
  const pieceMasks = new Array<number>(slotCount).fill(0);
  for (const { piece, slot, articulation } of notes) {
    checkSlot(path, slot, slotCount);
    if (!supportsArticulation(piece, articulation)) {
      throw new ChartContentError(path, `articulation ${articulation} is not valid on ${piece}`);
    }
    const pieceBit = 1 << PIECE_INDEXES[piece];
    if (pieceMasks[slot] & pieceBit) {
      throw new ChartContentError(path, `${piece} has two notes on slot ${slot}`);
    }
    const { excludedPiece } = PIECES[piece];
    if (excludedPiece && pieceMasks[slot] & (1 << PIECE_INDEXES[excludedPiece])) {
      throw new ChartContentError(path, `${excludedPiece} and ${piece} share slot ${slot}`);
    }
    pieceMasks[slot] |= pieceBit;
  }
}

function checkStickings(path: string, { stickings }: Measure, slotCount: number): void {
  if (!stickings) return;
  const slots = stickings.map((sticking) => sticking.slot);
  checkUnique(path, 'slot', slots);
  for (const slot of slots) checkSlot(path, slot, slotCount);
}

function checkHairpins(content: ChartContent): void {
  const hairpinIds = content.hairpins.map((hairpin) => hairpin.id);
  checkUnique('hairpins', 'id', hairpinIds);

  listHairpinSpans(content).forEach(({ hairpin, start, end }, index, spans) => {
    const path = `hairpins.${hairpin.id}`;
    for (const { measureIndex, slot } of [start, end]) {
      if (measureIndex === -1) throw new ChartContentError(path, 'anchor measure does not exist');
      const grid = getMeasureGrid(content, getMeasureAt(content, measureIndex));
      checkSlot(path, slot, grid.slots.length);
    }
    if (comparePositions(start, end) >= 0) {
      throw new ChartContentError(path, 'start must precede end');
    }
    if (index > 0 && comparePositions(spans[index - 1].end, start) >= 0) {
      throw new ChartContentError(path, `overlaps hairpin ${spans[index - 1].hairpin.id}`);
    }
  });
}

function checkSlot(path: string, slot: number, slotCount: number): void {
  if (slot >= slotCount) {
    throw new ChartContentError(path, `slot ${slot} is outside a measure of ${slotCount} slots`);
  }
}

function checkUnique(path: string, field: string, values: readonly (string | number)[]): void {
  const seenValues = new Set<string | number>();
  for (const value of values) {
    if (seenValues.has(value)) throw new ChartContentError(path, `duplicate ${field} ${value}`);
    seenValues.add(value);
  }
}
