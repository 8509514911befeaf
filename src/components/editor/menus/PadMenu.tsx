import { capitalize } from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { colors, radii } from '@/src/theme';

import { PAD_COLORS, PAD_VALUE_NAMES } from '../grid/pad-appearance';
import { PadSymbol } from '../grid/PadSymbol';
import { useGrid, useShownMeasure } from '../state/grid-context';
import { getRowValues, type Cell } from '../state/grid-rows';
import { listPadValues, type PadOperation } from '../state/tools';
import { usePadEdit } from '../state/usePadEdit';
import { MenuTiles, type MenuTile } from './MenuTiles';

const MAX_COLUMN_COUNTS = { portrait: 3, landscape: 5 };

interface PadMenuProps {
  cell: Cell;
}

export function PadMenu({ cell }: PadMenuProps): ReactElement {
  const currentValue = useShownMeasure((measure) => getRowValues(measure, cell.row)[cell.slot]);
  const closeMenu = useGrid((state) => state.closeMenu);
  const editPad = usePadEdit();
  const { isLandscape } = useScreenLayout();

  function applyOperation(operation: PadOperation): void {
    editPad(cell, operation);
    closeMenu();
  }

  const tiles = listPadValues(cell.row).map((value): MenuTile => ({
    label: capitalize(PAD_VALUE_NAMES[value]),
    isSelected: value === currentValue,
    onPress: () => applyOperation(value),
    preview: (
      <View style={[styles.pad, { backgroundColor: colors[PAD_COLORS[value].background] }]}>
        <PadSymbol row={cell.row} value={value} size={22} />
      </View>
    ),
  }));

  return (
    <>
      <MenuTiles
        tiles={tiles}
        maxColumnCount={MAX_COLUMN_COUNTS[isLandscape ? 'landscape' : 'portrait']}
      />
      <Button
        label="Remove"
        icon={Eraser}
        variant="secondary"
        isDisabled={currentValue === undefined}
        onPress={() => applyOperation('erase')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
