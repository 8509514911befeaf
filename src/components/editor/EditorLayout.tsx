import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { colors, sizes, spacing } from '@/src/theme';

import { EditorHeader } from './EditorHeader';
import { NoteGrid } from './grid/NoteGrid';
import { MeasureBar } from './MeasureBar';
import { RangeArea } from './RangeArea';

/** Holds one system; the staff scales down one that has more marks. */
const MIN_STAFF_HEIGHT = 96;
const GRID_HEIGHT_FRACTIONS = { portrait: 0.45, landscape: 0.5 };
/** The narrowest toolbar or measure bar in which every control keeps a full touch target. */
const MIN_BAR_WIDTH = 372;
const MIN_SPLIT_WIDTH = 600;
const MIN_INLINE_TOOLS_WIDTH = 800;

interface EditorLayoutProps {
  banners: ReactNode;
  staff: ReactNode;
  toolStrip: ReactNode;
  toolbar: ReactNode;
}

/**
 * Stacks the parts of the Editor, or puts the grid beside the staff on a phone in landscape. Both
 * arrangements share one tree, so that a rotation keeps scroll offsets and the header's open sheets.
 */
export function EditorLayout({
  banners,
  staff,
  toolStrip,
  toolbar,
}: EditorLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useScreenLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;

  const isSplit = isLandscape && !isTablet && width >= MIN_SPLIT_WIDTH;
  const hasInlineTools = isTablet && width >= MIN_INLINE_TOOLS_WIDTH;
  const gridWidth = isSplit ? width - MIN_BAR_WIDTH : width;
  const gridHeight = isSplit
    ? height - sizes.header
    : height * GRID_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];
  const toolRow = <View style={styles.toolRow}>{toolStrip}</View>;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <EditorHeader />
        </View>
        {isSplit && (
          <View style={{ width: Math.max(gridWidth, MIN_BAR_WIDTH) }}>
            <MeasureBar />
          </View>
        )}
      </View>
      <View style={[styles.fill, isSplit && styles.row]}>
        {!isSplit && banners}
        <View style={isSplit ? styles.staffColumn : styles.staffRow}>
          {isSplit && banners}
          <View style={styles.staff}>{staff}</View>
          {isSplit && toolRow}
          {isSplit && toolbar}
        </View>
        <RangeArea style={isSplit && styles.fill}>
          {!isSplit && <MeasureBar tools={hasInlineTools ? toolStrip : undefined} />}
          <NoteGrid
            width={gridWidth}
            preferredHeight={gridHeight}
            style={!isSplit && styles.stackedGrid}
          />
          {!isSplit && !hasInlineTools && toolRow}
        </RangeArea>
      </View>
      {!isSplit && toolbar}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  staffRow: { flex: 1, minHeight: MIN_STAFF_HEIGHT },
  staffColumn: {
    width: MIN_BAR_WIDTH,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.divider,
  },
  staff: { flex: 1, backgroundColor: colors.canvas },
  stackedGrid: { marginBottom: spacing.xs },
  toolRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
});
