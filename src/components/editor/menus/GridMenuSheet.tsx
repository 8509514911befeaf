import type { ReactElement } from 'react';

import { hasSlot, type SlotGrid } from '@/src/chart/slot-grid';
import { EditSheetHeader } from '@/src/components/arrange/EditSheetHeader';
import { Sheet, SheetBody } from '@/src/components/controls';

import { getSlotName } from '../grid/slot-names';
import { useGrid, useShownSlotGrid } from '../state/grid-context';
import { GRID_ROWS } from '../state/grid-rows';
import type { GridMenu } from '../state/grid-store';
import { BeatMenu } from './BeatMenu';
import { PadMenu } from './PadMenu';
import { RowMenu } from './RowMenu';

/** The sheet for a long press on a pad, or a tap on a row label or a count. */
export function GridMenuSheet(): ReactElement {
  const menu = useGrid((state) => state.menu);
  const closeMenu = useGrid((state) => state.closeMenu);
  const slotGrid = useShownSlotGrid();

  return (
    <Sheet isOpen={menu !== null} onClose={closeMenu}>
      {menu && <EditSheetHeader title={getMenuTitle(menu, slotGrid)} onClose={closeMenu} />}
      <SheetBody>
        {menu?.name === 'pad' && <PadMenu cell={menu.cell} />}
        {menu?.name === 'row' && <RowMenu row={menu.row} />}
        {menu?.name === 'beat' && <BeatMenu beatIndex={menu.beatIndex} />}
      </SheetBody>
    </Sheet>
  );
}

function getMenuTitle(menu: GridMenu, slotGrid: SlotGrid): string {
  if (menu.name === 'beat') return `Beat ${menu.beatIndex + 1}`;
  if (menu.name === 'row') return GRID_ROWS[menu.row].name;
  const { row, slot } = menu.cell;
  const { name } = GRID_ROWS[row];
  // Undo can remove the slot while its menu is open.
  return hasSlot(slotGrid, slot) ? `${name}, beat ${getSlotName(slotGrid, slot)}` : name;
}
