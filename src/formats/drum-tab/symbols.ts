import type { Articulation, Hand, Piece } from '@/src/chart/model';
import type { InstrumentType } from './instruments';

export interface SymbolMeaning {
  /** Defaults to the row's piece. */
  piece?: Piece;
  /** Defaults to normal. */
  articulation?: Articulation;
  hand?: Hand;
  /** Present when a chart cannot write the symbol as it is. */
  warning?: readonly [noun: string, outcome: string];
}

export type SymbolTable = Readonly<Partial<Record<string, SymbolMeaning>>>;

/** How the symbols of one row become notes. A symbol's own meaning wins over the row's. */
export interface Voice extends SymbolMeaning {
  piece: Piece;
  symbols: SymbolTable;
}

const HIT: SymbolMeaning = {};
const ACCENT: SymbolMeaning = { articulation: 'accent' };
const GHOST: SymbolMeaning = { articulation: 'ghost' };
const DRAG: SymbolMeaning = { articulation: 'drag' };
const RIM: SymbolMeaning = { articulation: 'rim' };
const BUZZ: SymbolMeaning = { articulation: 'buzz' };
const BELL: SymbolMeaning = { articulation: 'bell' };
const FOOT: SymbolMeaning = { piece: 'hhPedal' };
const CHINA = { piece: 'crash', warning: ['china hit', 'written as crash'] } as const;
const SPLASH = { piece: 'crash', warning: ['splash hit', 'written as crash'] } as const;
const STACK = { piece: 'crash', warning: ['stack hit', 'written as crash'] } as const;

const COMMON_SYMBOLS: SymbolTable = {
  x: HIT,
  o: HIT,
  '0': HIT,
  '*': HIT,
  '×': HIT,
  X: ACCENT,
  O: ACCENT,
  g: GHOST,
  G: GHOST,
  f: { articulation: 'flam' },
  F: { articulation: 'accentedFlam' },
  d: DRAG,
  D: DRAG,
  '/': { articulation: 'diddle' },
  '#': { warning: ['choke', 'written as a plain hit'] },
};

const DRUM_SYMBOLS: SymbolTable = {
  ...COMMON_SYMBOLS,
  '@': RIM,
  r: RIM,
  R: RIM,
  b: BUZZ,
  B: BUZZ,
  z: BUZZ,
  Z: BUZZ,
};

const CYMBAL_SYMBOLS: SymbolTable = {
  ...COMMON_SYMBOLS,
  b: BELL,
  B: BELL,
  c: CHINA,
  C: CHINA,
  s: SPLASH,
  S: SPLASH,
  r: { piece: 'ride' },
};

const HI_HAT_SYMBOLS: SymbolTable = {
  ...COMMON_SYMBOLS,
  o: { piece: 'hhOpen' },
  '0': { piece: 'hhOpen' },
  O: { piece: 'hhOpen', articulation: 'accent' },
  '+': { piece: 'hhClosed' },
  p: FOOT,
  P: FOOT,
  s: FOOT,
  S: FOOT,
};

/** Replaces the meaning of "r" in a row that also has "l". */
export const HAND_SYMBOLS: SymbolTable = {
  r: { hand: 'R' },
  R: { hand: 'R' },
  l: { hand: 'L' },
  L: { hand: 'L' },
};

export const PLAIN_SNARE_VOICE: Voice = { piece: 'snare', symbols: DRUM_SYMBOLS };

export const VOICES: Readonly<Record<InstrumentType, Voice>> = {
  kick: { piece: 'kick', symbols: COMMON_SYMBOLS },
  snare: { piece: 'snare', symbols: { ...DRUM_SYMBOLS, x: RIM } },
  rim: { ...RIM, piece: 'snare', symbols: { ...DRUM_SYMBOLS, X: RIM, O: RIM } },
  tom: { piece: 'tom1', symbols: DRUM_SYMBOLS },
  hiHat: { piece: 'hhClosed', symbols: HI_HAT_SYMBOLS },
  openHiHat: { piece: 'hhOpen', symbols: HI_HAT_SYMBOLS },
  hiHatFoot: { piece: 'hhPedal', symbols: { ...COMMON_SYMBOLS, '+': HIT, f: HIT, p: HIT } },
  ride: { piece: 'ride', symbols: CYMBAL_SYMBOLS },
  bell: { ...BELL, piece: 'ride', symbols: { ...CYMBAL_SYMBOLS, X: BELL, O: BELL } },
  crash: { piece: 'crash', symbols: CYMBAL_SYMBOLS },
  china: { ...CHINA, symbols: CYMBAL_SYMBOLS },
  splash: { ...SPLASH, symbols: CYMBAL_SYMBOLS },
  stack: { ...STACK, symbols: CYMBAL_SYMBOLS },
  cowbell: { piece: 'cowbell', symbols: COMMON_SYMBOLS },
};
