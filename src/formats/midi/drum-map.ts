import type { Articulation, Piece } from '@/src/chart/model';

/** General MIDI's percussion channel 10, zero-based. */
export const DRUM_CHANNEL = 9;

interface DrumSound {
  piece: Piece;
  /** Set when the note number alone names the articulation. */
  articulation?: Articulation;
  /** The name of an instrument that the kit lacks and that `piece` replaces. */
  replacedName?: string;
}

const PIECE_NOTE_NUMBERS: Readonly<Record<Piece, number>> = {
  kick: 36,
  snare: 38,
  hhClosed: 42,
  hhPedal: 44,
  hhOpen: 46,
  tom1: 48,
  tom2: 47,
  tom3: 43,
  crash: 49,
  ride: 51,
  cowbell: 56,
};

const ARTICULATION_NOTE_NUMBERS: Readonly<Partial<Record<Articulation, number>>> = {
  rim: 37,
  bell: 53,
};

/** General MIDI percussion, and the hi-hat edges (22, 26) and floor tom rim (58) of Roland kits. */
export const DRUM_SOUNDS: Readonly<Partial<Record<number, DrumSound>>> = {
  22: { piece: 'hhClosed' },
  26: { piece: 'hhOpen' },
  35: { piece: 'kick' },
  36: { piece: 'kick' },
  37: { piece: 'snare', articulation: 'rim' },
  38: { piece: 'snare' },
  39: { piece: 'snare', replacedName: 'hand clap' },
  40: { piece: 'snare' },
  41: { piece: 'tom3' },
  42: { piece: 'hhClosed' },
  43: { piece: 'tom3' },
  44: { piece: 'hhPedal' },
  45: { piece: 'tom2' },
  46: { piece: 'hhOpen' },
  47: { piece: 'tom2' },
  48: { piece: 'tom1' },
  49: { piece: 'crash' },
  50: { piece: 'tom1' },
  51: { piece: 'ride' },
  52: { piece: 'crash', replacedName: 'china' },
  53: { piece: 'ride', articulation: 'bell' },
  55: { piece: 'crash', replacedName: 'splash' },
  56: { piece: 'cowbell' },
  57: { piece: 'crash' },
  58: { piece: 'tom3' },
  59: { piece: 'ride' },
};

export function getNoteNumber(piece: Piece, articulation: Articulation): number {
  return ARTICULATION_NOTE_NUMBERS[articulation] ?? PIECE_NOTE_NUMBERS[piece];
}
