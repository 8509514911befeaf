import { ARTICULATION_NAMES } from '@/src/chart/kit';
import type { ColorName } from '@/src/theme';

import type { PadValue } from '../state/grid-rows';

export const PAD_VALUE_NAMES: Readonly<Record<PadValue, string>> = {
  ...ARTICULATION_NAMES,
  R: 'right hand',
  L: 'left hand',
};

export const PAD_COLORS: Readonly<Record<PadValue, { background: ColorName; symbol: ColorName }>> =
  {
    normal: { background: 'padNormal', symbol: 'onAccent' },
    accent: { background: 'padAccent', symbol: 'onAccent' },
    ghost: { background: 'padGhost', symbol: 'padGhostGlyph' },
    flam: { background: 'padFlam', symbol: 'onAccent' },
    rim: { background: 'padRim', symbol: 'onAccent' },
    accentedFlam: { background: 'padAccent', symbol: 'onAccent' },
    drag: { background: 'padFlam', symbol: 'onAccent' },
    diddle: { background: 'padRoll', symbol: 'onAccent' },
    buzz: { background: 'padRoll', symbol: 'onAccent' },
    bell: { background: 'padBell', symbol: 'onAccent' },
    R: { background: 'textBody', symbol: 'onAccent' },
    L: { background: 'lightOff', symbol: 'text' },
  };
