import { ARTICULATION_NAMES, PIECES, supportsArticulation } from '@/src/chart/kit';
import { sortNotes } from '@/src/chart/measures';
import type { Articulation, Hand, Measure, Note, Piece, TimeSig } from '@/src/chart/model';
import { findNearestSlot, getSlotGrid, type SlotGrid } from '@/src/chart/slot-grid';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { fitGrid } from './import-grid';
import type { WarningCollector } from './import-warnings';

export interface TimedNote {
  /** Integer onset from the start of the measure, less than the measure's length. */
  tick: number;
  piece: Piece;
  articulation: Articulation;
}

export interface TimedSticking {
  tick: number;
  hand: Hand;
}

export interface TimedRhythm {
  notes: readonly TimedNote[];
  stickings?: readonly TimedSticking[];
  /** Gives an eighth-triplet grid also to beats that are empty or have only their first onset. */
  isTripletFeel?: boolean;
}

type MeasureRhythm = Pick<Measure, 'subdivision' | 'notes' | 'tuplets' | 'stickings'>;

/** When two notes collide, the articulation with the higher priority is kept. */
const COLLISION_PRIORITIES: Readonly<Record<Articulation, number>> = {
  ghost: 0,
  normal: 1,
  rim: 2,
  accent: 3,
  bell: 4,
  buzz: 5,
  diddle: 6,
  drag: 7,
  flam: 8,
  accentedFlam: 9,
};

/** Writes notes at ticks as valid notes on slots, and reports each one that had to change. */
export function buildMeasureRhythm(
  timeSig: TimeSig,
  { notes, stickings = [], isTripletFeel = false }: TimedRhythm,
  warnings: WarningCollector,
): MeasureRhythm {
  const ticks = uniq([...notes, ...stickings].map(({ tick }) => tick));
  const { subdivision, tuplets } = fitGrid(timeSig, ticks, isTripletFeel);
  const grid = getSlotGrid(timeSig, subdivision, tuplets);
  const slotNotes = notes.map((note) => buildNote(grid, note, warnings));
  const slotStickings = uniqBy(
    stickings.map(({ tick, hand }) => ({ slot: findNearestSlot(grid, tick), hand })),
    ({ slot }) => slot,
  );

  return {
    subdivision,
    notes: sortNotes(resolveCollisions(slotNotes, warnings)),
    ...(tuplets.length > 0 && { tuplets }),
    ...(slotStickings.length > 0 && { stickings: sortBy(slotStickings, ['slot']) }),
  };
}

export function reportMergedHits(piece: Piece, hitCount: number, warnings: WarningCollector): void {
  const noun = `${PIECES[piece].name.toLowerCase()} hit`;
  warnings.addCount(noun, 'merged with another on the same count', hitCount);
}

function buildNote(
  grid: SlotGrid,
  { tick, piece, articulation }: TimedNote,
  warnings: WarningCollector,
): Note {
  const slot = findNearestSlot(grid, tick);
  if (grid.slots[slot].tick !== tick) {
    warnings.addCount('note', 'moved slightly to fit the grid');
  }
  if (supportsArticulation(piece, articulation)) return { piece, slot, articulation };

  warnings.addCount(
    `${PIECES[piece].name.toLowerCase()} note`,
    `written without the ${ARTICULATION_NAMES[articulation]}`,
  );
  return { piece, slot, articulation: 'normal' };
}

function resolveCollisions(notes: readonly Note[], warnings: WarningCollector): Note[] {
  const notesByPad = new Map<`${Piece} ${number}`, Note>();
  for (const note of notes) {
    const otherNote = notesByPad.get(`${note.piece} ${note.slot}`);
    if (otherNote) {
      reportMergedHits(note.piece, 1, warnings);
      if (getPriority(otherNote) >= getPriority(note)) continue;
    }
    notesByPad.set(`${note.piece} ${note.slot}`, note);
  }

  for (const { piece, slot } of notes) {
    if (piece === 'hhOpen' && notesByPad.delete(`hhClosed ${slot}`)) {
      warnings.addCount('closed hi-hat hit', 'left out where the hi-hat is also open');
    }
  }
  return [...notesByPad.values()];
}

function getPriority(note: Note): number {
  return COLLISION_PRIORITIES[note.articulation];
}
