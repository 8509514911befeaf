import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/src/theme';

import { GRID_ROWS, type Cell, type GridRow, type PadValue } from '../state/grid-rows';
import type { GridColumn } from './grid-layout';
import { PAD_COLORS, PAD_VALUE_NAMES } from './pad-appearance';
import { PadSymbol } from './PadSymbol';

const LONG_PRESS_MS = 400;
const SYMBOL_SCALE = 0.88;
const MAX_SYMBOL_SIZE = 26;

interface PadProps {
  row: GridRow;
  column: GridColumn;
  width: number;
  value: PadValue | undefined;
  onPress: (cell: Cell) => void;
  onLongPress: (cell: Cell) => void;
}

// React Compiler caches a row's list of pads as a whole, so without `memo` a tap renders them all.
export const Pad = memo(function Pad({
  row,
  column,
  width,
  value,
  onPress,
  onLongPress,
}: PadProps): ReactElement {
  const { slot, name, gapWidth, isGroupStart } = column;
  const emptyColor = isGroupStart ? 'padEmptyOnBeat' : 'padEmpty';
  const backgroundColor = colors[value ? PAD_COLORS[value].background : emptyColor];
  const symbolSize = Math.min(width * SYMBOL_SCALE, MAX_SYMBOL_SIZE);

  return (
    <Pressable
      role="button"
      aria-label={`${GRID_ROWS[row].name}, beat ${name}, ${value ? PAD_VALUE_NAMES[value] : 'empty'}`}
      android_disableSound
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress({ row, slot })}
      onLongPress={() => onLongPress({ row, slot })}
      style={{ width: gapWidth + width, paddingLeft: gapWidth }}
    >
      {({ pressed }) => (
        <View style={[styles.face, { backgroundColor }, pressed && styles.pressed]}>
          {value && <PadSymbol row={row} value={value} size={symbolSize} />}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    // A drag that erases this pad unmounts its symbol, which must therefore not be the touch target.
    pointerEvents: 'none',
  },
  pressed: { borderWidth: 1, borderColor: colors.text },
});
