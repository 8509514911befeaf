import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { layoutScreen } from '@/src/engraving/screen-layout';
import { useLayoutSize, type Size } from '@/src/hooks/useLayoutSize';
import type { Playhead } from '@/src/playback/player';
import { colors } from '@/src/theme';

import { MeasureButton } from './MeasureButton';
import { getStaffGeometry, listDistinctFrames, STAFF_MARGIN } from './staff-geometry';
import { StaffCanvas } from './StaffCanvas';
import { SCROLL_STEP, useStaffScroll } from './useStaffScroll';

const DEFAULT_STAFF_SPACE = 5.6;
/** A tap within this fraction of the width, from the left, turns the page back. */
const PREVIOUS_PAGE_FRACTION = 0.25;

interface StaffProps {
  content: ChartContent;
  /** Points between two staff lines. */
  staffSpace?: number;
  isCompact?: boolean;
  /** A tap turns the page instead of selecting. */
  isPageTurning?: boolean;
  selection?: MeasureRange;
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
  staffSpace = DEFAULT_STAFF_SPACE,
  isCompact = false,
  isPageTurning = false,
  selection,
  playhead,
  onSelectMeasure,
  onLongPressMeasure,
  size,
}: StaffProps & { size: Size }): ReactElement {
  const [playingMeasureIndex, setPlayingMeasureIndex] = useState<number>();
  useAnimatedReaction(
    () => playhead?.get()?.measureIndex,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPlayingMeasureIndex, current);
    },
  );

  const isEditing = onSelectMeasure !== undefined;
  const layout = layoutScreen(content, {
    width: (size.width - 2 * STAFF_MARGIN) / staffSpace,
    isCompact,
    isEditing,
  });
  const { scrollRef, handleScroll, scrollY, steppedScrollY, turnPage } = useStaffScroll({
    content,
    layout,
    staffSpace,
    viewportHeight: size.height,
    selection,
    playingMeasureIndex,
    isReading: isPageTurning,
  });
  const geometry = getStaffGeometry(
    layout,
    staffSpace,
    steppedScrollY - SCROLL_STEP,
    steppedScrollY + size.height + 2 * SCROLL_STEP,
  );

  function handlePageTap(event: GestureResponderEvent): void {
    turnPage(event.nativeEvent.pageX < size.width * PREVIOUS_PAGE_FRACTION ? 'previous' : 'next');
  }

  return (
    <>
      <StaffCanvas
        geometry={geometry}
        staffSpace={staffSpace}
        scrollY={scrollY}
        selection={selection}
        playhead={playingMeasureIndex === undefined ? undefined : playhead}
      />
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        indicatorStyle="white"
      >
        <View style={{ height: Math.max(layout.height * staffSpace, size.height) }}>
          {isPageTurning && (
            <Pressable aria-hidden onPress={handlePageTap} style={StyleSheet.absoluteFill} />
          )}
          {(isEditing || isPageTurning) &&
            listDistinctFrames(geometry.frames).map(({ measureIndex, rect }) => (
              <MeasureButton
                key={measureIndex}
                {...rect}
                measureIndex={measureIndex}
                isSelected={selection !== undefined && isInRange(selection, measureIndex)}
                onSelect={onSelectMeasure}
                onPageTap={isPageTurning ? handlePageTap : undefined}
                onLongPress={onLongPressMeasure}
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
