import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { ChartContent } from '@/src/chart/model';
import { renderThumbnail, THUMBNAIL_HEIGHT } from '@/src/engraving/thumbnail';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { colors, fonts, radii, type ColorName } from '@/src/theme';

import { NOTATION_PALETTE } from './notation-palette';

interface NotationThumbnailProps {
  content: ChartContent;
  startMeasureIndex?: number;
  measureCount?: number;
  highlightedMeasureIndexes?: readonly number[];
  /** Draws in the first render, without waiting for a layout. */
  width?: number;
  height?: number;
  color?: ColorName;
}

/** One system as wide as its parent. It is SVG because a list cannot afford a Skia canvas per row. */
export function NotationThumbnail({
  content,
  startMeasureIndex = 0,
  measureCount = 2,
  highlightedMeasureIndexes,
  width: knownWidth,
  height = 56,
  color = 'staffInk',
}: NotationThumbnailProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = knownWidth ?? size?.width;
  const staffSpace = height / THUMBNAIL_HEIGHT;
  const thumbnail =
    width === undefined
      ? undefined
      : renderThumbnail(content, {
          startMeasureIndex,
          measureCount,
          width: width / staffSpace,
          palette: NOTATION_PALETTE,
          fontFamily: fonts.regular,
        });

  return (
    <View
      testID="thumbnail"
      aria-hidden
      onLayout={knownWidth === undefined ? handleLayout : undefined}
      style={[styles.thumbnail, { height }]}
    >
      {thumbnail?.measures
        .filter(({ measureIndex }) => highlightedMeasureIndexes?.includes(measureIndex))
        .map(({ measureIndex, left, right }) => (
          <View
            key={measureIndex}
            style={[
              styles.highlight,
              { left: left * staffSpace, width: (right - left) * staffSpace },
            ]}
          />
        ))}
      {thumbnail && (
        <SvgXml
          xml={thumbnail.svg}
          width={width}
          height={height}
          color={colors[color]}
          style={styles.notation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'stretch', pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.segment,
    backgroundColor: colors.accentTint,
  },
  notation: { position: 'absolute' },
});
