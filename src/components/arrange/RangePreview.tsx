import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRangeLength, type MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';
import { colors, radii, sizes, spacing } from '@/src/theme';

const MAX_EXCERPT_LENGTH = 2;
const THUMBNAIL_HEIGHT = 76;

interface RangePreviewProps {
  content: ChartContent;
  range: MeasureRange;
}

/** The notation of `range`, or of its first and last measure if it has more than two. */
export function RangePreview({ content, range }: RangePreviewProps): ReactElement {
  const length = getRangeLength(range);

  function renderExcerpt(startMeasureIndex: number, measureCount: number): ReactElement {
    return (
      <View style={styles.excerpt}>
        <NotationThumbnail
          content={content}
          startMeasureIndex={startMeasureIndex}
          measureCount={measureCount}
          height={THUMBNAIL_HEIGHT}
        />
      </View>
    );
  }

  return (
    <View style={styles.preview}>
      {renderExcerpt(range.startIndex, length > MAX_EXCERPT_LENGTH ? 1 : length)}
      {length > MAX_EXCERPT_LENGTH && (
        <>
          <Ellipsis size={sizes.smallIcon} color={colors.textSecondary} />
          {renderExcerpt(range.endIndex, 1)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.canvas,
  },
  excerpt: { flex: 1 },
});
