import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { AppText } from '@/src/components/controls';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';
import { playSelectionHaptic } from '@/src/services/haptics';
import { colors, maxFontScales, radii, sizes, spacing } from '@/src/theme';

import { MoveButtons } from './MoveButtons';

const THUMBNAIL_HEIGHT = 66;
const LONG_PRESS_DELAY_MS = 250;

export const REORDER_ROW_HEIGHT = 80;

interface ReorderRowProps {
  content: ChartContent;
  /** The measure's index in `content`; its number stays the same while the rows move. */
  measureIndex: number;
  rowIndex: number;
  isSelected: boolean;
  canStartDrag: () => boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A drag starts at once on the grip, and after a long press on the notation. */
export function ReorderRow({
  content,
  measureIndex,
  rowIndex,
  isSelected,
  canStartDrag,
  onMove,
}: ReorderRowProps): ReactElement {
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const { section } = getMeasureAt(content, measureIndex);
  const measureNumber = measureIndex + 1;

  function startDrag(): void {
    if (!canStartDrag()) return;
    playSelectionHaptic();
    drag();
  }

  return (
    <View style={styles.cell}>
      <View style={[styles.row, isDragged && styles.dragged]}>
        <Pressable
          role="listitem"
          aria-label={`Measure ${measureNumber}, position ${rowIndex + 1}`}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={startDrag}
          style={styles.measure}
        >
          <View style={styles.number}>
            <AppText
              variant="value"
              color={isSelected ? 'accent' : 'text'}
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {measureNumber}
            </AppText>
            {section && (
              <AppText
                variant="smallLabel"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {section}
              </AppText>
            )}
          </View>
          <View style={styles.notation}>
            <NotationThumbnail
              content={content}
              startMeasureIndex={measureIndex}
              measureCount={1}
              height={THUMBNAIL_HEIGHT}
            />
          </View>
        </Pressable>
        <MoveButtons
          itemName={`measure ${measureNumber}`}
          index={rowIndex}
          itemCount={content.measureOrder.length}
          onMove={(toIndex) => onMove(rowIndex, toIndex)}
        />
        {/* Screen readers use the move buttons instead. */}
        <Pressable
          aria-hidden
          testID={`grip-${measureNumber}`}
          onPressIn={startDrag}
          style={styles.grip}
        >
          <GripVertical
            size={sizes.icon}
            color={isDragged ? colors.accent : colors.textSecondary}
            strokeWidth={1.75}
          />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: REORDER_ROW_HEIGHT, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  dragged: { borderColor: colors.accent, backgroundColor: colors.cardRaised },
  measure: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  number: { width: 52, alignItems: 'center', paddingHorizontal: 2 },
  notation: { flex: 1 },
  grip: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
