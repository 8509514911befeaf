import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { reorderMeasures } from '@/src/chart/edits/arrangement';
import { SheetAction, SheetHeader } from '@/src/components/controls';
import { useEditorStore } from '@/src/context/editor-context';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';

import { ReorderList } from './ReorderList';

interface ReorderFormProps {
  onClose: () => void;
}

export function ReorderForm({ onClose }: ReorderFormProps): ReactElement {
  const store = useEditorStore();
  // A snapshot: the rows hold measure indexes, which content from sync could invalidate.
  const [{ content, selectedMeasureIndex, applyEdit }] = useState(store.getState);
  const [measureIndexes, setMeasureIndexes] = useState(() => range(content.measureOrder.length));
  const [listSize, handleLayout] = useLayoutSize();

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
      <View testID="reorder-viewport" onLayout={handleLayout} style={styles.list}>
        {listSize && (
          <ReorderList
            content={content}
            measureIndexes={measureIndexes}
            selectedMeasureIndex={selectedMeasureIndex}
            height={listSize.height}
            onMove={moveRow}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
