import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EditorState } from '@/src/chart/editor-store';
import { AppText } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { colors, maxFontScales, spacing } from '@/src/theme';

/** In a shorter portrait window the staff has room for one line of text only. */
const MIN_DETAILS_WINDOW_HEIGHT = 760;

function selectIsChartEmpty({ content }: EditorState): boolean {
  return content.measureOrder.every((measureId) => content.measures[measureId].notes.length === 0);
}

export function FirstUseHint(): ReactNode {
  const isChartEmpty = useEditor(selectIsChartEmpty);
  const { width, height } = useWindowDimensions();
  if (!isChartEmpty) return null;

  const textProps = { variant: 'description', maxFontSizeMultiplier: maxFontScales.bar } as const;
  return (
    <View style={styles.hint}>
      <View style={styles.summary}>
        <Pointer size={16} color={colors.accent} strokeWidth={1.75} />
        <AppText {...textProps} color="textBody" style={styles.summaryText}>
          Tap a pad to add a note, or start from Grooves.
        </AppText>
      </View>
      {Math.max(width, height) >= MIN_DETAILS_WINDOW_HEIGHT && (
        <AppText {...textProps} color="textSecondary" style={styles.details}>
          Tap a row name to fill it, or a count for triplets.{'\n'}Hold a pad for more strokes.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  summaryText: { flexShrink: 1 },
  details: { textAlign: 'center', paddingBottom: spacing.sm },
});
