import type { ReactElement } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import type { ChartContent } from '@/src/chart/model';
import { durationsMs, spacing } from '@/src/theme';

import { REORDER_ROW_HEIGHT, ReorderRow } from './ReorderRow';
import { useDragTracking } from './useDragTracking';

/** By default the dragged row is translucent, which mixes its notation with the row under it. */
const CELL_ANIMATIONS = { opacity: 1 };
const AUTOSCROLL_HEIGHT_FRACTION = 0.15;

interface ReorderListProps {
  content: ChartContent;
  /** For each row, the index of its measure in `content`. */
  measureIndexes: number[];
  selectedMeasureIndex: number;
  height: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Opens with the selected measure in the middle. */
export function ReorderList({
  content,
  measureIndexes,
  selectedMeasureIndex,
  height,
  onMove,
}: ReorderListProps): ReactElement {
  const visibleRowCount = Math.max(1, Math.floor(height / REORDER_ROW_HEIGHT));
  const { listProps, canStartDrag } = useDragTracking(visibleRowCount);
  const centeredIndex = selectedMeasureIndex - Math.floor(visibleRowCount / 2);
  // FlatList leaves the rows above `initialScrollIndex` blank if it cannot scroll that far.
  const lastScrollIndex = measureIndexes.length - visibleRowCount;
  const paddingBottom = Math.max(spacing.sm, height % REORDER_ROW_HEIGHT);

  return (
    <ReorderableList
      {...listProps}
      role="list"
      data={measureIndexes}
      keyExtractor={String}
      renderItem={({ item: measureIndex, index }) => (
        <ReorderRow
          content={content}
          measureIndex={measureIndex}
          rowIndex={index}
          isSelected={measureIndex === selectedMeasureIndex}
          canStartDrag={canStartDrag}
          onMove={onMove}
        />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      getItemLayout={(_, index) => ({
        index,
        length: REORDER_ROW_HEIGHT,
        offset: REORDER_ROW_HEIGHT * index,
      })}
      initialScrollIndex={Math.max(0, Math.min(centeredIndex, lastScrollIndex))}
      initialNumToRender={visibleRowCount + 1}
      autoscrollThreshold={AUTOSCROLL_HEIGHT_FRACTION}
      animationDuration={durationsMs.fade}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
