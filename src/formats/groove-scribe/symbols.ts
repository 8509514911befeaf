import type { Articulation, Hand, Piece } from '@/src/chart/model';

export interface SymbolMeaning {
  pieces?: readonly Piece[];
  /** Defaults to normal. */
  articulation?: Articulation;
  hand?: Hand;
  /** Present when a chart cannot write the symbol as it is. */
  warning?: readonly [noun: string, outcome: string];
}

export type RowSymbols = Readonly<Partial<Record<string, SymbolMeaning>>>;

const CLOSED_HI_HAT: SymbolMeaning = { pieces: ['hhClosed'] };
const RIDE: SymbolMeaning = { pieces: ['ride'] };
const BELL: SymbolMeaning = { pieces: ['ride'], articulation: 'bell' };
const CLICK: SymbolMeaning = { warning: ['metronome click', 'left out'] };
const BUZZ: SymbolMeaning = { pieces: ['snare'], articulation: 'buzz' };
const BOTH_HANDS: SymbolMeaning = { warning: ['both-hands sticking', 'left out'] };

const HI_HAT_SYMBOLS: RowSymbols = {
  x: CLOSED_HI_HAT,
  '+': CLOSED_HI_HAT,
  X: { pieces: ['hhClosed'], articulation: 'accent' },
  o: { pieces: ['hhOpen'] },
  r: RIDE,
  R: RIDE,
  b: BELL,
  B: BELL,
  c: { pieces: ['crash'] },
  m: { pieces: ['cowbell'] },
  s: { pieces: ['crash'], warning: ['stacker hit', 'written as crash'] },
  n: CLICK,
  N: CLICK,
};

const SNARE_SYMBOLS: RowSymbols = {
  o: { pieces: ['snare'] },
  O: { pieces: ['snare'], articulation: 'accent' },
  g: { pieces: ['snare'], articulation: 'ghost' },
  x: { pieces: ['snare'], articulation: 'rim' },
  f: { pieces: ['snare'], articulation: 'accentedFlam' },
  d: { pieces: ['snare'], articulation: 'drag' },
  b: BUZZ,
  B: BUZZ,
};

const KICK_SYMBOLS: RowSymbols = {
  o: { pieces: ['kick'] },
  x: { pieces: ['hhPedal'] },
  X: { pieces: ['kick', 'hhPedal'] },
};

const STICKING_SYMBOLS: RowSymbols = {
  r: { hand: 'R' },
  R: { hand: 'R' },
  l: { hand: 'L' },
  L: { hand: 'L' },
  b: BOTH_HANDS,
  B: BOTH_HANDS,
  c: { warning: ['printed count', 'left out of the stickings'] },
};

/** Groove Scribe has four toms and a chart has three, so the third moves up for the fourth. */
const MOVED_THIRD_TOM: SymbolMeaning = {
  pieces: ['tom2'],
  warning: ['tom 3 hit', 'written as tom 2, because a chart has three toms'],
};

/** Returns each row's symbols by lower-case parameter name. */
export function getSymbolsByRow(hasFourthTom: boolean): Record<string, RowSymbols> {
  return {
    h: HI_HAT_SYMBOLS,
    s: SNARE_SYMBOLS,
    k: KICK_SYMBOLS,
    t1: buildTomSymbols({ pieces: ['tom1'] }),
    t2: buildTomSymbols({ pieces: ['tom2'] }),
    t3: buildTomSymbols(hasFourthTom ? MOVED_THIRD_TOM : { pieces: ['tom3'] }),
    t4: buildTomSymbols({ pieces: ['tom3'] }),
    stickings: STICKING_SYMBOLS,
  };
}

function buildTomSymbols(meaning: SymbolMeaning): RowSymbols {
  return { o: meaning, x: meaning };
}
