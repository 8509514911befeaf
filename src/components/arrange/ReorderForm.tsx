import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { reorderMeasures } from '@/src/chart/edits/arrangement';
import { SheetAction, SheetHeader } from '@/src/components/controls';
import { useEditorStore } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { REORDER_ROW_HEIGHT, ReorderRow } from './ReorderRow';

/** The list opens with this many rows above the selected measure. */
const LEADING_ROW_COUNT = 3;

interface ReorderFormProps {
  onClose: () => void;
}

export function ReorderForm({ onClose }: ReorderFormProps): ReactElement {
  const store = useEditorStore();
  // A snapshot: the rows hold measure indexes, which content from sync could invalidate.
  const [{ content, selectedMeasureIndex, applyEdit }] = useState(store.getState);
  const [measureIndexes, setMeasureIndexes] = useState(() => range(content.measureOrder.length));
  // FlatList leaves the rows above `initialScrollIndex` blank if it cannot scroll that far.
  const visibleRowCount = Math.floor(useWindowDimensions().height / REORDER_ROW_HEIGHT);
  const lastScrollIndex = measureIndexes.length - visibleRowCount;

  function moveRow(fromIndex: number, toIndex: number): void {
    setMeasureIndexes((indexes) => reorderItems(indexes, fromIndex, toIndex));
  }

  function confirmOrder(): void {
    const measureOrder = measureIndexes.map((index) => content.measureOrder[index]);
    applyEdit('Reorder', (chart) => reorderMeasures(chart, measureOrder));
    onClose();
  }

  return (
    <>
      <SheetHeader
        title="Reorder"
        leading={<SheetAction label="Cancel" onPress={onClose} />}
        trailing={<SheetAction label="Confirm" isPrimary onPress={confirmOrder} />}
      />
      <ReorderableList
        role="list"
        data={measureIndexes}
        keyExtractor={String}
        renderItem={({ item: measureIndex, index }) => (
          <ReorderRow
            content={content}
            measureIndex={measureIndex}
            rowIndex={index}
            isSelected={measureIndex === selectedMeasureIndex}
            onMove={moveRow}
          />
        )}
        onReorder={({ from, to }) => moveRow(from, to)}
        getItemLayout={(_, index) => ({
          index,
          length: REORDER_ROW_HEIGHT,
          offset: REORDER_ROW_HEIGHT * index,
        })}
        initialScrollIndex={Math.max(
          0,
          Math.min(selectedMeasureIndex - LEADING_ROW_COUNT, lastScrollIndex),
        )}
        windowSize={5}
        shouldUpdateActiveItem
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { paddingBottom: spacing.sm },
});
