import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditorState } from '@/src/chart/editor-store';
import { AppText } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { colors, spacing } from '@/src/theme';

const MAX_HINT_FONT_SCALE = 1.3;

function selectIsChartEmpty({ content }: EditorState): boolean {
  return content.measureOrder.every((measureId) => content.measures[measureId].notes.length === 0);
}

export function FirstUseHint(): ReactNode {
  const isChartEmpty = useEditor(selectIsChartEmpty);
  if (!isChartEmpty) return null;

  return (
    <View style={styles.hint}>
      <Pointer size={16} color={colors.accent} strokeWidth={1.75} />
      <AppText
        variant="description"
        color="textBody"
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        style={styles.text}
      >
        Tap a pad to add a note, or start from Grooves.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
