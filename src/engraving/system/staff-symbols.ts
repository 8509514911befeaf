/** Symbols of fixed width: the clef, time signatures and barlines. */
import { mapValues, memoize } from 'es-toolkit';

import type { TimeSig } from '@/src/chart/model';
import { TIME_SIGS } from '@/src/chart/time-signatures';

import {
  createGlyph,
  createLine,
  createRectangle,
  translateItems,
  type DisplayItem,
} from '../display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from '../generated/glyphs';
import { drawNumeral, getNumeralWidth } from '../numerals';
import { getStepY, STAFF_HEIGHT } from '../staff-positions';

/** `items` lie between x = 0 and `width`. */
export interface StaffSymbol {
  readonly items: readonly DisplayItem[];
  readonly width: number;
}

const { staffLineThickness } = ENGRAVING_DEFAULTS;
const STAFF_LINE_YS = [0, 2, 4, 6, 8].map(getStepY);

export const NO_SYMBOL = createGap(0);
export const SYMBOL_GAP = createGap(1);
/** Notes stand this much further from a clef or time signature than from a barline. */
export const SYMBOL_PADDING = 0.9;

export const CLEF = joinSymbols(SYMBOL_GAP, {
  items: [createGlyph('clef', 'unpitchedPercussionClef1', 0, getStepY(4))],
  width: GLYPHS.unpitchedPercussionClef1.advance,
});

const THIN_LINE = createBarlineStroke(ENGRAVING_DEFAULTS.thinBarlineThickness);
const THICK_LINE = createBarlineStroke(ENGRAVING_DEFAULTS.thickBarlineThickness);
const LINE_GAP = createGap(ENGRAVING_DEFAULTS.barlineSeparation);
const DOT_GAP = createGap(ENGRAVING_DEFAULTS.repeatBarlineDotSeparation);
const DOTS: StaffSymbol = {
  items: [3, 5].map((step) => createGlyph('barline', 'repeatDot', 0, getStepY(step))),
  width: GLYPHS.repeatDot.advance,
};

export const BARLINES = mapValues(
  {
    single: [THIN_LINE],
    double: [THIN_LINE, LINE_GAP, THIN_LINE],
    final: [THIN_LINE, LINE_GAP, THICK_LINE],
    repeatStart: [THICK_LINE, LINE_GAP, THIN_LINE, DOT_GAP, DOTS],
    repeatEnd: [DOTS, DOT_GAP, THIN_LINE, LINE_GAP, THICK_LINE],
    repeatStartAfterEnd: [LINE_GAP, THIN_LINE, DOT_GAP, DOTS],
  },
  (parts) => joinSymbols(...parts),
);

export const getTimeSigSymbol = memoize((timeSig: TimeSig): StaffSymbol => {
  const { beatCount, beatUnit } = TIME_SIGS[timeSig];
  const width = Math.max(getNumeralWidth(beatCount), getNumeralWidth(beatUnit));
  const items = [
    ...drawNumeral('timeSignature', beatCount, width / 2, getStepY(6)),
    ...drawNumeral('timeSignature', beatUnit, width / 2, getStepY(2)),
  ];
  return joinSymbols(SYMBOL_GAP, { items, width });
});

export function joinSymbols(...symbols: StaffSymbol[]): StaffSymbol {
  const items: DisplayItem[] = [];
  let width = 0;
  for (const symbol of symbols) {
    items.push(...translateItems(symbol.items, width));
    width += symbol.width;
  }
  return { items, width };
}

/** Draws the five lines and the clef. */
export function drawStaff(width: number): DisplayItem[] {
  const lines = STAFF_LINE_YS.map((y) =>
    createLine('staffLine', 0, y, width, 0, staffLineThickness),
  );
  return [...lines, ...CLEF.items];
}

function createGap(width: number): StaffSymbol {
  return { items: [], width };
}

function createBarlineStroke(width: number): StaffSymbol {
  const height = STAFF_HEIGHT + staffLineThickness;
  return { items: [createRectangle('barline', 0, -staffLineThickness / 2, width, height)], width };
}
