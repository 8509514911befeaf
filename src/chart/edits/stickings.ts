import { range } from 'es-toolkit';

import { getMeasureAt } from '../measures';
import type { ChartContent, Hand, Piece } from '../model';
import { getMeasureGrid, hasSlot } from '../slot-grid';
import { updateMeasure } from './update';

export type StickingFill = 'alternate' | 'double' | 'paradiddle';

const STICKING_FILLS: Readonly<Record<StickingFill, readonly Hand[]>> = {
  alternate: ['R', 'L'],
  double: ['R', 'R', 'L', 'L'],
  paradiddle: ['R', 'L', 'R', 'R', 'L', 'R', 'L', 'L'],
};

const OTHER_HAND: Readonly<Record<Hand, Hand>> = { R: 'L', L: 'R' };
const NEXT_HAND: Readonly<Partial<Record<Hand | 'none', Hand>>> = { none: 'R', R: 'L' };
const FOOT_PIECES: readonly Piece[] = ['kick', 'hhPedal'];

/** An undefined `hand` removes the sticking. */
export function setSticking(
  content: ChartContent,
  measureIndex: number,
  slot: number,
  hand: Hand | undefined,
): ChartContent {
  return updateMeasure(content, measureIndex, (measure) => {
    if (!hasSlot(getMeasureGrid(content, measure), slot)) return {};
    const others = (measure.stickings ?? []).filter((sticking) => sticking.slot !== slot);
    return { stickings: hand ? [...others, { slot, hand }] : others };
  });
}

/** Advances a slot through R, L and no sticking. */
export function cycleSticking(
  content: ChartContent,
  measureIndex: number,
  slot: number,
): ChartContent {
  const { stickings } = getMeasureAt(content, measureIndex);
  const hand = stickings?.find((sticking) => sticking.slot === slot)?.hand;
  return setSticking(content, measureIndex, slot, NEXT_HAND[hand ?? 'none']);
}

/** Repeats the fill over the slots that the hands play, or over every slot if they play none. */
export function fillStickings(
  content: ChartContent,
  measureIndex: number,
  fill: StickingFill,
): ChartContent {
  const hands = STICKING_FILLS[fill];
  return updateMeasure(content, measureIndex, (measure) => {
    const allSlots = range(getMeasureGrid(content, measure).slots.length);
    const playedSlots = allSlots.filter((slot) =>
      measure.notes.some((note) => note.slot === slot && !FOOT_PIECES.includes(note.piece)),
    );
    const slots = playedSlots.length > 0 ? playedSlots : allSlots;
    return { stickings: slots.map((slot, index) => ({ slot, hand: hands[index % hands.length] })) };
  });
}

export function swapHands(content: ChartContent, measureIndex: number): ChartContent {
  return updateMeasure(content, measureIndex, ({ stickings }) => ({
    stickings: stickings?.map(({ slot, hand }) => ({ slot, hand: OTHER_HAND[hand] })),
  }));
}

export function clearStickings(content: ChartContent, measureIndex: number): ChartContent {
  return updateMeasure(content, measureIndex, () => ({ stickings: undefined }));
}
