/**
 * Chooses the written values of one beat. A pattern has one character for each slot, "x" for an
 * onset and "-" for none. A value is written like "8", with "." for a dot and "r" for a rest.
 */
import { TICKS_PER_EIGHTH, TICKS_PER_QUARTER, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';

import type { BeatValue, NoteValue, TupletMembership } from './types';

type PatternTable = Readonly<Record<string, string>>;

const TRIPLET_RATIO = 2 / 3;

const QUARTER_VALUES: PatternTable = {
  '----': 'r4',
  '---x': 'r8. 16',
  '--x-': 'r8 8',
  '--xx': 'r8 16 16',
  '-x--': 'r16 8.',
  '-x-x': 'r16 8 16',
  '-xx-': 'r16 16 8',
  '-xxx': 'r16 16 16 16',
  'x---': '4',
  'x--x': '8. 16',
  'x-x-': '8 8',
  'x-xx': '8 16 16',
  'xx--': '16 8.',
  'xx-x': '16 8 16',
  'xxx-': '16 16 8',
  xxxx: '16 16 16 16',
};

const DOTTED_QUARTER_VALUES: PatternTable = {
  '---': 'r4.',
  'x--': '4.',
  '-x-': 'r8 8 r8',
  '--x': 'r4 8',
  'xx-': '8 8 r8',
  'x-x': '4 8',
  '-xx': 'r8 8 8',
  xxx: '8 8 8',
};

/** An entry with three values is a triplet. */
const TRIPLET_VALUES: PatternTable = {
  '---': 'r4',
  'x--': '4',
  '-x-': 'r8 8 r8',
  '--x': 'r8 r8 8',
  'xx-': '8 8 r8',
  'x-x': '8 r8 8',
  '-xx': 'r8 8 8',
  xxx: '8 8 8',
};

const PAIR_VALUES: PatternTable = { '--': 'r8', 'x-': '8', '-x': 'r16 16', xx: '16 16' };

/** `pattern` has the 8 thirty-seconds of a quarter note. */
export function spellQuarterBeat(pattern: string): BeatValue[] {
  const sixteenths = coarsenPattern(pattern, 2);
  if (sixteenths) return parseValues(QUARTER_VALUES[sixteenths]);
  return [
    ...spellEighth(pattern.slice(0, 4), 0),
    ...spellEighth(pattern.slice(4), TICKS_PER_EIGHTH),
  ];
}

/** `pattern` has the 12 thirty-seconds of a dotted quarter note. */
export function spellDottedQuarterBeat(pattern: string): BeatValue[] {
  const eighths = coarsenPattern(pattern, 4);
  if (eighths) return parseValues(DOTTED_QUARTER_VALUES[eighths]);
  return [
    ...spellQuarterBeat(pattern.slice(0, 8)),
    ...spellEighth(pattern.slice(8), TICKS_PER_QUARTER),
  ];
}

/** `pattern` has the 6 triplet sixteenths of a quarter note. */
export function spellTripletBeat(pattern: string): BeatValue[] {
  const eighths = coarsenPattern(pattern, 2);
  if (eighths) return groupTuplet(parseValues(TRIPLET_VALUES[eighths]), 3, 8);

  const hasEveryOddSlot = pattern[1] === 'x' && pattern[3] === 'x' && pattern[5] === 'x';
  if (pattern[2] === 'x' && pattern[4] === 'x' && !hasEveryOddSlot) {
    const pairs = [0, 2, 4].map((slot) => PAIR_VALUES[pattern.slice(slot, slot + 2)]);
    return groupTuplet(parseValues(pairs.join(' ')), 3, 8);
  }

  const halves = [
    parseValues(TRIPLET_VALUES[pattern.slice(0, 3)], 0, 2),
    parseValues(TRIPLET_VALUES[pattern.slice(3)], TICKS_PER_EIGHTH, 2),
  ];
  return halves.every((half) => half.length > 1)
    ? groupTuplet(halves.flat(), 6, 16)
    : halves.flatMap((half) => groupTuplet(half, 3, 16));
}

/** Returns `dottedValue` without its dot, followed by a rest as long as the dot. */
export function replaceDotWithRest(dottedValue: BeatValue): BeatValue[] {
  const { value, tick } = dottedValue;
  return parseValues(`${value} r${value * 2}`, tick);
}

function spellEighth(pattern: string, startTick: number): BeatValue[] {
  return parseValues(QUARTER_VALUES[pattern], startTick, 2);
}

/** Keeps every `stride`th slot. Returns undefined when that would drop an onset. */
function coarsenPattern(pattern: string, stride: number): string | undefined {
  const symbols = Array.from(pattern);
  if (symbols.some((symbol, slot) => symbol === 'x' && slot % stride !== 0)) return undefined;
  return symbols.filter((_, slot) => slot % stride === 0).join('');
}

/** Parses consecutive values, and divides the duration of each by `divisor`. */
function parseValues(text: string, startTick = 0, divisor = 1): BeatValue[] {
  let nextTick = startTick;
  return text.split(' ').map((token) => {
    const value = (parseInt(token.replace('r', ''), 10) * divisor) as NoteValue;
    const isDotted = token.endsWith('.');
    const durationTicks = (TICKS_PER_WHOLE / value) * (isDotted ? 1.5 : 1);
    const tick = nextTick;
    nextTick += durationTicks;
    return { tick, durationTicks, value, isDotted, isRest: token[0] === 'r', tuplet: undefined };
  });
}

/** Compresses `values` into a tuplet. A single value fills its time and needs no tuplet. */
function groupTuplet(
  values: BeatValue[],
  noteCount: TupletMembership['noteCount'],
  unit: TupletMembership['unit'],
): BeatValue[] {
  if (values.length === 1) return values;
  const lastIndex = values.length - 1;
  let nextTick = values[0].tick;
  return values.map((value, index) => {
    const tick = nextTick;
    nextTick += Math.round(value.durationTicks * TRIPLET_RATIO);
    const position = { isFirst: index === 0, isLast: index === lastIndex };
    const tuplet = { noteCount, unit, ...position, hasBracket: true };
    return { ...value, tick, durationTicks: nextTick - tick, tuplet };
  });
}
