import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

import { useGrid, useShownSlotGrid } from '../state/grid-context';
import { CountRow } from './CountRow';
import { getRowHeight, layOutColumns, ROW_LABEL_WIDTH } from './grid-layout';
import { PadMatrix } from './PadMatrix';
import { RowLabel } from './RowLabel';
import { ScrollIndicator } from './ScrollIndicator';
import { useColumnScroll } from './useColumnScroll';
import { useLabelScale } from './useLabelScale';
import { usePlayingSlot } from './usePlayingSlot';
import { useRowScroll } from './useRowScroll';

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
  style?: StyleProp<ViewStyle>;
}

/** The pads of one measure, under pinned counts and beside pinned row labels. */
export function NoteGrid({ width, preferredHeight, style }: NoteGridProps): ReactElement {
  const rows = useGrid((state) => state.rows);
  const isZoomed = useGrid((state) => state.isZoomed);
  const isPainting = useGrid((state) => state.tool !== 'tap');
  const selectShownMeasure = useGrid((state) => state.selectShownMeasure);
  const slotGrid = useShownSlotGrid();
  const playingSlot = usePlayingSlot();
  const labelWidth = ROW_LABEL_WIDTH * useLabelScale();

  const layout = layOutColumns(slotGrid, width - labelWidth - RIGHT_MARGIN, isZoomed);
  const columnScroll = useColumnScroll(layout, playingSlot);

  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const rowHeight = getRowHeight(preferredHeight, rows.length);
  const contentHeight = rowHeight * rows.length;
  const viewportHeight = viewportSize?.height ?? contentHeight;
  const overflowHeight = Math.max(0, Math.floor(contentHeight - viewportHeight));
  const rowScroll = useRowScroll(overflowHeight);

  return (
    <View onTouchStart={() => selectShownMeasure()} style={[styles.shrinkable, style]}>
      <View style={{ marginLeft: labelWidth, marginRight: RIGHT_MARGIN }}>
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
          {...rowScroll.scrollViewProps}
          scrollEnabled={overflowHeight > 0}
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
        {overflowHeight > 0 && (
          <ScrollIndicator
            axis="vertical"
            offset={rowScroll.offset}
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
  rows: { flexDirection: 'row', paddingRight: RIGHT_MARGIN },
});
