import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

import { useGrid, useShownSlotGrid } from '../state/grid-context';
import { CountRow } from './CountRow';
import { getRowHeight, layOutColumns, ROW_LABEL_WIDTH } from './grid-layout';
import { PadMatrix } from './PadMatrix';
import { RowLabel } from './RowLabel';
import { ScrollIndicator } from './ScrollIndicator';
import { useColumnScroll } from './useColumnScroll';
import { usePlayingSlot } from './usePlayingSlot';

const RIGHT_MARGIN = spacing.xs;

const SCROLL_VIEW_PROPS = {
  bounces: false,
  overScrollMode: 'never',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
} as const;

interface NoteGridProps {
  width: number;
  /** The grid exceeds this to keep its minimum row height, and scrolls if its parent is too short. */
  preferredHeight: number;
}

/** The pads of one measure, under pinned counts and beside pinned row labels. */
export function NoteGrid({ width, preferredHeight }: NoteGridProps): ReactElement {
  const rows = useGrid((state) => state.rows);
  const isZoomed = useGrid((state) => state.isZoomed);
  const isPainting = useGrid((state) => state.tool !== 'tap');
  const isFollowingPlayback = useGrid((state) => state.followedMeasureIndex !== null);
  const selectShownMeasure = useGrid((state) => state.selectShownMeasure);
  const slotGrid = useShownSlotGrid();
  const playingSlot = usePlayingSlot();

  const layout = layOutColumns(slotGrid, width - ROW_LABEL_WIDTH - RIGHT_MARGIN, isZoomed);
  const columnScroll = useColumnScroll(layout, playingSlot, isFollowingPlayback);

  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const rowOffset = useSharedValue(0);
  const handleRowScroll = useAnimatedScrollHandler((event) => rowOffset.set(event.contentOffset.y));
  const rowHeight = getRowHeight(preferredHeight, rows.length);
  const contentHeight = rowHeight * rows.length;
  const viewportHeight = viewportSize?.height ?? contentHeight;

  return (
    <View onTouchStart={() => selectShownMeasure()} style={styles.shrinkable}>
      <View style={styles.counts}>
        <Animated.ScrollView
          horizontal
          {...SCROLL_VIEW_PROPS}
          {...columnScroll.countsProps}
          scrollEnabled={layout.isScrollable}
        >
          <CountRow layout={layout} playingSlot={playingSlot} />
        </Animated.ScrollView>
        {layout.isScrollable && (
          <ScrollIndicator
            axis="horizontal"
            offset={columnScroll.offset}
            viewportLength={layout.viewportWidth}
            contentLength={layout.contentWidth}
          />
        )}
      </View>
      <View onLayout={handleViewportLayout} style={styles.shrinkable}>
        <Animated.ScrollView
          {...SCROLL_VIEW_PROPS}
          onScroll={handleRowScroll}
          contentContainerStyle={styles.rows}
        >
          <View>
            {rows.map((row) => (
              <RowLabel key={row} row={row} height={rowHeight} />
            ))}
          </View>
          <Animated.ScrollView
            horizontal
            {...SCROLL_VIEW_PROPS}
            {...columnScroll.padsProps}
            scrollEnabled={layout.isScrollable && !isPainting}
          >
            <PadMatrix layout={layout} rowHeight={rowHeight} playingSlot={playingSlot} />
          </Animated.ScrollView>
        </Animated.ScrollView>
        {contentHeight > viewportHeight + 1 && (
          <ScrollIndicator
            axis="vertical"
            offset={rowOffset}
            viewportLength={viewportHeight}
            contentLength={contentHeight}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  counts: { marginLeft: ROW_LABEL_WIDTH, marginRight: RIGHT_MARGIN },
  rows: { flexDirection: 'row', paddingRight: RIGHT_MARGIN },
});
