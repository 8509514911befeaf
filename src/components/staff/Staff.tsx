import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { useLayoutSize, type Size } from '@/src/hooks/useLayoutSize';
import type { Playhead } from '@/src/playback/player';
import { colors } from '@/src/theme';

import { MeasureButton } from './MeasureButton';
import { getStaffGeometry, listDistinctFrames } from './staff-geometry';
import { StaffCanvas } from './StaffCanvas';
import { useAutoScroll } from './useAutoScroll';
import { usePageTurn } from './usePageTurn';
import { useParagraphBuilder } from './useParagraphBuilder';
import { useStaffLayout } from './useStaffLayout';
import { useStaffScroll } from './useStaffScroll';

interface StaffProps {
  content: ChartContent;
  /** Points between two staff lines. By default it suits the size of the viewport. */
  staffSpace?: number;
  isCompact?: boolean;
  /** A tap turns the page instead of selecting. */
  isPageTurning?: boolean;
  selection?: MeasureRange;
  /** Scrolled into view shortly before playback reaches it. */
  upcomingMeasureIndex?: number;
  playhead?: SharedValue<Playhead | null>;
  /** Makes this an editing staff, whose line breaks stay fixed while notes are entered. */
  onSelectMeasure?: (measureIndex: number) => void;
  onLongPressMeasure?: (measureIndex: number) => void;
}

/** Scrolling notation that fills its parent. */
export function Staff(props: StaffProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="staff" onLayout={handleLayout} style={styles.staff}>
      {size && <StaffViewport {...props} size={size} />}
    </View>
  );
}

function StaffViewport({
  content,
  staffSpace,
  isCompact = false,
  isPageTurning = false,
  selection,
  upcomingMeasureIndex,
  playhead,
  onSelectMeasure,
  onLongPressMeasure,
  size,
}: StaffProps & { size: Size }): ReactElement {
  const paragraphBuilder = useParagraphBuilder();
  const [playingMeasureIndex, setPlayingMeasureIndex] = useState<number>();
  useAnimatedReaction(
    () => playhead?.get()?.measureIndex,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPlayingMeasureIndex, current);
    },
  );

  const isEditing = onSelectMeasure !== undefined;
  const layout = useStaffLayout(content, { size, staffSpace, isCompact, isEditing });
  const scroll = useStaffScroll(layout.staffSpace, size.height);
  const pageTurnProps = usePageTurn(scroll, layout);
  useAutoScroll(scroll, {
    content,
    layout,
    selection,
    playingMeasureIndex,
    upcomingMeasureIndex,
    isReading: isPageTurning,
  });
  const geometry = getStaffGeometry(layout, scroll.drawnTop, scroll.drawnBottom);

  return (
    <>
      {paragraphBuilder && (
        <StaffCanvas
          geometry={geometry}
          paragraphBuilder={paragraphBuilder}
          staffSpace={layout.staffSpace}
          scrollY={scroll.scrollY}
          selection={selection}
          playhead={playingMeasureIndex === undefined ? undefined : playhead}
        />
      )}
      <Animated.ScrollView {...scroll.scrollViewProps} indicatorStyle="white">
        <View style={{ height: Math.max(layout.height * layout.staffSpace, size.height) }}>
          {isPageTurning && (
            <Pressable aria-hidden {...pageTurnProps} style={StyleSheet.absoluteFill} />
          )}
          {(isEditing || isPageTurning) &&
            listDistinctFrames(geometry.frames).map(({ measureIndex, rect }) => (
              <MeasureButton
                key={measureIndex}
                {...rect}
                measureIndex={measureIndex}
                isSelected={selection !== undefined && isInRange(selection, measureIndex)}
                onSelect={onSelectMeasure}
                onLongPress={onLongPressMeasure}
                pageTurnProps={isPageTurning ? pageTurnProps : undefined}
              />
            ))}
        </View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  staff: { flex: 1, backgroundColor: colors.canvas },
});
