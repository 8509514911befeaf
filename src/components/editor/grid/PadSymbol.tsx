import type { ReactElement } from 'react';

import { AppText } from '@/src/components/controls';
import { colors } from '@/src/theme';

import type { GridRow, PadValue } from '../state/grid-rows';
import { isHand } from '../state/tools';
import { PAD_COLORS } from './pad-appearance';
import { PadGlyph, type PadGlyphName } from './PadGlyph';

const LETTER_SCALE = 0.75;

/** A normal note shows its notehead, which is an oval for every row that is not listed. */
const NOTEHEADS: Readonly<Partial<Record<GridRow, PadGlyphName>>> = {
  cowbell: 'triangle',
  crash: 'cross',
  hhOpen: 'cross',
  hhClosed: 'cross',
  ride: 'cross',
  hhPedal: 'cross',
};

interface PadSymbolProps {
  row: GridRow;
  value: PadValue;
  size: number;
}

/** The glyph or letter on a filled pad. */
export function PadSymbol({ row, value, size }: PadSymbolProps): ReactElement {
  const color = PAD_COLORS[value].symbol;
  if (isHand(value)) {
    return (
      <AppText
        variant="value"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * LETTER_SCALE }}
      >
        {value}
      </AppText>
    );
  }
  const name = value === 'normal' ? (NOTEHEADS[row] ?? 'oval') : value;
  return <PadGlyph name={name} color={colors[color]} size={size} />;
}
