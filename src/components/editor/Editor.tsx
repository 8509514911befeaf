import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MeasureMenu } from '@/src/components/arrange/MeasureMenu';
import { GroovesSheet } from '@/src/components/grooves/GroovesSheet';
import { SaveFailureBanner } from '@/src/components/library/SaveFailureBanner';
import { AudioFailureBanner } from '@/src/components/transport';
import { useEditor } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { EditorLayout } from './EditorLayout';
import { EditorStaff } from './EditorStaff';
import { FirstUseHint } from './FirstUseHint';
import { GridMenuSheet } from './menus/GridMenuSheet';
import { useGrid } from './state/grid-context';
import { Toolbar } from './Toolbar';
import { ToolStrip } from './ToolStrip';

type SheetName = 'measureMenu' | 'grooves';

export function Editor(): ReactElement {
  const selectShownMeasure = useGrid((state) => state.selectShownMeasure);
  const endRangeSelection = useEditor((state) => state.endRangeSelection);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  function openSheet(sheetName: SheetName): void {
    endRangeSelection();
    selectShownMeasure();
    setOpenSheetName(sheetName);
  }

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  return (
    <>
      <EditorLayout
        banners={
          <>
            <SaveFailureBanner style={styles.banner} />
            <AudioFailureBanner />
          </>
        }
        staff={
          <>
            <EditorStaff onOpenMeasureMenu={() => openSheet('measureMenu')} />
            <FirstUseHint />
          </>
        }
        toolStrip={<ToolStrip onOpenGrooves={() => openSheet('grooves')} />}
        toolbar={<Toolbar onOpenMeasureMenu={() => openSheet('measureMenu')} />}
      />
      <GridMenuSheet />
      <MeasureMenu isOpen={openSheetName === 'measureMenu'} onClose={closeSheet} />
      <GroovesSheet isOpen={openSheetName === 'grooves'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.sm },
});
