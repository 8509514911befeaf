import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { clearRow } from '@/src/chart/edits/notes';
import { clearStickings } from '@/src/chart/edits/stickings';
import { Button } from '@/src/components/controls';

import { useShownMeasure } from '../state/grid-context';
import { getUsedRows, type GridRow } from '../state/grid-rows';
import { OptionalRowsSection } from './OptionalRowsSection';
import { RowFillSection } from './RowFillSection';
import { StickingSection } from './StickingSection';
import { useMenuEdit } from './useMenuEdit';

interface RowMenuProps {
  row: GridRow;
}

export function RowMenu({ row }: RowMenuProps): ReactElement {
  const isUsed = useShownMeasure((measure) => getUsedRows(measure).has(row));
  const applyMenuEdit = useMenuEdit();

  function handleClear(): void {
    applyMenuEdit('Clear row', (content, index) =>
      row === 'sticking' ? clearStickings(content, index) : clearRow(content, index, row),
    );
  }

  return (
    <>
      {row !== 'sticking' && <RowFillSection piece={row} />}
      {(row === 'sticking' || row === 'snare') && <StickingSection />}
      <Button
        label="Clear row"
        icon={Eraser}
        variant="secondary"
        isDisabled={!isUsed}
        onPress={handleClear}
      />
      <OptionalRowsSection />
    </>
  );
}
