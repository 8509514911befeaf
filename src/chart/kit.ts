import type { Articulation, Piece } from './model';

interface PieceInfo {
  name: string;
  /** Short name for the grid's row label. */
  rowLabel: string;
  /** An optional row is hidden until the user adds it or the chart uses it. */
  isOptional: boolean;
  /** Every articulation that is valid on this piece, in menu order. */
  articulations: readonly Articulation[];
  /** The articulations that successive taps write; the tap after the last removes the note. */
  tapCycle: readonly Articulation[];
  /** The piece that cannot share a slot with this one. */
  excludedPiece?: Piece;
}

const TAP_CYCLE: readonly Articulation[] = ['normal', 'accent', 'ghost', 'flam'];
const ORNAMENTS: readonly Articulation[] = ['accentedFlam', 'drag', 'diddle'];

const DEFAULTS = {
  isOptional: false,
  articulations: [...TAP_CYCLE, ...ORNAMENTS],
  tapCycle: TAP_CYCLE,
};

export const PIECES: Readonly<Record<Piece, PieceInfo>> = {
  cowbell: { ...DEFAULTS, name: 'Cowbell', rowLabel: 'Cowbell', isOptional: true },
  crash: { ...DEFAULTS, name: 'Crash', rowLabel: 'Crash' },
  hhOpen: { ...DEFAULTS, name: 'Open hi-hat', rowLabel: 'Open', excludedPiece: 'hhClosed' },
  hhClosed: { ...DEFAULTS, name: 'Hi-hat', rowLabel: 'Hi-hat', excludedPiece: 'hhOpen' },
  ride: {
    ...DEFAULTS,
    name: 'Ride',
    rowLabel: 'Ride',
    articulations: [...TAP_CYCLE, 'bell', ...ORNAMENTS],
  },
  tom1: { ...DEFAULTS, name: 'Tom 1', rowLabel: 'Tom 1' },
  tom2: { ...DEFAULTS, name: 'Tom 2', rowLabel: 'Tom 2' },
  snare: {
    ...DEFAULTS,
    name: 'Snare',
    rowLabel: 'Snare',
    articulations: [...TAP_CYCLE, 'rim', ...ORNAMENTS, 'buzz'],
    tapCycle: [...TAP_CYCLE, 'rim'],
  },
  tom3: { ...DEFAULTS, name: 'Tom 3', rowLabel: 'Tom 3' },
  kick: { ...DEFAULTS, name: 'Kick', rowLabel: 'Kick' },
  hhPedal: { ...DEFAULTS, name: 'Hi-hat foot', rowLabel: 'Foot', isOptional: true },
};

/** Every piece in staff order, from top to bottom. */
export const PIECE_ORDER = Object.keys(PIECES) as readonly Piece[];

export const PIECE_INDEXES = Object.fromEntries(
  PIECE_ORDER.map((piece, index) => [piece, index]),
) as Readonly<Record<Piece, number>>;

export const ARTICULATION_NAMES: Readonly<Record<Articulation, string>> = {
  normal: 'normal',
  accent: 'accent',
  ghost: 'ghost',
  flam: 'flam',
  rim: 'rim click',
  accentedFlam: 'accented flam',
  drag: 'drag',
  diddle: 'diddle',
  buzz: 'buzz',
  bell: 'bell',
};

export function supportsArticulation(piece: Piece, articulation: Articulation): boolean {
  return PIECES[piece].articulations.includes(articulation);
}
